import { keptInTab, type TabValue } from './tabStorage';

/** It outlasts a visit to a sign-in provider, and a reload while the code is fetched from the mail app. */
export const wantedLink: TabValue = keptInTab('wantedLink');
