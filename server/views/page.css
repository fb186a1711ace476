:root {
  color-scheme: light dark;
  --page: #f1f2f6;
  --surface: #ffffff;
  --line: #e5e5e5;
  --ink: #171717;
  --soft: #525252;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0a0a0a;
    --surface: #171717;
    --line: #262626;
    --ink: #fafafa;
    --soft: #b5b5b5;
  }
}

body {
  max-width: 560px;
  margin: 0 auto;
  padding: 16px;
  background: var(--page);
  color: var(--ink);
  font:
    16px/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  margin-bottom: 16px;
  color: var(--soft);
}

header strong {
  margin-right: 8px;
  color: var(--ink);
  font-size: 22px;
}

main {
  overflow: hidden;
  border-radius: 20px;
  background: var(--surface);
}

img {
  display: block;
  width: 100%;
  max-height: 70vh;
  object-fit: contain;
  background: var(--line);
}

article {
  padding: 16px;
}

h1 {
  margin: 8px 0;
  font-size: 22px;
  line-height: 1.25;
}

.description {
  white-space: pre-line;
}

.badge,
.button {
  background: #1d4ed8;
  color: #ffffff;
  font-weight: 600;
}

.badge {
  padding: 4px 8px;
  border-radius: 999px;
  font-size: 12px;
  text-transform: uppercase;
}

.badge[data-state='Lost'] {
  background: #b91c1c;
}

.badge[data-state='Found'] {
  background: #166534;
}

.button {
  display: block;
  padding: 12px;
  border-radius: 14px;
  text-align: center;
  text-decoration: none;
}

dl div {
  display: flex;
  gap: 16px;
  padding: 10px 0;
}

dl div + div {
  border-top: 1px solid var(--line);
}

dt {
  flex: none;
  color: var(--soft);
}

dd {
  margin-left: auto;
  text-align: right;
}
