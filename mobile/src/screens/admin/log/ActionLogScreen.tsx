import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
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
import type { ScreenProps } from '@/navigation/routes';
import { EntryCard } from './EntryCard';
import { filterIn, isFiltering, paramsOf, type LogFilter } from './logFilter';
import { LogFilters } from './LogFilters';

function useLog(filter: LogFilter) {
  return useInfiniteQuery({
    queryKey: ['admin', 'log', filter],
    queryFn: ({ pageParam }) => fetchLog({ ...filter, cursor: pageParam }),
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

export function ActionLogScreen({ route, navigation }: ScreenProps<'ActionLog'>): ReactElement {
  const { t } = useTranslation();
  const filter = filterIn(route.params);
  const query = useLog(filter);
  return (
    <Page title={t('screens.ActionLog')} holdsList needsConnection={query.data !== undefined}>
      <LogFilters filter={filter} onChange={(changed) => navigation.setParams(paramsOf(changed))} />
      <Entries query={query} isFiltered={isFiltering(filter)} />
    </Page>
  );
}

const styles = StyleSheet.create({ older: { alignSelf: 'center', marginVertical: space.lg } });
