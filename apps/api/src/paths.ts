import { fileURLToPath } from 'node:url';

// This file and the built `dist/cli.js` both have the migrations one folder up or beside them.
const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_DIR = beside('../migrations');
