import { execFile } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { newFolder, runCommand, serve } from './support/program';

const checkout = fileURLToPath(new URL('../../..', import.meta.url));

/** As from a shell of its own: nothing of the test run's npm or Node settings is passed on. */
function npm(cwd, ...args) {
  const inherited = /^(npm_(?!config_(registry|cache|userconfig))|NODE_ENV$|VITEST|INIT_CWD)/;
  const env = Object.entries(process.env).filter(([name]) => !inherited.test(name));
  return promisify(execFile)('npm', [...args, '--no-audit', '--no-fund'], {
    cwd,
    env: Object.fromEntries(env),
  });
}

async function expectToRun(command) {
  const options = { program: [command], cwd: newFolder() };
  const settings = { NODE_ENV: 'production' };
  const server = await serve(settings, options);
  const admin = server.as(await server.setUp());
  expect((await admin.get('/sync')).body.people).toMatchObject([{ firstName: 'Olga' }]);

  const page = await admin.get('/people/someone', undefined, { accept: 'text/html' });
  const script = await admin.get(/<script src="(.*?)"/.exec(page.body)[1]);
  expect(script.headers.get('content-type')).toContain('javascript');
  expect(script.headers.get('cache-control')).toContain('immutable');
  expect((await admin.get('/service-worker.js')).headers.get('cache-control')).toBe('no-cache');
  expect(await server.signal('SIGINT')).toBe(0);

  expect(await runCommand(['backup', 'church.backup'], settings, options)).toMatchObject({
    code: 0,
  });
  expect(readdirSync(options.cwd).sort()).toEqual(['church.backup', 'data']);
}

// These need the registry and some minutes, so only `npm run test:install` runs them.
describe.runIf(process.env.npm_lifecycle_event === 'test:install')(
  'installed',
  { timeout: 1_200_000 },
  () => {
    test("from npm pack's tarball, it serves the API and the web app", async () => {
      const folder = newFolder();
      await npm(checkout, 'pack', '--pack-destination', folder);
      await npm(folder, 'install', '--global', '--prefix', folder, `./${readdirSync(folder)[0]}`);
      await expectToRun(join(folder, 'bin/church-directory'));
    });

    test('from a git URL, it serves the API and the web app', async () => {
      const folder = newFolder();
      await npm(folder, 'install', '--prefix', folder, `git+${pathToFileURL(checkout)}`);
      await expectToRun(join(folder, 'node_modules/.bin/church-directory'));
    });
  },
);
