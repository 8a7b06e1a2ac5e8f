import { randomInt } from 'node:crypto';
import type { Language, Named, SetupRequest, SignInOptions, Tokens } from '@church-directory/core';
import type { Context } from '../../context';
import type { Queries } from '../../database/queries';
import type { Church, User } from '../../generated/client';
import { Refusal } from '../../refusal';
import { randomToken } from '../auth/secret';
import { startSession } from '../auth/sessions';

/** Without 0 and O, 1, I and L, 2 and Z, 5 and S, 8 and B, or U and V. */
const JOIN_CODE_ALPHABET = 'ACDEFGHJKMNPQRTWXY34679';

export async function unusedJoinCode(db: Queries): Promise<string> {
  for (;;) {
    const joinCode = Array.from(
      { length: 6 },
      () => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)],
    ).join('');
    if ((await db.church.count({ where: { joinCode } })) === 0) return joinCode;
  }
}

export interface NewChurch {
  name: string;
  timeZone: string;
  /** Without a name the admin has an account but no record in the directory. */
  admin: { email: string; name?: Named; language?: Language };
}

export interface FoundedChurch {
  church: Church;
  admin: User;
}

async function insertChurch(
  tx: Queries,
  { name, timeZone, admin }: NewChurch,
  now: Date,
): Promise<FoundedChurch> {
  const { email, language } = admin;
  const known = await tx.user.findUnique({ where: { email } });
  if (known?.churchId) throw new Refusal('already_in_church');
  if (known) await tx.application.deleteMany({ where: { userId: known.id } });

  const church = await tx.church.create({
    data: {
      name,
      timeZone,
      joinCode: await unusedJoinCode(tx),
      createdAt: now,
      stamp: now,
      resetStamp: now,
    },
  });
  const churchId = church.id;
  await tx.fieldVisibility.create({
    data: { churchId, field: 'address', role: 'member', visible: false },
  });
  const person =
    admin.name &&
    (await tx.person.create({ data: { churchId, ...admin.name, email, updatedAt: now } }));
  const standing = {
    churchId,
    personId: person?.id,
    role: 'admin',
    status: 'active',
    language,
  } as const;
  const user = await tx.user.upsert({
    where: { email },
    create: { email, createdAt: now, ...standing },
    update: standing,
  });
  return { church, admin: user };
}

export function addChurch({ db, clock }: Context, church: NewChurch): Promise<FoundedChurch> {
  return db.$transaction((tx) => insertChurch(tx, church, clock()));
}

/** The link to the set-up screen, while there is no church. Every start prints the same one. */
export async function setupLink({ db, config }: Context): Promise<string | null> {
  if ((await db.church.count()) > 0) return null;
  await db.secret.createMany({
    data: { name: 'setup', value: randomToken() },
    skipDuplicates: true,
  });
  const { value } = await db.secret.findUniqueOrThrow({ where: { name: 'setup' } });
  return `${config.publicUrl}/setup?token=${value}`;
}

export async function setUpFirstChurch(
  context: Context,
  request: SetupRequest,
  language: Language,
): Promise<Required<Tokens>> {
  const { token, churchName, timeZone, email, firstName, lastName } = request;
  const { admin } = await context.db.$transaction(async (tx) => {
    const used = await tx.secret.deleteMany({ where: { name: 'setup', value: token } });
    if (used.count === 0 || (await tx.church.count()) > 0) throw new Refusal('setup_link_used');
    return insertChurch(
      tx,
      { name: churchName, timeZone, admin: { email, language, name: { firstName, lastName } } },
      context.clock(),
    );
  });
  return startSession(context, admin);
}

/** A server with several churches names none of them to a stranger. */
export async function soleChurchName(db: Queries): Promise<string | null> {
  const [only, another] = await db.church.findMany({ select: { name: true }, take: 2 });
  return only && !another ? only.name : null;
}

export async function describeSignIn({ db, config }: Context): Promise<SignInOptions> {
  return {
    mailIsSetUp: config.smtpUrl !== undefined,
    hasChurch: (await db.church.count()) > 0,
    churchName: await soleChurchName(db),
    socialProvider: config.oidc?.name ?? null,
  };
}
