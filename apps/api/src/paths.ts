import { fileURLToPath } from 'node:url';

const fromHere = (path: string) => fileURLToPath(new URL(path, import.meta.url));

// The built `dist/cli.js` has everything beside it; the source looks across the checkout.
const isBuilt = !import.meta.url.endsWith('.ts');
const DIST = isBuilt ? '.' : '../../../dist';

export const MIGRATIONS_DIR = fromHere(isBuilt ? 'migrations' : '../migrations');
export const WEB_DIR = fromHere(`${DIST}/web`);
export const CONSOLE_DIR = fromHere(`${DIST}/console`);
