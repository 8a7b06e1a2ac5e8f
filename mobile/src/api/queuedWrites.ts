import type { NewApplication, NewChangeRequest } from '@church-directory/core';
import { photoPart } from '@/platform/photoPart';
import type { PickedPhoto } from '@/platform/pickPhoto';
import { api } from './client';

export interface ChangeRequestWrite extends NewChangeRequest {
  kind: 'changeRequest';
  photo?: PickedPhoto;
  familyPhoto?: PickedPhoto;
}

/** What a user may do offline. These are stored: see `FORMAT` in stores/queue/queueStorage.ts. */
export type QueuedWrite =
  | ChangeRequestWrite
  | ({ kind: 'application' } & NewApplication)
  | { kind: 'follow'; personId: string; isFollowing: boolean };

function photoForm({ changes, baseVersion, photo, familyPhoto }: ChangeRequestWrite): FormData {
  const form = new FormData();
  form.append('changes', JSON.stringify(changes));
  form.append('baseVersion', String(baseVersion));
  if (photo) form.append('photo', photoPart(photo));
  if (familyPhoto) form.append('familyPhoto', photoPart(familyPhoto));
  return form;
}

/** Safe to repeat with the same key. It starts at once, as whoever is signed in now. */
export function sendWrite(write: QueuedWrite, idempotencyKey: string): Promise<void> {
  const options = { headers: { 'idempotency-key': idempotencyKey } };
  switch (write.kind) {
    case 'follow': {
      const path = `/follows/${write.personId}`;
      return write.isFollowing ? api.put(path, {}, options) : api.delete(path, options);
    }
    case 'application': {
      const { kind, ...application } = write;
      return api.post('/applications', application, options);
    }
    case 'changeRequest': {
      const { changes, baseVersion } = write;
      return write.photo || write.familyPhoto
        ? api.post('/photos', photoForm(write), options)
        : api.post('/change-requests', { changes, baseVersion }, options);
    }
  }
}
