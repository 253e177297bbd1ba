// `dev`: the API and the web app, both reloading on save. `phone`: the same demo, for a phone on this network.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { install, run } from './tools.mjs';

const forPhone = process.argv[2] === 'phone';

function networkAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new Error('This computer is on no network. Join the Wi-Fi that the phone uses.');
  return found.address;
}

install();
const host = forPhone ? networkAddress() : '127.0.0.1';
const apiUrl = `http://${host}:${process.env.PORT ?? 3000}`;
if (forPhone) console.log(`Anyone on this network can open the demo at ${apiUrl}.`);

const api = spawn(
  process.execPath,
  ['node_modules/tsx/dist/cli.mjs', 'watch', '--clear-screen=false', 'apps/api/src/cli/main.ts', 'demo'],
  {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, HOST: host },
  },
);
process.on('exit', () => api.kill());
run(`expo start ${forPhone ? '--lan --go' : '--web --localhost'}`, {
  cwd: 'apps/mobile',
  env: { ...process.env, API_URL: apiUrl },
});
