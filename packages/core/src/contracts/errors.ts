import { z } from 'zod';

/** Why a session is over. `revoked`: an admin signed its devices out, or its account has moved. */
export const sessionEnd = z.enum(['suspended', 'erased', 'revoked', 'expired']);
export type SessionEnd = z.infer<typeof sessionEnd>;

export const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  /** Only in the 401 of `POST /auth/refresh`. */
  reason: sessionEnd.optional(),
});
export type ErrorReply = z.infer<typeof errorReply>;
