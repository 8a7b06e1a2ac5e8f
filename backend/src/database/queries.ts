import type { Prisma } from '../generated/client';

/** The client, or a transaction of it. */
export type Queries = Prisma.TransactionClient;
