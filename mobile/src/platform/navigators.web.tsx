import {
  createNavigatorFactory,
  StackRouter,
  TabRouter,
  useNavigationBuilder,
  type DefaultRouterOptions,
  type NavigationAction,
  type NavigationState,
  type RouterFactory,
} from '@react-navigation/native';
import { useState, type CSSProperties, type ReactElement, type ReactNode } from 'react';

// The phones' navigators bring headers, bars and animations that a browser never shows, and that
// would slow every start. These use the same routers, and only pile the screens up.

const column: CSSProperties = { display: 'flex', flexDirection: 'column', minHeight: 0 };
const pile: CSSProperties = { ...column, position: 'relative', flex: 1 };
const front: CSSProperties = {
  ...column,
  position: 'absolute',
  top: 0,
  width: '100%',
  height: '100%',
};
/** Still laid out, so that a list keeps its place, but out of the Tab key's reach. */
const covered: CSSProperties = { ...front, visibility: 'hidden' };

function navigatorOn<State extends NavigationState>(
  router: RouterFactory<State, NavigationAction, DefaultRouterOptions>,
) {
  return function Navigator(props: { children: ReactNode }): ReactElement {
    const { state, descriptors, render } = useNavigationBuilder(router, props);
    const frontKey = state.routes[state.index]?.key;
    // A screen first runs when it comes to the front.
    const [seen, setSeen] = useState([frontKey]);
    const opened = state.routes
      .map(({ key }) => key)
      .filter((key) => key === frontKey || seen.includes(key));
    if (!seen.includes(frontKey)) setSeen(opened);
    return render(
      <div style={pile}>
        {opened.map((key) => (
          <div key={key} aria-hidden={key !== frontKey} style={key === frontKey ? front : covered}>
            {descriptors[key]?.render()}
          </div>
        ))}
      </div>,
    );
  };
}

export const createStackNavigator = (): unknown =>
  createNavigatorFactory(navigatorOn(StackRouter))();
export const createTabNavigator = (): unknown => createNavigatorFactory(navigatorOn(TabRouter))();
