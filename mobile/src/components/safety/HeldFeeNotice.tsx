/** Reminds a player who cancelled with a report that their fee still waits for a decision. */
import type { Match } from '@tamis/shared/api/matches';
import { formatPrice } from '@tamis/shared/utils/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/hooks';
import { useLocale } from '../../hooks/useLocale';
import { Notice } from '../ui';

export function HeldFeeNotice({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation('safety');
  const amount = formatPrice(match.priceCents, useLocale());
  const enabled = match.cause === 'cancelled_with_fee' && match.myRole === 'challenger';
  const { data } = useApiQuery(
    'GET /matches/:id/held-fee',
    { params: { id: match.id } },
    { enabled },
  );
  return (
    enabled &&
    data?.held && <Notice tone="sky" icon="pause-circle" text={t('feeHeld', { amount })} />
  );
}
