import type {
  Account,
  AccountChange,
  Church,
  ChurchChange,
  Dashboard,
  FieldVisibility,
  LogPage,
  LogQuery,
} from '@church-directory/core';
import { call } from './client';

export async function fetchAccounts(): Promise<Account[]> {
  return (await call('GET /admin/users')).users;
}

export function changeAccount(id: string, change: AccountChange): Promise<Account> {
  return call('PATCH /admin/users/:id', { ids: { id }, body: change });
}

export function signOutEverywhere(id: string): Promise<void> {
  return call('DELETE /admin/users/:id/sessions', { ids: { id } });
}

export async function fetchVisibility(): Promise<FieldVisibility[]> {
  return (await call('GET /admin/visibility')).visibility;
}

export function setVisibility(wanted: FieldVisibility): Promise<FieldVisibility> {
  return call('PUT /admin/visibility', { body: wanted });
}

export function changeChurch(change: ChurchChange): Promise<Church> {
  return call('PATCH /admin/church', { body: change });
}

export function renewJoinCode(): Promise<Church> {
  return call('POST /admin/church/join-code');
}

export function fetchDashboard(): Promise<Dashboard> {
  return call('GET /admin/dashboard');
}

export function fetchLog(query: LogQuery): Promise<LogPage> {
  return call('GET /admin/log', { query });
}
