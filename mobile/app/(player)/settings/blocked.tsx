/** The players that one has blocked. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../src/api/hooks';
import { BlockedPlayerRow } from '../../../src/components/safety/BlockedPlayerRow';
import { EmptyState, Notice, PagedList, Screen } from '../../../src/components/ui';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

export default function BlockedPlayersScreen(): ReactNode {
  const { t } = useTranslation('safety');
  const blocks = usePagedQuery('GET /me/blocks', { query: {} });
  return (
    <Screen title={t('list.title')} back fixed>
      <PagedList
        query={blocks}
        keyOf={(player) => player.id}
        renderItem={(player) => <BlockedPlayerRow player={player} />}
        header={Boolean(blocks.data?.length) && <Notice icon="lock-closed" text={t('list.lead')} />}
        empty={
          <EmptyState icon="shield-outline" title={t('list.empty')} help={t('list.emptyHelp')} />
        }
      />
    </Screen>
  );
}
