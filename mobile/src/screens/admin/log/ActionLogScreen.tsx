import { useInfiniteQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fetchLog } from '@/api/admin';
import { Button } from '@/components/ui/Button';
import { Fetched } from '@/components/ui/Fetched';
import { List } from '@/components/ui/List';
import { Page } from '@/components/ui/Page';
import { Placeholder } from '@/components/ui/Placeholder';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { EntryCard } from './EntryCard';
import { isFiltering, LogFilters, type LogFilter } from './LogFilters';

function useLog({ actor, ...rest }: LogFilter) {
  const wanted = { ...rest, userId: actor?.id };
  return useInfiniteQuery({
    queryKey: ['admin', 'log', wanted],
    queryFn: ({ pageParam }) => fetchLog({ ...wanted, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    // Otherwise the next visit would fetch again every page that this one opened.
    gcTime: 0,
  });
}

function Entries({
  query,
  isFiltered,
}: {
  query: ReturnType<typeof useLog>;
  isFiltered: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const older = useAction(() => query.fetchNextPage({ throwOnError: true }));

  return (
    <Fetched query={query}>
      {({ pages }) => (
        <List
          data={pages.flatMap(({ entries }) => entries)}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <EntryCard entry={item} />}
          focusable
          ListEmptyComponent={
            isFiltered ? (
              <Placeholder icon="search" title={t('actionLog.noMatch')} />
            ) : (
              <Placeholder
                icon="clock"
                title={t('actionLog.empty')}
                message={t('actionLog.emptyHint')}
              />
            )
          }
          ListFooterComponent={
            query.hasNextPage ? (
              <Button
                kind="secondary"
                label={t('actionLog.older')}
                isBusy={older.isBusy}
                onPress={older.run}
                style={styles.older}
              />
            ) : null
          }
        />
      )}
    </Fetched>
  );
}

export function ActionLogScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<LogFilter>({});
  const query = useLog(filter);
  return (
    <Page title={t('screens.ActionLog')} holdsList needsConnection={query.data !== undefined}>
      <LogFilters filter={filter} onChange={setFilter} />
      <Entries query={query} isFiltered={isFiltering(filter)} />
    </Page>
  );
}

const styles = StyleSheet.create({ older: { alignSelf: 'center', marginVertical: space.lg } });
