import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { CommonActions } from '@react-navigation/native';
import { shallow } from 'zustand/shallow';
import type { TabRoutes } from './routes';

/** Like `setParams`, but a step of its own, so that Back returns to the parameters before it. */
export function pushParams<Name extends keyof TabRoutes>(
  tab: BottomTabNavigationProp<TabRoutes, Name>,
  params: TabRoutes[Name] & object,
): void {
  const state = tab.getState();
  if (shallow(state.routes[state.index]?.params, params)) return;
  const history = [...state.history, ...state.history.slice(-1)];
  tab.dispatch(CommonActions.reset({ ...state, history }));
  tab.dispatch(CommonActions.setParams(params));
}
