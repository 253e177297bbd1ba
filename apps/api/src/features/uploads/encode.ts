import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { invalidField } from '@pg-booking/shared/errors';
import { NOT_A_PHOTO } from '@pg-booking/shared/rules/photos';
import { askEncoder } from './encoder';
import type { EncodedImage, EncoderTask } from './encoderMessages';

export type { EncodedImage };

// Only these decoders ever see a user's bytes, so an SVG or a TIFF is refused unread.
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTES = 12;

export async function encodeImage(source: EncoderTask['source'], isPrivate: boolean) {
  const start =
    typeof source === 'string' ? await buffer(createReadStream(source, { end: SIGNATURE_BYTES })) : source;
  if (!SIGNATURES.test(start.toString('hex', 0, SIGNATURE_BYTES))) throw invalidField('file', NOT_A_PHOTO);
  const outcome = await askEncoder({ source, isPrivate });
  if ('problem' in outcome) throw invalidField('file', outcome.problem);
  return outcome;
}
