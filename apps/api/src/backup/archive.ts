import { createWriteStream } from 'node:fs';
import { open, opendir } from 'node:fs/promises';
import { join, posix } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { Header, Pack, ReadEntry } from 'tar';
import type { Report } from './format';

interface Source {
  /** Its name in the archive. */
  path: string;
  file: string;
}

export async function* filesUnder(folder: string, path = ''): AsyncGenerator<Source> {
  for await (const entry of await opendir(folder)) {
    const source = { file: join(folder, entry.name), path: posix.join(path, entry.name) };
    if (entry.isFile()) yield source;
    else yield* filesUnder(source.file, source.path);
  }
}

async function addFile(pack: Pack, { path, file }: Source) {
  const handle = await open(file).catch((error: NodeJS.ErrnoException) => {
    // A running server may erase an unused upload after it was listed.
    if (error.code !== 'ENOENT') throw error;
  });
  if (!handle) return;
  const { size, mtime } = await handle.stat();
  const entry = new ReadEntry(new Header({ path, size, mtime, type: 'File', mode: 0o600 }));
  pack.add(entry);
  // Its type only lacks the writing of strings.
  await pipeline(handle.createReadStream(), entry as unknown as NodeJS.WritableStream);
}

/** Streams the files, one at a time, into a gzipped tar that is on the disk when this resolves. */
export async function writeArchive(file: string, folders: AsyncIterable<Source>[], report: Report) {
  const pack = new Pack({ portable: true });
  const output = createWriteStream(file, { mode: 0o600, flush: true });
  async function addAll() {
    for (const folder of folders) {
      for await (const source of folder) {
        report(`Packing: ${Math.round(output.bytesWritten / 1e6)} MB so far`);
        await addFile(pack, source);
      }
    }
    pack.end();
  }
  await Promise.all([pipeline(pack, createGzip(), output), addAll()]);
}
