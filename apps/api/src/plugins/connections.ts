import { Refusal } from '@pg-booking/shared/errors';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { sendError } from './errors';

/** For the headers, and then again for a JSON body or for the next piece of an upload. */
const SEND_WITHIN_MS = 10_000;
/** A 10 MB photo on a slow mobile link. */
const UPLOAD_WITHIN_MS = 120_000;

function refuseSlowBody(request: FastifyRequest, reply: FastifyReply) {
  const { raw, socket } = request;
  const isUpload = raw.headers['content-type']?.startsWith('multipart/');
  let bytesSeen = socket.bytesRead;
  const watch = setInterval(() => {
    if (raw.complete || socket.destroyed) return clearInterval(watch);
    // Bytes that we have not got round to reading are not the sender's delay.
    const isMoving = socket.bytesRead > bytesSeen || socket.isPaused();
    bytesSeen = socket.bytesRead;
    if (isUpload && isMoving) return;
    clearInterval(watch);
    // A request can be refused before its body is read, and the rest of that is not worth waiting for either.
    if (reply.sent) return void socket.destroy();
    const refusal = new Refusal('request_timeout', 'The request took too long to arrive. Try again.');
    sendError(refusal, request, reply.header('connection', 'close'));
  }, SEND_WITHIN_MS).unref();
  raw.once('end', () => clearInterval(watch));
}

/** Keeps a slow sender from holding a connection, and an idle one from holding up a shutdown. */
export function limitConnections(app: FastifyInstance) {
  Object.assign(app.server, {
    headersTimeout: SEND_WITHIN_MS,
    requestTimeout: UPLOAD_WITHIN_MS,
    connectionsCheckingInterval: 1000,
  });
  app.addHook('onRequest', (request, reply, done) => {
    if (request.method !== 'GET') refuseSlowBody(request, reply);
    done();
  });
  app.addHook('preClose', (done) => {
    // Node closes only those that are idle now; one that is busy would stay open after its reply.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 100).unref();
    app.server.once('close', () => clearInterval(sweep));
    done();
  });
}
