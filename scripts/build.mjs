import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { filesUnder, install, prepareWith, whenChanged } from './tools.mjs';

const SHARED = ['package-lock.json', 'packages/shared', 'packages/client', 'scripts/build.mjs'];

function precompress(folder) {
  for (const file of filesUnder(folder).filter((name) => /\.(js|css|ttf)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}

async function buildServer() {
  const { build } = await import('esbuild');
  for (const chunk of existsSync('dist') ? readdirSync('dist') : [])
    if (chunk.startsWith('chunk-')) rmSync(`dist/${chunk}`);
  await build({
    entryPoints: {
      cli: 'apps/api/src/cli/main.ts',
      encoderProcess: 'apps/api/src/features/uploads/encoderProcess.ts',
    },
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    format: 'esm',
    // Node keeps a program's text in memory, and a PostgreSQL user should not load the embedded engine.
    splitting: true,
    chunkNames: 'chunk-[hash]',
    minifyWhitespace: true,
    lineLimit: 200,
    // Only packages with native or WebAssembly files stay outside the bundle.
    external: Object.keys(JSON.parse(readFileSync('package.json', 'utf8')).dependencies),
    banner: {
      js: "#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module';\nconst require = requireFrom(import.meta.url);",
    },
  });
  rmSync('dist/migrations', { recursive: true, force: true });
  cpSync('apps/api/migrations', 'dist/migrations', { recursive: true });
}

install();
await whenChanged('Building the server', [...SHARED, 'apps/api'], 'dist/.server', buildServer);
await whenChanged('Building the console', [...SHARED, 'apps/console'], 'dist/.console', () => {
  prepareWith('npm run -s build -w apps/console');
  precompress('dist/console');
});
await whenChanged(
  'Building the app (about a minute the first time)',
  [...SHARED, 'apps/mobile'],
  'dist/.web',
  () => {
    // Expo exports only into its own project.
    prepareWith('expo export --platform web --output-dir dist/web', { cwd: 'apps/mobile' });
    rmSync('dist/web', { recursive: true, force: true });
    cpSync('apps/mobile/dist/web', 'dist/web', { recursive: true });
    precompress('dist/web');
  },
);
