import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export interface Target {
  name: string;
  /** Files and folders that the output is made from. */
  inputs: string[];
  output: string;
  build: () => void | Promise<void>;
}

const RECEIPTS = 'node_modules/.cache/church-directory';

export function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

export async function buildIfStale(target: Target): Promise<void> {
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', 'scripts/build', ...target.inputs].flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(file));
  }
  const fingerprint = hash.digest('hex');
  const receipt = join(RECEIPTS, target.name);
  const isBuilt = existsSync(target.output) && existsSync(receipt);
  if (isBuilt && readFileSync(receipt, 'utf8') === fingerprint) return;

  console.error(`Building ${target.name}…`);
  rmSync(receipt, { force: true });
  await target.build();
  mkdirSync(RECEIPTS, { recursive: true });
  writeFileSync(receipt, fingerprint);
}

/** Runs a dependency's command without a shell. Its output shows only if it fails. */
export function runTool(
  entry: string,
  args: string[],
  options: { cwd: string; env: Record<string, string> },
): void {
  execFileSync(process.execPath, [createRequire(import.meta.url).resolve(entry), ...args], {
    cwd: options.cwd,
    env: { ...process.env, ...options.env },
    stdio: 'pipe',
    encoding: 'utf8',
  });
}
