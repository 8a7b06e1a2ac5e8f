import type { JoiningState } from '@church-directory/core';
import type { IconName } from '@/components/ui/Icon';

export const lists = {
  notInvited: { icon: 'user-plus', states: ['not_invited'] },
  invited: { icon: 'mail', states: ['invited', 'mail_waiting'] },
  failed: { icon: 'alert-triangle', states: ['mail_failed'] },
  joined: { icon: 'check', states: ['joined'] },
  noEmail: { icon: 'slash', states: ['no_email', 'email_taken'] },
  children: { icon: 'smile', states: ['child'] },
} satisfies Record<string, { icon: IconName; states: JoiningState[] }>;

export type ListName = keyof typeof lists;
export const listNames = Object.keys(lists) as ListName[];

export function isOnList(list: ListName, state: JoiningState | undefined): boolean {
  return lists[list].states.some((listed) => listed === state);
}
