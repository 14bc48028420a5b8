/** The Wallet: balances, the payout account, earnings by month and every transaction. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery, usePagedQuery } from '../../../src/api/hooks';
import {
  Column,
  EmptyState,
  PagedList,
  Screen,
  SectionHeading,
  Unloaded,
} from '../../../src/components/ui';
import { Balance } from '../../../src/components/wallet/Balance';
import { EarningsChart } from '../../../src/components/wallet/EarningsChart';
import { StatementButton } from '../../../src/components/wallet/StatementButton';
import { TransactionRow } from '../../../src/components/wallet/TransactionRow';
import { UnsettledCharge } from '../../../src/components/wallet/UnsettledCharge';
import { space } from '../../../src/constants/theme';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

export default function WalletScreen(): ReactNode {
  const { t } = useTranslation(['wallet', 'common']);
  const wallet = useApiQuery('GET /wallet', {});
  const earnings = useApiQuery('GET /wallet/earnings', {});
  const lines = usePagedQuery('GET /wallet/transactions', { query: {} });
  const refetch = (): Promise<unknown> =>
    Promise.all([wallet.refetch(), earnings.refetch(), lines.refetch()]);
  const title = t('common:tabs.wallet');

  if (!wallet.data) {
    return (
      <Screen title={title}>
        <Unloaded query={{ data: undefined, error: wallet.error, refetch }} />
      </Screen>
    );
  }

  const { unsettledMatchId } = wallet.data;
  return (
    <Screen title={title} fixed>
      <PagedList
        query={lines}
        keyOf={({ id }) => id}
        renderItem={(line, previous) => <TransactionRow line={line} previous={previous} />}
        onRefresh={refetch}
        header={
          <Column gap="ms" style={{ marginTop: space.sm }}>
            {unsettledMatchId && (
              <UnsettledCharge key={unsettledMatchId} matchId={unsettledMatchId} />
            )}
            <Balance wallet={wallet.data} />
            {earnings.data && <EarningsChart months={earnings.data.months} />}
            <SectionHeading
              icon="receipt"
              title={t('history')}
              right={<StatementButton years={earnings.data?.years ?? []} />}
            />
          </Column>
        }
        empty={
          <EmptyState
            icon="wallet-outline"
            title={t('empty')}
            help={t('emptyHelp')}
            action={{
              label: t('common:findPartner'),
              variant: 'soft',
              onPress: () => router.navigate('/'),
            }}
          />
        }
      />
    </Screen>
  );
}
