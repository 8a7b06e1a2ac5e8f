import type {
  Account,
  AccountChange,
  ChurchChange,
  Dashboard,
  FieldVisibility,
  LogPage,
  LogQuery,
} from '@church-directory/core';
import { api } from './client';

export async function fetchAccounts(): Promise<Account[]> {
  return (await api.get<{ users: Account[] }>('/admin/users')).users;
}

export function changeAccount(id: string, change: AccountChange): Promise<void> {
  return api.patch(`/admin/users/${id}`, change);
}

export function signOutEverywhere(id: string): Promise<void> {
  return api.delete(`/admin/users/${id}/sessions`);
}

export async function fetchVisibility(): Promise<FieldVisibility[]> {
  return (await api.get<{ visibility: FieldVisibility[] }>('/admin/visibility')).visibility;
}

export function setVisibility(wanted: FieldVisibility): Promise<void> {
  return api.put('/admin/visibility', wanted);
}

export function changeChurch(change: ChurchChange): Promise<void> {
  return api.patch('/admin/church', change);
}

export function renewJoinCode(): Promise<void> {
  return api.post('/admin/church/join-code');
}

export function fetchDashboard(): Promise<Dashboard> {
  return api.get('/admin/dashboard');
}

export function fetchLog(query: LogQuery): Promise<LogPage> {
  return api.get('/admin/log', { params: query });
}
