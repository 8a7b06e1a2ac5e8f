import type { Language } from '@church-directory/core';
import * as actionLog from './actionLog';
import * as announce from './announce';
import * as celebrations from './celebrations';
import * as common from './common';
import * as csv from './csv';
import * as device from './device';
import * as directory from './directory';
import * as editors from './editors';
import * as inbox from './inbox';
import * as invitations from './invitations';
import * as joining from './joining';
import * as notices from './notices';
import * as admin from './admin';
import * as person from './person';
import * as printing from './printing';
import * as profile from './profile';
import * as queue from './queue';
import * as screens from './screens';
import * as settings from './settings';
import * as signIn from './signIn';
import * as timeZones from './timeZones';

const areas = {
  actionLog,
  announce,
  celebrations,
  common,
  csv,
  device,
  directory,
  editors,
  inbox,
  invitations,
  joining,
  notices,
  admin,
  person,
  printing,
  profile,
  queue,
  screens,
  settings,
  signIn,
  timeZones,
};

export type Catalogue = { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] };

export function catalogueIn(language: Language): Catalogue {
  return Object.fromEntries(
    Object.entries(areas).map(([area, texts]) => [area, texts[language]]),
  ) as Catalogue;
}
