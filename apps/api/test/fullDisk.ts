import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';

// Loaded before the server. While DATA_DIR holds a file called "full", the writes of the embedded database and
// of uploads fail as they do on a full disk. Mounting a small disk instead would need root.

function refuseWhileFull() {
  if (fs.existsSync(join(process.env.DATA_DIR, 'full')))
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC', syscall: 'write' });
}

const { writeSync } = fs;
fs.writeSync = (descriptor, ...rest) => {
  if (descriptor > 2) refuseWhileFull();
  return writeSync(descriptor, ...rest);
};

const { writeFile } = fs.promises;
fs.promises.writeFile = async (...args) => {
  refuseWhileFull();
  return writeFile(...args);
};
syncBuiltinESMExports();
