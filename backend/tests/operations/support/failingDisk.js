// Loaded into a server's process: once the file named by FAULT exists, no write reaches the disk.
import fs from 'node:fs';

const fsync = fs.fsyncSync;
fs.fsyncSync = (fd) => {
  if (fs.existsSync(process.env.FAULT)) throw Object.assign(new Error('EIO'), { code: 'EIO' });
  fsync(fd);
};
