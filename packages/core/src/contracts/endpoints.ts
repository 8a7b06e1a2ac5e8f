import type { z } from 'zod';
import { accountEndpoints } from './accounts';
import { actionLogEndpoints } from './actionLog';
import { adminEndpoints } from './admin';
import { announcementEndpoints } from './announcements';
import { applicationEndpoints } from './applications';
import { changeRequestEndpoints } from './changeRequests';
import { csvEndpoints } from './csv';
import { editorEndpoints } from './editors';
import { inboxEndpoints } from './inbox';
import { meEndpoints } from './me';
import { notificationEndpoints } from './notifications';
import { printingEndpoints } from './printing';
import { signInEndpoints } from './signIn';
import { statusEndpoints } from './status';
import { syncEndpoints } from './sync';
import { timeZoneEndpoints } from './timeZones';

/** The whole API. The server declares its routes from this table, and the app types its calls by it. */
export const endpoints = {
  ...accountEndpoints,
  ...actionLogEndpoints,
  ...adminEndpoints,
  ...announcementEndpoints,
  ...applicationEndpoints,
  ...changeRequestEndpoints,
  ...csvEndpoints,
  ...editorEndpoints,
  ...inboxEndpoints,
  ...meEndpoints,
  ...notificationEndpoints,
  ...printingEndpoints,
  ...signInEndpoints,
  ...statusEndpoints,
  ...syncEndpoints,
  ...timeZoneEndpoints,
};

export type EndpointName = keyof typeof endpoints;
export type EndpointOf<Name extends EndpointName> = (typeof endpoints)[Name];

/** A part of a call, as it is once its schema has checked it. */
export type Parsed<Name extends EndpointName, Part extends 'query' | 'body' | 'form' | 'reply'> =
  EndpointOf<Name> extends Record<Part, infer Schema> ? z.output<Schema> : never;
