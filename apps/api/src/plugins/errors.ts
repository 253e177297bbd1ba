import { ERROR_STATUS, Refusal, type ErrorBody } from '@pg-booking/shared/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

// SQLSTATEs (connection, read-only, idle too long, deadlock, resources, timeout or shutdown, I/O), then the system's own codes.
const OUTAGE_CODE =
  /^(08|25006|25P03|40P01|53|57|58|ECONN|ENOSPC|EDQUOT|EROFS|EIO|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)/;
// The pg driver gives these no code.
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered|Client was closed)/;

function refusalOf(error: FastifyError | Refusal) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return new Refusal('too_large', 'That request is too large.');
  if (error.statusCode === 415) return new Refusal('unsupported_media', 'Send the request as JSON.');
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(
      'malformed_request',
      'The request could not be read. Check its address and that its body is valid JSON.',
    );
  }
  if (OUTAGE_CODE.test(error.code) || OUTAGE_MESSAGE.test(error.message)) {
    return new Refusal(
      'unavailable',
      'The service cannot reach its storage just now. Try again in a moment.',
    );
  }
  return new Refusal('internal', 'Something went wrong on our side. Please try again.');
}

/** An error's kind and place. Its message is left out, since a database's can quote what a user typed. */
export function describeForLog(error: unknown) {
  const { name, code, constraint, stack } = error as Error & { code?: string; constraint?: string };
  return { name, code, constraint, at: stack?.split('\n').filter((line) => /^\s+at /.test(line)) };
}

export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) {
  const refusal = refusalOf(error);
  const { code, message, details } = refusal;
  const status = ERROR_STATUS[code];
  if (status >= 500 && refusal !== error) request.log.error({ err: error }, 'request failed');
  if (details.retryAfter) reply.header('retry-after', details.retryAfter);
  return reply
    .code(status)
    .type('application/json; charset=utf-8')
    .send({ code, message, ...details } satisfies ErrorBody);
}
