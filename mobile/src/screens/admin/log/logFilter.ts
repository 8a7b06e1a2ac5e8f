import { logQuery, type LogQuery } from '@church-directory/core';

export type LogFilter = Omit<LogQuery, 'cursor'>;

const filterNames = ['personId', 'userId', 'entity', 'from', 'to'] as const;

/** The filters in the page's address. One that makes no sense is left out. */
export function filterIn(params: Record<string, unknown> = {}): LogFilter {
  const filter: LogFilter = {};
  for (const name of filterNames)
    if (params[name]) Object.assign(filter, logQuery.safeParse({ [name]: params[name] }).data);
  return filter;
}

export function paramsOf(filter: LogFilter): Partial<Record<keyof LogFilter, string>> {
  return Object.fromEntries(filterNames.map((name) => [name, filter[name] ?? undefined]));
}

export function isFiltering(filter: LogFilter): boolean {
  return filterNames.some((name) => filter[name]);
}
