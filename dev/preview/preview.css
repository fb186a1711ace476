html:root {
  color-scheme: light dark;
  /* In its default mode, NativeWind's browser runtime throws at start-up. No class uses this one. */
  --css-interop-darkMode: class dark;
}

#phone-frame {
  display: flex;
  flex: 1;
  gap: 32px;
  align-items: center;
  justify-content: center;
  background: var(--recessed);
  color: var(--ink);
  font-family: system-ui, sans-serif;
}

#phone-frame iframe {
  width: 390px;
  height: min(844px, 94vh);
  border-radius: 32px;
  box-shadow: 0 0 0 8px #000;
}

#phone-frame aside,
#phone-frame label {
  display: grid;
  gap: 8px;
}

#phone-frame select,
#phone-frame button {
  padding: 8px;
  border-radius: 8px;
  background: var(--surface);
}

/* A phone draws no focus ring around a text field. */
input:focus,
textarea:focus {
  outline: none;
}

.date-field {
  min-height: 48px;
  padding: 0 12px;
  background: none;
  color: var(--ink);
  font: 16px DMSans_400Regular;
}

.preview-map.leaflet-container {
  z-index: 0;
  flex: 1;
  background: light-dark(#c9def0, #101c2b);
}

.preview-map .county {
  fill: light-dark(#eef0e6, #22272b);
  fill-opacity: 1;
  stroke: var(--line-strong);
  stroke-width: 1;
}

.preview-map .town {
  display: flex;
  justify-content: center;
  color: var(--soft);
  font: 12px DMSans_400Regular;
  white-space: nowrap;
}

.preview-map .marker {
  display: flex;
  flex-direction: column;
  height: 100%;
}
