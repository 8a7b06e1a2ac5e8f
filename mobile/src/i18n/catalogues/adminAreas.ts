import * as admin from './admin';
import * as announce from './announce';
import * as csv from './csv';
import * as editors from './editors';
import * as inbox from './inbox';
import * as printing from './printing';

/** Loaded with the admin's screens, so no other screen may use them. eslint.config.js lists them too. */
export const adminAreas = { admin, announce, csv, editors, inbox, printing };
