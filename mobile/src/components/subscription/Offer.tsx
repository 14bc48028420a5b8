/** The Subscription screen of a player who has none running. */
import type { Subscription } from '@tamis/shared/api/subscription';
import type { Plan } from '@tamis/shared/constants/plans';
import { formatDate } from '@tamis/shared/utils/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/RuntimeContext';
import { usePlanOffers } from '../../hooks/useBilling';
import { useReader } from '../../hooks/useReader';
import { Hero, Loaded, Notice, Text } from '../ui';
import { Benefits } from './Benefits';
import { PlanPicker } from './PlanPicker';
import { Savings } from './Savings';
import { StoreLinks } from './StoreLinks';

interface Props {
  subscription: Subscription;
  plan: Plan;
  onPlan: (plan: Plan) => void;
}

export function Offer({
  subscription: { expiresAt, prices, savings },
  plan,
  onPlan,
}: Props): ReactNode {
  const { t } = useTranslation('subscription');
  const reader = useReader();
  const { billing } = useServices();
  const offers = usePlanOffers();

  return (
    <>
      {expiresAt !== null && (
        <Notice
          tone="warning"
          icon="time"
          title={t('lapsed.title', { date: formatDate(expiresAt, reader) })}
          text={prices.length ? `${t('lapsed.text')} ${t('lapsed.pricesKept')}` : t('lapsed.text')}
        />
      )}
      <Hero
        eyebrow={t('offer.eyebrow')}
        title={t('offer.title')}
        line={savings.missedCents ? undefined : t('offer.line')}
      >
        <Savings wording="offer.missed" cents={savings.missedCents} />
      </Hero>
      <Benefits />
      {billing ? (
        <Loaded query={offers}>
          {(loaded) => (
            <>
              <PlanPicker offers={loaded} value={plan} onChange={onPlan} />
              <Text variant="caption" color="muted" center>
                {t('smallPrint')}
              </Text>
            </>
          )}
        </Loaded>
      ) : (
        <Notice tone="sky" title={t('unavailable')} text={t('unavailableHelp')} />
      )}
      <StoreLinks />
    </>
  );
}
