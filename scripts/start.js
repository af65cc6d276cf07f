import { existsSync } from 'node:fs';

const SERVER_BUNDLE_URL = new URL('../apps/api/dist/server/main.js', import.meta.url);

if (!existsSync(SERVER_BUNDLE_URL)) {
  process.stderr.write('The server is not built: run "npm run build".\n');
  process.exit(1);
}
await import(SERVER_BUNDLE_URL.href);
