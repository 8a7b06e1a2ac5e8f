import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { defineBackgroundSync } from '@/stores/copy/backgroundSync';
import { restoreSession } from '@/stores/session/session';

defineBackgroundSync();
void restoreSession();
registerRootComponent(App);
