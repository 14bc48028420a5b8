/** What the player has earned, and where it is paid. */
import type { Wallet } from '@tamis/shared/api/money';
import { formatAmount } from '@tamis/shared/utils/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiMutation } from '../../api/hooks';
import { space } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { getReturnUrl, openBrowserSession } from '../../utils/browserSession';
import { Button, Column, ErrorNotice, Hero, InfoRow, Notice, Row, RowGroup, Text } from '../ui';

export function Balance({ wallet }: { wallet: Wallet }): ReactNode {
  const { t } = useTranslation('wallet');
  const locale = useLocale();
  const link = useApiMutation('POST /wallet/payout-link', {
    changes: ['wallet'],
    onSuccess: ({ url }) => openBrowserSession(url),
  });
  const setUp = {
    writes: true,
    busy: link.isPending,
    onPress: () => link.mutate({ body: { returnUrl: getReturnUrl() } }),
  };
  const { payoutStatus } = wallet;

  return (
    <>
      <Hero eyebrow={t('earned')}>
        <Row wrap align="flex-end" justify="space-between">
          <Column accessible gap="none">
            <Text variant="display" color="ball">
              {formatAmount(wallet.paidCents, locale)}
            </Text>
            <Text color="onBar">{t('paid')}</Text>
          </Column>
          <Column accessible gap="xs">
            <Text variant="title" color="white">
              {formatAmount(wallet.pendingCents, locale)}
            </Text>
            <Text color="onBar">{t('pending')}</Text>
          </Column>
        </Row>
        {payoutStatus !== 'enabled' && (
          <Column style={styles.setUp}>
            <Button {...setUp} variant="mint" label={t('payouts.setUp')} />
            <Text variant="caption" color="onBar" center>
              {t(`payouts.${payoutStatus}`)}
            </Text>
          </Column>
        )}
      </Hero>
      <ErrorNotice error={link.error} />
      {wallet.payoutRefused && (
        <Notice
          tone="warning"
          icon="alert-circle"
          title={t('payouts.refused')}
          text={t('payouts.refusedHelp')}
          action={{ ...setUp, label: t('payouts.changeAccount') }}
        />
      )}
      {payoutStatus === 'enabled' && !wallet.payoutRefused && (
        <RowGroup>
          <InfoRow
            title={t('payouts.enabled')}
            help={t('payouts.account', { last4: wallet.accountLast4 })}
          >
            <Button
              {...setUp}
              small
              variant="soft"
              label={t('payouts.change')}
              spokenLabel={t('payouts.changeAccount')}
            />
          </InfoRow>
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  setUp: { marginTop: space.sm },
});
