import { runTool, type Target } from './target';

export const prisma: Target = {
  name: 'prisma',
  inputs: ['backend/prisma/schema'],
  output: 'backend/src/generated',
  build: () =>
    runTool('prisma/build/index.js', ['generate', '--schema', 'prisma/schema'], {
      cwd: 'backend',
      // Generating never runs the schema engine, but downloads it unless this names a file.
      env: { PRISMA_SCHEMA_ENGINE_BINARY: process.execPath, CHECKPOINT_DISABLE: '1' },
    }),
};
