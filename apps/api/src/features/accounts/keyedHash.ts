import { createHmac } from 'node:crypto';
import type { Context } from '../../context';

/** Keyed, so that a copy of the database alone cannot be searched for a six-digit code. */
export const keyedHash = ({ secret }: Context, text: string) =>
  createHmac('sha256', secret).update(text).digest('base64url');
