import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { withPolyfills } from '@/platform/polyfills';
import { defineBackgroundSync } from '@/stores/copy/backgroundSync';
import { restoreSession } from '@/stores/session/session';

withPolyfills(() => {
  defineBackgroundSync();
  void restoreSession();
  registerRootComponent(App);
});
