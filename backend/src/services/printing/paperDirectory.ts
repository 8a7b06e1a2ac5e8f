import { photoIdOf, type Language, type PaperSize } from '@church-directory/core';
import type { Context } from '../../context';
import { found } from '../../refusal';
import type { Member } from '../auth/caller';
import { directoryForMembers } from '../privacy/directoryForMembers';
import { writeAsAdmin } from '../write/churchWrite';
import { directoryPage } from './directoryPage';
import { householdsOf, type Household } from './households';

/** Other requests get their turn between batches. */
const PHOTOS_AT_A_TIME = 100;

/** As `data:` addresses, by id. */
async function readThumbnails(
  { db }: Context,
  churchId: string,
  households: Household[],
): Promise<Map<string, string>> {
  const ids = households
    .flatMap((household) => [household, ...household.people])
    .flatMap(({ photoUrl }) => (photoUrl ? photoIdOf(photoUrl) : []));
  const thumbnails = new Map<string, string>();
  while (ids.length > 0) {
    const photos = await db.photo.findMany({
      where: { churchId, id: { in: ids.splice(0, PHOTOS_AT_A_TIME) } },
      select: { id: true, thumbnail: true },
    });
    for (const { id, thumbnail } of photos)
      thumbnails.set(id, `data:image/jpeg;base64,${Buffer.from(thumbnail).toString('base64')}`);
  }
  return thumbnails;
}

/** It is made from what a member may see, whoever prints it. */
export async function paperDirectory(
  context: Context,
  admin: Member,
  { groupId, paper }: { groupId?: string; paper: PaperSize },
  language: Language,
): Promise<string> {
  const directory = await directoryForMembers(context, admin.churchId);
  const group =
    groupId === undefined ? undefined : found(directory.groups.find(({ id }) => id === groupId));
  const roster = new Set(
    directory.groupMembers
      .filter((member) => member.groupId === groupId)
      .map(({ personId }) => personId),
  );
  const people = directory.people.filter(({ id }) => !group || roster.has(id));
  const households = householdsOf({ ...directory, people });
  const thumbnails = await readThumbnails(context, admin.churchId, households);

  const date = await writeAsAdmin(context, admin, ({ churchId, today }) => {
    const after = { people: people.length, ...(group && { group: group.name }) };
    return Promise.resolve({
      result: today,
      log: [{ action: 'print', entity: 'directory', entityId: churchId, after }],
    });
  });
  return directoryPage({
    church: admin.church.name,
    group: group?.name,
    date,
    households,
    thumbnails,
    paper,
    language,
  });
}
