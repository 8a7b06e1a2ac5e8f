import {
  getFocusedRouteNameFromRoute,
  StackActions,
  usePreventRemoveContext,
  type NavigationHelpers,
  type NavigationState,
  type ParamListBase,
} from '@react-navigation/native';
import type { ScreenName } from './routes';
import { isTab, screens } from './screens';

/** The stack that holds the tabs and every screen over them, as the menus around it get it. */
export interface RootStack {
  state: NavigationState;
  navigation: NavigationHelpers<ParamListBase>;
}

/** From the front to the back. */
export function openScreens({ routes }: NavigationState): ScreenName[] {
  return routes
    .map((route) =>
      route.name === 'Tabs' ? (getFocusedRouteNameFromRoute(route) ?? 'Directory') : route.name,
    )
    .reverse() as ScreenName[];
}

/** The entry of a menu that is marked: the one that the frontmost screen belongs to. */
export function currentPlace(
  state: NavigationState,
  menu: { name: ScreenName }[],
): ScreenName | undefined {
  return openScreens(state)
    .flatMap((name) => [name, screens[name].under])
    .find((name) => menu.some((place) => place.name === name));
}

/** Opens a menu's entry, and closes the screens that are over it. */
export function useGoToPlace({ state, navigation }: RootStack): (name: ScreenName) => void {
  const mustAskFirst = Object.keys(usePreventRemoveContext().preventedRoutes).length > 0;
  return (name) => {
    if (!isTab(name)) return navigation.navigate<string>(name, undefined, { pop: true });
    const showTab = () => navigation.navigate('Tabs', { screen: name }, { pop: true });
    if (state.routes.length === 1 || mustAskFirst) return showTab();
    // Made in one step, the new tab would replace the old one in the browser's history.
    navigation.dispatch(StackActions.popToTop());
    setTimeout(showTab);
  };
}
