import { setTimeout } from 'node:timers/promises';
import { audit } from './audit';
import type { Site } from './site';
import { startTraffic } from './traffic';

const MAX_DELAY_MS = 300;

/** Kills the server `kills` times, at random moments in a stream of writes, and starts it again each time. */
export async function crashDrill(site: Site, kills: number, onKill?: (done: number) => void) {
  let server = await site.serve();
  const traffic = await startTraffic(site, { uploaders: Math.ceil(kills / 4) });
  for (let done = 1; done <= kills; done++) {
    await traffic.flowing();
    await setTimeout(Math.random() * MAX_DELAY_MS);
    await server.stop('SIGKILL');
    onKill?.(done);
    server = await site.serve();
  }
  const acknowledged = await traffic.stop();
  await server.stop('SIGKILL');
  return { acknowledged, faults: await site.inspect((services) => audit(services, acknowledged)) };
}
