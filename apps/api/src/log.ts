import { pino, type DestinationStream } from 'pino';
import { describeForLog } from './plugins/errors';

export const createLog = (level: string, destination: DestinationStream = process.stdout) =>
  pino({ level, serializers: { err: describeForLog } }, destination);
