import AsyncStorage from '@react-native-async-storage/async-storage';
import axios, { AxiosError } from 'axios';
import { useConnection } from '@/stores/connection';
import { queryClient } from '@/stores/queryClient';
import { signIn, signOut } from '@/stores/session/session';
import { syncNow } from '@/stores/copy/sync';
import { copyOf } from './copies';

/**
 * Stands where the network would: it answers reads from its fields and records writes. It has no
 * rules of its own; the browser tests meet the real server's.
 */
export const server = {};

// A cache that expires would leave its timers running after the tests.
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  mutations: { gcTime: Infinity },
});

export const refusal = (status, message) => ({ status, data: { code: 'refused', message } });

axios.defaults.adapter = async (config) => {
  if (!server.isReachable) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  const { method, url, data, headers } = config;
  const reads = { '/me': server.me, '/sync': { ...server.copy, full: true }, ...server.reads };
  let answer = { status: 200, data: reads[url] ?? {} };
  if (method !== 'get' && !/^\/(auth|devices|preferences|me\/)/.test(url)) {
    const write = {
      call: `${method.toUpperCase()} ${url}`,
      body: typeof data === 'string' ? JSON.parse(data) : data,
      key: headers['idempotency-key'],
      as: headers.Authorization.replace('Bearer ', ''),
    };
    server.writes.push(write);
    answer = (await server.answer(write)) ?? answer;
  }
  const response = { ...answer, headers: {}, config };
  if (answer.status >= 400) throw new AxiosError('Refused', undefined, config, null, response);
  return response;
};

export function setReachable(isReachable) {
  server.isReachable = isReachable;
  useConnection.setState({ isOnline: isReachable });
}

export async function reset() {
  await signOut();
  await AsyncStorage.clear();
  Object.assign(server, { writes: [], reads: {}, answer: () => {} });
  setReachable(true);
}

/** A member or an admin is Ana Ruiz. */
export async function signInAs(role, userId = 'user-1') {
  const copy = copyOf(3);
  const [ana] = copy.people;
  Object.assign(copy.viewer, { userId, personId: ana.id, role });
  const isApplicant = role === 'applicant';
  server.copy = copy;
  server.me = {
    user: { id: userId, email: 'ana@example.org', status: isApplicant ? 'applicant' : 'active' },
    person: isApplicant ? null : { ...ana, address: '12 Quince Lane', birthday: '1950-04-23' },
    family: null,
    children: [],
    application: null,
    pendingRequest: null,
    lastDecidedRequest: null,
    deletionRequest: null,
  };
  server.reads[`/privacy/${ana.id}`] = { privateFields: [], unlisted: false, shown: ana };
  await signIn({ accessToken: userId, refreshToken: 'refresh' });
  if (!isApplicant) await syncNow();
}
