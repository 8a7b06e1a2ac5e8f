import {
  isCalendarDate,
  isDateField,
  personDetailFields,
  type LogEntry,
  type LoggedValues,
} from '@church-directory/core';
import { t } from 'i18next';
import { en } from '@/i18n/catalogues/actionLog';
import { formatDate, formatMoment } from '@/i18n/dates';

type Value = LoggedValues[string];

export interface FieldInWords {
  field: string;
  /** Set only where the entry replaced one value with another. */
  before?: string;
  value: string;
}

/** The texts that name the values of each field. */
const valueNames: Record<string, string> = {
  type: 'common.groupType',
  kind: 'common.relation',
  role: 'common.role',
  status: 'admin.status',
};
/** The database keeps no order among an entry's fields. */
const fieldOrder: string[] = [...personDetailFields, ...Object.keys(en.field)];

/** For a key that is made of stored words. A server newer than the app may send one that has no text. */
function textOr(stored: string, key: string, values?: { name: string }): string {
  return t(key, { defaultValue: stored, ...values });
}

function fieldName(field: string): string {
  return textOr(field, `${field in en.field ? 'actionLog' : 'common'}.field.${field}`);
}

function flagInWords(field: string, isOn: boolean): string {
  if (field === 'visible') return t(isOn ? 'admin.visible' : 'admin.hidden');
  if (field === 'isLeader') return t(isOn ? 'actionLog.leader' : 'common.role.member');
  return t(isOn ? 'actionLog.newPhoto' : 'actionLog.photoRemoved');
}

function valueInWords(field: string, value: Value): string {
  if (value === null || value === '') return t('actionLog.nothing');
  if (typeof value === 'boolean') return flagInWords(field, value);
  const text = String(value);
  if ((isDateField(field) || field === 'date') && isCalendarDate(text)) return formatDate(text);
  return field in valueNames ? textOr(text, `${valueNames[field]}.${text}`) : text;
}

export function headlineOf({ entity, action, entityId, label }: LogEntry): string {
  const name = entity === 'visibility' ? fieldName(entityId) : (label ?? t('actionLog.erasedName'));
  return textOr(`${entity}: ${action}`, `actionLog.headline.${entity}-${action}`, { name });
}

export function actorOf({ actorUserId, actorName }: LogEntry): string {
  return actorName ?? t(actorUserId ? 'actionLog.erasedActor' : 'actionLog.server');
}

export function timeOf({ churchTime }: LogEntry): string {
  return formatMoment(`${churchTime}:00Z`, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
}

export function fieldsOf({ before, after }: LogEntry): FieldInWords[] {
  const isInHeadline = (field: string) => ['name', 'title'].includes(field) && !(before && after);
  return Object.entries({ ...before, ...after })
    .filter(([field]) => !isInHeadline(field))
    .sort(([one], [other]) => fieldOrder.indexOf(one) - fieldOrder.indexOf(other))
    .map(([field, value]) => {
      const former = before?.[field];
      return {
        field: fieldName(field),
        before: former === undefined || former === value ? undefined : valueInWords(field, former),
        value: valueInWords(field, value),
      };
    });
}
