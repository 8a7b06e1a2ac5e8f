import { fullName, type Family, type Person } from '@church-directory/core';
import type { Context } from '../../context';
import type { Member } from '../auth/caller';
import { writeAsAdmin, type LogDraft } from '../write/churchWrite';
import { aboutFamily, findFamily } from './familyEditor';
import { changePerson, findPerson } from './personRecords';
import { SEES_EVERYTHING, viewFamily, viewPerson } from './personView';
import { preparePhoto, storePhoto } from './photos';

function logPhoto(
  owner: Pick<LogDraft, 'entity' | 'entityId' | 'label'>,
  formerId: string | null,
  photoId: string | null,
): LogDraft[] {
  return formerId === photoId
    ? []
    : [{ action: 'update', ...owner, after: { photo: photoId !== null } }];
}

/** `null` removes the photo. */
export async function setPersonPhoto(
  context: Context,
  admin: Member,
  id: string,
  upload: Uint8Array | null,
): Promise<Person> {
  const photo = upload && (await preparePhoto(upload));
  return writeAsAdmin(context, admin, async (write) => {
    const current = await findPerson(write, id);
    const photoId = photo && (await storePhoto(write, photo));
    const { person } = await changePerson(write, current, { photoId });
    return {
      result: viewPerson(person, SEES_EVERYTHING),
      log: logPhoto(
        { entity: 'person', entityId: id, label: fullName(person) },
        current.photoId,
        photoId,
      ),
    };
  });
}

/** `null` removes the photo. */
export async function setFamilyPhoto(
  context: Context,
  admin: Member,
  id: string,
  upload: Uint8Array | null,
): Promise<Family> {
  const photo = upload && (await preparePhoto(upload));
  return writeAsAdmin(context, admin, async (write) => {
    const current = await findFamily(write, id);
    const photoId = photo && (await storePhoto(write, photo));
    const family = await write.tx.family.update({ where: { id }, data: { photoId } });
    return {
      result: viewFamily(family),
      log: logPhoto(aboutFamily(family), current.photoId, photoId),
    };
  });
}
