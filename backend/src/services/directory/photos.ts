import { PHOTO_SIDE } from '@church-directory/core';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type { Context } from '../../context';
import { found, Refusal } from '../../refusal';
import type { Member } from '../auth/caller';
import { isFamilyShown, seenBy } from '../privacy/seenBy';
import type { ChurchWrite } from '../write/churchWrite';

const MAX_MEGAPIXELS = 25;
const THUMBNAIL_SIDE = 192;
const MAX_WAITING_PHOTOS = 16;
const JPEG_OR_PNG = /^(ffd8ff|89504e470d0a1a0a)/;

export interface PreparedPhoto {
  image: Uint8Array<ArrayBuffer>;
  thumbnail: Uint8Array<ArrayBuffer>;
}

function refuseUnreadable(cause?: unknown): never {
  throw new Refusal('not_a_photo', { cause });
}

async function decode(bytes: Uint8Array): Promise<PreparedPhoto> {
  // Checked here, so that none of sharp's other decoders ever sees an upload.
  if (!JPEG_OR_PNG.test(Buffer.from(bytes.subarray(0, 8)).toString('hex'))) refuseUnreadable();
  const upload = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await upload.metadata().catch(refuseUnreadable);
  if (width * height > MAX_MEGAPIXELS * 1e6)
    throw new Refusal('photo_too_many_pixels', { values: { megapixels: MAX_MEGAPIXELS } });

  const image = await upload
    .autoOrient()
    .resize(PHOTO_SIDE, PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseUnreadable);
  const thumbnail = await sharp(image)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'outside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();
  return { image: new Uint8Array(image), thumbnail: new Uint8Array(thumbnail) };
}

/** A small file can fill hundreds of megabytes once decoded, and Node's few threads serve everyone. */
const oneAtATime = pLimit(1);

/** Upright JPEGs with no metadata. It is slow, so call it before the write that stores them. */
export async function preparePhoto(bytes: Uint8Array): Promise<PreparedPhoto> {
  if (oneAtATime.pendingCount >= MAX_WAITING_PHOTOS) throw new Refusal('photos_busy');
  return oneAtATime(decode, bytes);
}

/** Answers the photo's id, for a person, a family or a change request to hold in the same write. */
export async function storePhoto(
  { tx, churchId }: ChurchWrite,
  photo: PreparedPhoto,
  changeRequestId?: string,
): Promise<string> {
  const { id } = await tx.photo.create({
    data: { churchId, changeRequestId, ...photo },
    select: { id: true },
  });
  return id;
}

/** A member gets the photos of whom they see, and those of their own record, family and request. */
export async function readPhoto(
  { db }: Context,
  member: Member,
  id: string,
  size: 'thumbnail' | 'full',
): Promise<Uint8Array> {
  const [photo] = await db.$queryRaw<{ jpeg: Uint8Array }[]>`
    SELECT CASE WHEN ${size === 'full'} THEN photo."image" ELSE photo."thumbnail" END AS jpeg
    FROM "Photo" photo
    WHERE photo."id" = ${id} AND photo."churchId" = ${member.churchId} AND (
      ${member.role === 'admin'}
      OR EXISTS (
        SELECT FROM "Person" p, ${seenBy(member)}
        WHERE p."photoId" = ${id} AND ("isShown" OR p."id" = ${member.personId}))
      OR EXISTS (
        SELECT FROM "Family" WHERE "photoId" = ${id} AND (${isFamilyShown(member)}
          OR "Family"."id" = (SELECT "familyId" FROM "Person" WHERE "id" = ${member.personId})))
      OR EXISTS (
        SELECT FROM "ChangeRequest"
        WHERE "id" = photo."changeRequestId" AND "requestedBy" = ${member.id}))`;
  return found(photo).jpeg;
}
