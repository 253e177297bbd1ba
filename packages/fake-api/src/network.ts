import { createServer, request as forward } from 'node:http';
import type { Network } from './control';

/** The link between the app and the API, with switches for how it can go wrong. */
export function createNetwork(apiUrl: string) {
  const state = { network: 'normal' as Network, delayMs: 0 };

  const server = createServer((request, response) => {
    const { network, delayMs } = state;
    if (network === 'offline') return request.socket.destroy();
    if (network === 'badGateway') return response.writeHead(502).end('<h1>502 Bad Gateway</h1>');
    if (network === 'failing') return response.writeHead(500, { 'access-control-allow-origin': '*' }).end();

    const { method, headers } = request;
    const onward = forward(apiUrl, { path: request.url, method, headers }, (reply) => {
      if (network === 'losing') return reply.resume().on('end', () => request.socket.destroy());
      const deliver = () => reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers));
      return network === 'slow' ? setTimeout(deliver, delayMs).unref() : deliver();
    });
    return request.pipe(onward).on('error', () => request.socket.destroy());
  });

  return { server, state };
}
