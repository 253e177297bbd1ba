import { invalidField, Refusal } from '@pg-booking/shared/errors';
import { MAX_UPLOAD_BYTES, tooLargeMessage } from '@pg-booking/shared/rules/photos';
import type { FastifyRequest } from 'fastify';
import type { UploadedFile } from './endpoint';

/** Room for the form's own headers and boundaries. */
const FORM_BYTES = 64 * 1024;

const noFile = () => invalidField('file', 'Choose a file to send, in a multipart field called "file".');

/** Streams the file to disk, so that many slow senders at once cost no memory. */
export async function readUpload(
  request: FastifyRequest,
  maxBytes = MAX_UPLOAD_BYTES,
): Promise<UploadedFile> {
  const tooLarge = () => new Refusal('too_large', tooLargeMessage(maxBytes));
  if (Number(request.headers['content-length']) > maxBytes + FORM_BYTES) throw tooLarge();
  if (!request.isMultipart()) throw noFile();
  const limits = { fileSize: maxBytes, files: 1, parts: 10, fieldSize: 1000 };
  // The library logs what it throws as a server error, so a cut file is asked for instead.
  const options = { limits, throwFileSizeLimit: false };
  const { files } = await request.saveRequestFiles(options).catch((error: NodeJS.ErrnoException) => {
    // A full or missing disk is our fault, and not the sender's.
    throw error.syscall === 'open' || error.syscall === 'write' ? error : noFile();
  });
  const [file] = files;
  if (file?.fieldname !== 'file') throw noFile();
  if (file.file.truncated) throw tooLarge();
  return { name: file.filename, path: file.filepath };
}
