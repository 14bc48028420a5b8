/** The stake, beside the role that one would take and the match's price. */
import type { Quote } from '@tamis/shared/api/players';
import { formatPrice } from '@tamis/shared/utils/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { Row, Text } from '../ui';
import { StakePill } from './StakePill';

export function StakeLine({ quote }: { quote: Quote }): ReactNode {
  const { t } = useTranslation(['players', 'common']);
  const locale = useLocale();
  const role = t(`common:roles.${quote.myRole}`);
  // The pill already gives the price, unless commission comes off it.
  const isNet = quote.myRole === 'slicer' && quote.commissionCents > 0;
  return (
    <Row wrap style={styles.line}>
      <StakePill quote={quote} />
      <Text variant="caption" color="muted">
        {quote.myRole === 'equal' ? role : t('myRole', { role })}
        {isNet && ` · ${formatPrice(quote.priceCents, locale)}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ line: { rowGap: 2 } });
