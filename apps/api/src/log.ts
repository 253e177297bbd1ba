import { pino, type DestinationStream } from 'pino';
import { describeForLog } from './plugins/errors';

let unwritten = '';

function flush() {
  if (unwritten) process.stdout.write(unwritten);
  unwritten = '';
}
process.on('exit', flush);

/** Standard output, with one write for all the lines of a turn of the event loop. */
const batchedOutput: DestinationStream = {
  write(line) {
    if (!unwritten) setImmediate(flush);
    unwritten += line;
  },
};

export const createLog = (level: string, destination = batchedOutput) =>
  pino({ level, serializers: { err: describeForLog } }, destination);
