import { invalidField, Refusal } from '@pg-booking/shared/errors';
import type { FastifyRequest } from 'fastify';
import type { UploadedFile } from './endpoint';

const MEGABYTE = 1024 * 1024;

const noFile = () => invalidField('file', 'Choose a file to send, in a multipart field called "file".');

export async function readUpload(request: FastifyRequest, maxBytes = 10 * MEGABYTE): Promise<UploadedFile> {
  const tooLarge = () =>
    new Refusal('too_large', `That file is too large. The limit is ${maxBytes / MEGABYTE} MB.`);
  if (Number(request.headers['content-length']) > maxBytes + MEGABYTE) throw tooLarge();
  try {
    const part = await request.file({ limits: { fileSize: maxBytes, files: 1, parts: 10, fieldSize: 1000 } });
    if (part?.fieldname === 'file') return { name: part.filename, bytes: await part.toBuffer() };
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
  }
  throw noFile();
}
