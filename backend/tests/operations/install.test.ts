import { execFile } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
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

const manifestIn = (folder) =>
  JSON.parse(readFileSync(join(checkout, folder, 'package.json'), 'utf8'));

/** The code leans on more of these than they promise, so a new version is taken only by hand. */
const PINNED = {
  '.': [
    // database/embeddedEngine.ts adds fsync to its file system.
    '@electric-sql/pglite',
    // The bundled client calls this runtime, and causes.ts reads the adapter's errors.
    '@prisma/client',
    '@prisma/adapter-pg',
    // database/embeddedConnection.ts is their socket, and failures.ts knows their messages.
    'pg',
    'pg-pool',
    'pg-protocol',
    // database/migrate.ts tells its statements apart by their text.
    'postgrator',
    'zod',
  ],
  mobile: [
    // platform/lean.web.tsx calls its StyleSheet as a function.
    'react-native-web',
    // The app or its build names files inside these.
    'zod',
    '@expo/vector-icons',
    '@expo-google-fonts/nunito',
    '@notifee/react-native',
  ],
};

test('whatever the code knows the insides of is pinned to one version', () => {
  for (const [folder, names] of Object.entries(PINNED)) {
    const { dependencies } = manifestIn(folder);
    for (const name of names) expect(dependencies[name], name).toMatch(/^\d+\.\d+\.\d+$/);
  }
  const { dependencies, devDependencies } = manifestIn('.');
  expect(devDependencies.prisma).toBe(dependencies['@prisma/client']);
});

/** An install has no lockfile, so `pg` must not have brought a `pg-pool` of its own. */
async function expectPinnedVersions(folder, ...options) {
  const { dependencies } = manifestIn('.');
  const selector = PINNED['.'].map((name) => `[name="${name}"]`).join(', ');
  const { stdout } = await npm(folder, 'query', selector, '--prefix', folder, ...options);
  expect(
    JSON.parse(stdout)
      .map(({ name, version }) => `${name} ${version}`)
      .sort(),
  ).toEqual(PINNED['.'].map((name) => `${name} ${dependencies[name]}`).sort());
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
      await expectPinnedVersions(folder, '--global');
      await expectToRun(join(folder, 'bin/church-directory'));
    });

    test('from a git URL, it serves the API and the web app', async () => {
      const folder = newFolder();
      await npm(folder, 'install', '--prefix', folder, `git+${pathToFileURL(checkout)}`);
      await expectPinnedVersions(folder);
      await expectToRun(join(folder, 'node_modules/.bin/church-directory'));
    });
  },
);
