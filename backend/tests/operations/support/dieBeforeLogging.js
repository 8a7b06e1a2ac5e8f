// Loaded into a server's process: once the file named by FAULT exists, it is killed as a write
// comes to its last step, the action log.
import fs from 'node:fs';
import pg from 'pg';

const { query } = pg.Client.prototype;
pg.Client.prototype.query = function (statement, ...rest) {
  if (!statement.text?.includes('INSERT INTO "ActionLog"') || !fs.existsSync(process.env.FAULT)) {
    return query.call(this, statement, ...rest);
  }
  return query.call(this, 'SELECT count(*) FROM "Person"').then(({ rows }) => {
    fs.writeSync(process.stdout.fd, `Dying with ${rows[0].count} people written\n`);
    process.kill(process.pid, 'SIGKILL');
  });
};
