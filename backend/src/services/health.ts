import type { Context } from '../context';

export async function checkHealth({ db }: Context): Promise<{ status: 'ok' }> {
  await db.$queryRaw`SELECT 1`;
  return { status: 'ok' };
}
