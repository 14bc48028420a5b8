/** Net earnings by month, as bars. The current month stands out. */
import type { Earnings } from '@tamis/shared/api/money';
import { formatAmount, formatPrice } from '@tamis/shared/utils/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, themedStyles } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { Card, Column, Row, Text } from '../ui';

const TALLEST_BAR = 64;
/** From here up, a bar is too narrow for the cents. */
const ROUNDED_FROM_CENTS = 10_000;

export function EarningsChart({ months }: Pick<Earnings, 'months'>): ReactNode {
  const { t } = useTranslation('wallet');
  const styles = useStyles();
  const locale = useLocale();
  const best = Math.max(...months.map(({ amountCents }) => amountCents));
  if (best === 0) return null;

  const nameOf = (month: string, length: 'short' | 'long'): string =>
    new Date(`${month}-15`).toLocaleDateString(locale, { month: length });
  const figureOf = (cents: number): string =>
    formatPrice(cents < ROUNDED_FROM_CENTS ? cents : Math.round(cents / 100) * 100, locale);

  return (
    <Card>
      <Text variant="name" role="heading">
        {t('chart.title')}
      </Text>
      <Row gap="none" align="flex-end">
        {months.map(({ month, amountCents }, index) => {
          const current = index === months.length - 1;
          const spoken = {
            month: nameOf(month, 'long'),
            amount: formatAmount(amountCents, locale),
          };
          const height = (TALLEST_BAR * amountCents) / best;
          return (
            <Column
              key={month}
              accessible
              role="img"
              aria-label={t('chart.bar', spoken)}
              gap="xs"
              align="center"
              grow
            >
              {amountCents > 0 && (
                <Text variant="micro" color="second" numberOfLines={1} adjustsFontSizeToFit>
                  {figureOf(amountCents)}
                </Text>
              )}
              <View
                style={[
                  styles.bar,
                  !current && styles.past,
                  amountCents === 0 && styles.empty,
                  { height },
                ]}
              />
              <Text
                variant={current ? 'tag' : 'caption'}
                color={current ? 'text' : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={styles.month}
              >
                {nameOf(month, 'short')}
              </Text>
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { width: '64%', minHeight: 4, borderRadius: radius.sm, backgroundColor: colors.brand },
  past: { opacity: 0.55 },
  empty: { backgroundColor: colors.line },
  month: { lineHeight: 16 },
}));
