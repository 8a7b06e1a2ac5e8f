import type { Me } from '@church-directory/core';
import type { Context } from '../../context';
import type { Queries } from '../../database/queries';
import type { Caller } from '../auth/caller';
import { SEES_EVERYTHING, viewFamily, viewPerson } from '../directory/personView';
import { childrenOf } from '../privacy/privacySettings';
import {
  UNDECIDED,
  viewApplication,
  viewChangeRequest,
  viewDeletionRequest,
} from '../requests/requestViews';

/** One that awaits its decision comes before them all. */
const LATEST_FIRST = { decidedAt: { sort: 'desc', nulls: 'first' } } as const;

async function latestApplication(db: Queries, userId: string): Promise<Me['application']> {
  const application = await db.application.findFirst({ where: { userId }, orderBy: LATEST_FIRST });
  if (!application) return null;
  const church = await db.church.findUniqueOrThrow({ where: { id: application.churchId } });
  return { ...viewApplication(application), churchName: church.name };
}

export async function describeCaller({ db }: Context, caller: Caller): Promise<Me> {
  const { church, hiddenFields, followedPersonIds, ...user } = caller;
  const [person, application, deletion] = await Promise.all([
    user.personId
      ? db.person.findUnique({
          where: { id: user.personId },
          include: {
            family: true,
            changeRequests: {
              where: { OR: [{ requestedBy: user.id }, { status: { in: UNDECIDED } }] },
              orderBy: LATEST_FIRST,
              take: 2,
            },
          },
        })
      : null,
    latestApplication(db, user.id),
    db.deletionRequest.findFirst({ where: { userId: user.id, status: 'open' } }),
  ]);
  const requests = person?.changeRequests.map(viewChangeRequest) ?? [];
  return {
    user,
    church: church && {
      id: church.id,
      name: church.name,
      timeZone: church.timeZone,
      ...(user.role === 'admin' && { joinCode: church.joinCode }),
    },
    person: person && viewPerson(person, SEES_EVERYTHING),
    family: person?.family ? viewFamily(person.family) : null,
    children: await childrenOf(db, person),
    application,
    pendingRequest: requests.find(({ status }) => UNDECIDED.includes(status)) ?? null,
    lastDecidedRequest: requests.find(({ status }) => !UNDECIDED.includes(status)) ?? null,
    deletionRequest: deletion && viewDeletionRequest(deletion, user.id),
  };
}
