import { emailField, type Language, type SocialProof, type Tokens } from '@church-directory/core';
import type { Context } from '../../context';
import { providerRefusal, verifiedClaims } from './openIdProvider';
import { admit, userWithEmail } from './signIn';

/** An identity stays with its user. A new one joins a user only through a verified address. */
export async function signInWithProvider(
  context: Context,
  proof: SocialProof,
  language: Language,
): Promise<Required<Tokens>> {
  const claims = await verifiedClaims(context, proof);
  const identity = { issuer: String(claims.iss), subject: String(claims.sub) };
  const known = await context.db.socialIdentity.findUnique({
    where: { issuer_subject: identity },
    include: { user: true },
  });
  if (known) return admit(context, known.user);

  const email = emailField.safeParse(claims.email).data;
  // Some providers send the flag as text.
  if (!email || String(claims.email_verified) !== 'true')
    throw providerRefusal('email_unverified', 'the ID token has no email with email_verified');
  const user = await userWithEmail(context, email, language);
  await context.db.socialIdentity.createMany({
    data: { ...identity, userId: user.id },
    skipDuplicates: true,
  });
  return admit(context, user);
}
