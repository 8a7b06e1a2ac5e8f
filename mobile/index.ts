import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { defineBackgroundSync } from '@/stores/backgroundSync';
import { restoreSession } from '@/stores/session';

defineBackgroundSync();
void restoreSession();
registerRootComponent(App);
