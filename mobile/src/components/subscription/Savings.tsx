/** The commission that a subscription has spared this player, or would have. */
import { SAVINGS_DAYS } from '@tamis/shared/constants/plans';
import { formatPrice } from '@tamis/shared/utils/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { Notice } from '../ui';

interface Props {
  cents: number;
  wording: 'offer.missed' | 'active.saved';
}

export function Savings({ cents, wording }: Props): ReactNode {
  const { t } = useTranslation('subscription');
  const amount = formatPrice(cents, useLocale());
  return (
    cents > 0 && (
      <View style={styles.savings}>
        <Notice tone="ball" icon="trending-up" text={t(wording, { amount, days: SAVINGS_DAYS })} />
      </View>
    )
  );
}

const styles = StyleSheet.create({ savings: { marginTop: space.sm } });
