/** The loading and failed states of a query, so that a screen only describes its data. */
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOffline } from '../../hooks/useOffline';
import { EmptyState } from './EmptyState';
import { ErrorNotice } from './Notice';
import { Skeleton } from './Skeleton';

type Query<Data> = Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };

/** What stands in for a query that has no data yet. */
export function Unloaded({ query: { error, refetch } }: { query: Query<unknown> }): ReactNode {
  const { t } = useTranslation();
  const offline = useOffline();
  if (!error) return <Skeleton />;
  if (offline)
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('connection.nothingSaved')}
        help={t('connection.nothingSavedHelp')}
      />
    );
  if (error.status === 404) return <EmptyState icon="search-outline" title={error.message} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={t('errors.loadFailed')}
      help={error.message}
      action={{ label: t('retry'), onPress: refetch }}
    />
  );
}

/** Says that the data on show could not be refreshed. With no answer at all, the strip says it. */
export function Outdated({
  query: { data, error, refetch },
}: {
  query: Query<unknown>;
}): ReactNode {
  return (
    data !== undefined && error?.status !== 0 && <ErrorNotice error={error} onRetry={refetch} />
  );
}

export function Loaded<Data>({
  query,
  children,
}: {
  query: Query<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  if (query.data === undefined || query.error?.status === 404) return <Unloaded query={query} />;
  return (
    <>
      <Outdated query={query} />
      {children(query.data)}
    </>
  );
}
