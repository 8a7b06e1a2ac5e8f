import type { adminAreas } from './adminAreas';
import * as actionLog from './actionLog';
import * as celebrations from './celebrations';
import * as common from './common';
import * as device from './device';
import * as directory from './directory';
import * as invitations from './invitations';
import * as joining from './joining';
import * as notices from './notices';
import * as person from './person';
import * as profile from './profile';
import * as queue from './queue';
import * as screens from './screens';
import * as settings from './settings';
import * as signIn from './signIn';
import * as timeZones from './timeZones';

export const areas = {
  actionLog,
  celebrations,
  common,
  device,
  directory,
  invitations,
  joining,
  notices,
  person,
  profile,
  queue,
  screens,
  settings,
  signIn,
  timeZones,
};

type Areas = typeof areas & typeof adminAreas;
export type Catalogue = { [Area in keyof Areas]: Areas[Area]['en'] };
