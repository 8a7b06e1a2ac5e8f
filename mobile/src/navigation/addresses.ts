import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Dimensions } from 'react-native';
import { breakpoint } from '@/constants/theme';
import type { Routes, ScreenName } from './routes';
import { isTab, screenNames, screens } from './screens';

// A person has one address, whether they fill the screen or stand beside the Directory's list.
const PERSON = '/people/';
const BESIDE_DIRECTORY = '/?personId=';

const swapStart = (path: string, from: string, to: string) =>
  path.startsWith(from) ? to + path.slice(from.length) : path;

const pathsOf = (names: ScreenName[]) =>
  Object.fromEntries(names.map((name) => [name, screens[name].path]));

/** A screen opened by its address has `home` behind it. */
export function addresses(home: keyof Routes): LinkingOptions<Routes> {
  return {
    prefixes: ['churchdirectory://'],
    getPathFromState: (state, config) =>
      swapStart(getPathFromState(state, config), BESIDE_DIRECTORY, PERSON),
    getStateFromPath(path, config) {
      const hasTwoPanes = Dimensions.get('window').width >= breakpoint.twoPanes;
      return getStateFromPath(
        hasTwoPanes ? swapStart(path, PERSON, BESIDE_DIRECTORY) : path,
        config,
      );
    },
    config: {
      initialRouteName: home,
      screens: {
        ...pathsOf(screenNames.filter((name) => !isTab(name))),
        Tabs: { screens: pathsOf(screenNames.filter(isTab)) },
      },
    },
  };
}
