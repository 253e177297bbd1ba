// Exports both phone bundles, which catches imports that only the web accepts, and holds Android to its size.
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { run } from './tools.mjs';

const MAX_ANDROID_MB = 9;

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
const env = { ...process.env, API_URL: process.env.API_URL ?? 'https://api.example.com' };
for (const platform of ['android', 'ios']) {
  run(`expo export --platform ${platform} --output-dir dist/${platform} ${bytecode}`, {
    cwd: 'apps/mobile',
    env,
  });
}

const megabytesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .map((name) => statSync(join(folder, name)))
    .reduce((total, entry) => total + (entry.isFile() ? entry.size / 1e6 : 0), 0);

const code = megabytesIn('apps/mobile/dist/android/_expo');
const assets = megabytesIn('apps/mobile/dist/android/assets');
console.log(
  `Android: ${code.toFixed(2)} MB of code + ${assets.toFixed(2)} MB of assets; the limit is ${MAX_ANDROID_MB} MB.`,
);
if (code + assets > MAX_ANDROID_MB) process.exit(1);
