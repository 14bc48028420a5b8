/** The plans on offer. As the stores require, the price of a renewal is each one's largest figure. */
import { PLAN_MONTHS, type Plan } from '@tamis/shared/constants/plans';
import { formatAmount } from '@tamis/shared/utils/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { radius, space, themedStyles } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import type { PlanOffer } from '../../services/billing';
import { Column, Icon, Pill, Row, Text, Touchable } from '../ui';

interface Props {
  offers: PlanOffer[];
  value: Plan | undefined;
  onChange: (plan: Plan) => void;
}

function monthlyCents({ plan, priceCents }: PlanOffer): number {
  return Math.round(priceCents / PLAN_MONTHS[plan]);
}

export function PlanPicker({ offers, value, onChange }: Props): ReactNode {
  const { t } = useTranslation('subscription');
  const styles = useStyles();
  const locale = useLocale();
  const dearest = Math.max(...offers.map(monthlyCents));

  return (
    <Column role="radiogroup" aria-label={t('choose')}>
      {offers.map((offer) => {
        const { plan, priceCents } = offer;
        const selected = plan === value;
        const percent = Math.floor(100 * (1 - monthlyCents(offer) / dearest));
        return (
          <Touchable
            key={plan}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(plan)}
            style={[styles.plan, selected && styles.selected]}
          >
            <Row gap="ms" wrap justify="flex-end" style={styles.content}>
              <Icon
                name={selected ? 'checkmark-circle' : 'ellipse-outline'}
                size={24}
                color={selected ? 'brand' : 'muted'}
              />
              <Column gap="none" grow style={styles.description}>
                <Row wrap style={styles.titleRow}>
                  <Text variant="name">{t(`plans.${plan}`)}</Text>
                  {percent > 0 && <Pill tone="success" label={t('discount', { percent })} />}
                </Row>
                {plan !== 'month' && (
                  <Text variant="caption" color="muted">
                    {t('perMonth', { amount: formatAmount(monthlyCents(offer), locale) })}
                  </Text>
                )}
              </Column>
              <Column gap="none" align="flex-end">
                <Text variant="title">{formatAmount(priceCents, locale)}</Text>
                <Text variant="caption" color="muted">
                  {t(`every.${plan}`)}
                </Text>
              </Column>
            </Row>
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  plan: {
    padding: space.ms,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.faintLine,
    backgroundColor: colors.card,
  },
  content: { rowGap: space.xs },
  // With large text, the price wraps to a second line.
  description: { minWidth: '38%' },
  titleRow: { rowGap: 2, marginBottom: 2 },
  selected: { borderColor: colors.brand },
}));
