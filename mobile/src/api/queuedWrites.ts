import type { NewApplication, NewChangeRequest } from '@church-directory/core';
import { photoPart } from '@/platform/photoPart';
import type { PickedPhoto } from '@/platform/pickPhoto';
import { call } from './client';
import { withdrawRequest } from './profile';

export interface ChangeRequestWrite extends NewChangeRequest {
  kind: 'changeRequest';
  photo?: PickedPhoto;
  familyPhoto?: PickedPhoto;
}

/** What a user may do offline. These are stored: see `FORMAT` in stores/queue/queueStorage.ts. */
export type QueuedWrite =
  | ChangeRequestWrite
  | ({ kind: 'application' } & NewApplication)
  | { kind: 'follow'; personId: string; isFollowing: boolean }
  /** Of a change request that was discarded, and may have arrived all the same. */
  | { kind: 'withdrawal'; requestKey: string };

function photoForm({ changes, baseVersion, photo, familyPhoto }: ChangeRequestWrite): FormData {
  const form = new FormData();
  form.append('changes', JSON.stringify(changes));
  form.append('baseVersion', String(baseVersion));
  if (photo) form.append('photo', photoPart(photo));
  if (familyPhoto) form.append('familyPhoto', photoPart(familyPhoto));
  return form;
}

/** Safe to repeat with the same key. It starts at once, as whoever is signed in now. */
export function sendWrite(write: QueuedWrite, idempotencyKey: string): Promise<unknown> {
  switch (write.kind) {
    case 'follow': {
      const ids = { personId: write.personId };
      return write.isFollowing
        ? call('PUT /follows/:personId', { ids })
        : call('DELETE /follows/:personId', { ids });
    }
    case 'withdrawal':
      return withdrawRequest(write.requestKey);
    case 'application': {
      const { kind, ...application } = write;
      return call('POST /applications', { body: application, idempotencyKey });
    }
    case 'changeRequest': {
      const { changes, baseVersion } = write;
      return write.photo || write.familyPhoto
        ? call('POST /photos', { body: photoForm(write), idempotencyKey })
        : call('POST /change-requests', { body: { changes, baseVersion }, idempotencyKey });
    }
  }
}
