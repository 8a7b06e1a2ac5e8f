import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Dimensions } from 'react-native';
import { breakpoint } from '@/constants/theme';
import type { Routes } from './routes';

const PERSON = '/people/';
const BESIDE_DIRECTORY = '/?personId=';

const swapStart = (path: string, from: string, to: string) =>
  path.startsWith(from) ? to + path.slice(from.length) : path;

/** A person has one address, whether they fill the screen or stand beside the Directory's list. */
export const personPaneAddresses: Partial<LinkingOptions<Routes>> = {
  getPathFromState: (state, config) =>
    swapStart(getPathFromState(state, config), BESIDE_DIRECTORY, PERSON),
  getStateFromPath(path, config) {
    const hasTwoPanes = Dimensions.get('window').width >= breakpoint.twoPanes;
    return getStateFromPath(hasTwoPanes ? swapStart(path, PERSON, BESIDE_DIRECTORY) : path, config);
  },
};
