import {
  isCalendarDate,
  isDateField,
  personDetailFields,
  type LogEntry,
  type LoggedValues,
} from '@church-directory/core';
import { t } from 'i18next';
import { en } from '@/i18n/catalogues/actionLog';
import { formatDate } from '@/i18n/dates';
import { formatChurchTime } from '../churchTime';

type Value = LoggedValues[string];

export interface LoggedField {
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

/** For a key that is made of stored names. A server newer than the app may send one that has no text. */
function textOr(stored: string, key: string, values?: { name: string }): string {
  return t(key, { defaultValue: stored, ...values });
}

function fieldName(field: string): string {
  return textOr(field, `${field in en.field ? 'actionLog' : 'common'}.field.${field}`);
}

function flagText(field: string, isOn: boolean): string {
  if (field === 'visible') return t(isOn ? 'admin.visible' : 'admin.hidden');
  if (field === 'isLeader') return t(isOn ? 'actionLog.leader' : 'common.role.member');
  if (field === 'unlisted') return t(isOn ? 'actionLog.yes' : 'actionLog.no');
  return t(isOn ? 'actionLog.newPhoto' : 'actionLog.photoRemoved');
}

function valueText(field: string, value: Value): string {
  if (value === null || value === '') return t('actionLog.nothing');
  if (typeof value === 'boolean') return flagText(field, value);
  const text = String(value);
  if (field === 'privateFields') return text.split(/,\s*/).map(fieldName).join(', ');
  if ((isDateField(field) || field === 'date') && isCalendarDate(text)) return formatDate(text);
  return field in valueNames ? textOr(text, `${valueNames[field]}.${text}`) : text;
}

export function headlineOf({ entity, action, entityId, label, deliveryStatus }: LogEntry): string {
  const name = entity === 'visibility' ? fieldName(entityId) : (label ?? t('actionLog.erasedName'));
  const event = deliveryStatus && deliveryStatus !== 'sent' ? deliveryStatus : action;
  return textOr(`${entity}: ${event}`, `actionLog.headline.${entity}-${event}`, { name });
}

/** Who did it, and when. */
export function bylineOf({ actorUserId, actorName, churchTime }: LogEntry): string {
  const actor = actorName ?? t(actorUserId ? 'actionLog.erasedActor' : 'actionLog.server');
  return `${actor} · ${formatChurchTime(churchTime)}`;
}

export function fieldsOf({ before, after, erasedFields }: LogEntry): LoggedField[] {
  const isInHeadline = (field: string) => ['name', 'title'].includes(field) && !(before && after);
  function textIn(side: LoggedValues | null, field: string): string | undefined {
    const value = side?.[field];
    if (value !== undefined) return valueText(field, value);
    return side && erasedFields.includes(field) ? t('actionLog.erasedName') : undefined;
  }
  return [...new Set([...Object.keys({ ...before, ...after }), ...erasedFields])]
    .filter((field) => !isInHeadline(field))
    .sort((one, other) => fieldOrder.indexOf(one) - fieldOrder.indexOf(other))
    .map((field) => {
      const former = textIn(before, field);
      const value = textIn(after, field) ?? former ?? '';
      return { field: fieldName(field), before: former === value ? undefined : former, value };
    });
}
