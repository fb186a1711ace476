import { fileURLToPath } from 'node:url';

/** A path in the server's folder. `src` and `dist` are both one level inside it. */
export function serverPath(relativePath: string): string {
  return fileURLToPath(new URL(`../${relativePath}`, import.meta.url));
}
