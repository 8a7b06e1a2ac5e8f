import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
} from '@react-navigation/native';
import { Dimensions } from 'react-native';
import { breakpoint } from '@/constants/theme';
import { wantedLink } from '@/platform/wantedLink';
import type { Routes, ScreenName } from './routes';
import { isTab, screenNames, screens } from './screens';

/** A screen opened by its address has one of these behind it. */
const homes = { stranger: 'SignIn', applicant: 'Join', member: 'Tabs' } as const;
export type Standing = keyof typeof homes;

// A person has one address, whether they fill the screen or stand beside the Directory's list.
const PERSON = '/people/';
const BESIDE_DIRECTORY = '/?personId=';

/** Not links to return to: where the app starts anyway, and where the last user signed out. */
const NEVER_WANTED: ScreenName[] = ['SignIn', 'Setup', 'Directory', 'Settings'];

const swapStart = (path: string, from: string, to: string) =>
  path.startsWith(from) ? to + path.slice(from.length) : path;

const pathsOf = (names: ScreenName[]) =>
  Object.fromEntries(names.map((name) => [name, screens[name].path]));

const configFor = (standing: Standing): LinkingOptions<Routes>['config'] => ({
  initialRouteName: homes[standing],
  screens: {
    ...pathsOf(screenNames.filter((name) => !isTab(name))),
    Tabs: { screens: pathsOf(screenNames.filter(isTab)) },
  },
});

function stateAt(path: string, standing: Standing) {
  const hasTwoPanes = Dimensions.get('window').width >= breakpoint.twoPanes;
  const isBeside = hasTwoPanes && standing === 'member';
  const state = getStateFromPath(
    isBeside ? swapStart(path, PERSON, BESIDE_DIRECTORY) : path,
    configFor(standing),
  );
  // A route remembers the path that it was read from, and shows that one as its address.
  if (state) Object.assign(findFocusedRoute(state) ?? {}, { path });
  return state;
}

const screenOf = (state: InitialState | undefined) =>
  state && (findFocusedRoute(state)?.name as ScreenName | undefined);

function mustWait(path: string, standing: Standing): boolean {
  if (standing === 'member') return false;
  const name = screenOf(stateAt(path, standing));
  return !!name && !NEVER_WANTED.includes(name) && !screens[name].openTo.includes(standing);
}

export function addresses(standing: Standing): LinkingOptions<Routes> {
  return {
    prefixes: ['churchdirectory://'],
    config: configFor(standing),
    getPathFromState: (state, config) =>
      swapStart(getPathFromState(state, config), BESIDE_DIRECTORY, PERSON),
    getStateFromPath(path) {
      if (!mustWait(path, standing)) return stateAt(path, standing);
      wantedLink.set(path);
      return undefined;
    },
  };
}

/** Where a link that was opened before signing in leads, once. An applicant's waits for their approval. */
export function takeWantedState(standing: Standing): InitialState | undefined {
  const path = wantedLink.get();
  if (path === null || mustWait(path, standing)) return undefined;
  wantedLink.set(null);
  return stateAt(path, standing);
}
