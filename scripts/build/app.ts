import { readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { filesUnder, runTool, type Target } from './target';

const inputs = [
  'mobile/index.ts',
  'mobile/app.config.ts',
  'mobile/metro.config.js',
  'mobile/babel.config.js',
  'mobile/bundling',
  'mobile/assets',
  'mobile/public',
  'mobile/src',
  'packages/core/src',
];

function exportApp(...args: string[]): void {
  runTool('expo/bin/cli', ['export', ...args], {
    cwd: 'mobile',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
  });
}

/** The worker keeps the app's own files. It never sees an API reply. */
async function writeServiceWorker(folder: string): Promise<void> {
  const { generateSW } = await import('workbox-build');
  await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
    swDest: `${folder}/service-worker.js`,
    importScripts: ['/notification-click.js', '/earlier-build.js'],
    runtimeCaching: [
      { urlPattern: /\/_expo\//, handler: 'CacheFirst', options: { cacheName: 'earlier-build' } },
    ],
    // Their names hold their hash, so the browser's own cache may supply them.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(admin|auth|health|openapi\.json|photos)\b/],
    maximumFileSizeToCacheInBytes: 8_000_000,
    inlineWorkboxRuntime: true,
    cleanupOutdatedCaches: true,
    // An open page goes on with the code it has; the next launch gets the new build.
    skipWaiting: true,
    clientsClaim: true,
    sourcemap: false,
  });
}

function precompress(folder: string): void {
  for (const file of filesUnder(folder).filter((name) => /\.(js|css|ttf)$/.test(name))) {
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    writeFileSync(`${file}.br`, brotliCompressSync(bytes));
  }
}

export const web: Target = {
  name: 'web',
  inputs,
  output: 'mobile/dist/web',
  async build() {
    exportApp('--platform', 'web', '--output-dir', 'dist/web');
    await writeServiceWorker(web.output);
    precompress(web.output);
  },
};

/** The phones' JavaScript alone: it catches imports that only the web accepts. */
export const phones: Target = {
  name: 'phones',
  inputs,
  output: 'mobile/dist/phones',
  build: () =>
    exportApp(
      '--platform',
      'ios',
      '--platform',
      'android',
      '--no-bytecode',
      '--output-dir',
      'dist/phones',
    ),
};
