import { readFileSync, rmSync } from 'node:fs';
import { build } from 'esbuild';
import type { Target } from './target';

export const server: Target = {
  name: 'server',
  inputs: ['backend/src', 'packages/core/src'],
  output: 'backend/dist',
  async build() {
    const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8')) as {
      dependencies: Record<string, string>;
    };
    rmSync(server.output, { recursive: true, force: true });
    await build({
      entryPoints: { cli: 'backend/src/bin.ts' },
      outdir: 'backend/dist',
      bundle: true,
      splitting: true,
      sourcemap: true,
      sourcesContent: false,
      platform: 'node',
      format: 'esm',
      target: 'node20',
      external: Object.keys(dependencies),
    });
  },
};
