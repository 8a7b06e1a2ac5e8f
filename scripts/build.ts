import { prisma } from './build/prisma';
import { server } from './build/server';
import { buildIfStale, type Target } from './build/target';
import { phones, web } from './build/app';

const targets: Target[] = [prisma, server, web, phones];

for (const name of process.argv.slice(2)) {
  const target = targets.find((candidate) => candidate.name === name);
  if (!target) throw new Error(`There is no build target "${name}".`);
  await buildIfStale(target);
}
