import type { NavigationHelpers, NavigationState, ParamListBase } from '@react-navigation/native';

// On a phone, the modal itself hears the back button.

/** Has the browser's Back call `close` in place of leaving the screen, for as long as it is given. */
export const useClosedByBack: (close: (() => void) | undefined) => void = () => {};

/** For the root stack, which then tells the browser about open dialogs. */
export const useDialogHistory: (
  state: NavigationState,
  navigation: NavigationHelpers<ParamListBase>,
) => void = () => {};
