/** What the sender agrees to, in a few plain sentences. */
import type { Quote } from '@tamis/shared/api/players';
import { FREE_CANCEL_NOTICE } from '@tamis/shared/constants/limits';
import { formatPrice } from '@tamis/shared/utils/money';
import { formatDayAndTime } from '@tamis/shared/utils/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useReader } from '../../hooks/useReader';
import { Notice, Text } from '../ui';

export function ChallengeTerms({
  quote: { myRole, priceCents, commissionCents },
  startAt,
}: {
  quote: Quote;
  startAt?: string;
}): ReactNode {
  const { t } = useTranslation('composer', { keyPrefix: 'terms' });
  const reader = useReader();
  const now = useNow();
  const pays = myRole === 'challenger' && priceCents > 0;
  const freeUntil = pays && startAt ? Date.parse(startAt) - FREE_CANCEL_NOTICE : undefined;
  const late = freeUntil !== undefined && now >= freeUntil;

  const sentences = [
    priceCents > 0 ? t('score') : t(myRole === 'equal' ? 'equal' : 'waived'),
    myRole === 'slicer' &&
      commissionCents > 0 &&
      t('commission', { amount: formatPrice(commissionCents, reader.locale) }),
    t('court'),
    freeUntil && (late ? t('late') : t('freeUntil', { time: formatDayAndTime(freeUntil, reader) })),
  ];
  const text = sentences.filter(Boolean).join(' ');
  if (late) return <Notice tone="warning" text={text} />;
  return (
    <Text variant="caption" color="second" center>
      {text}
    </Text>
  );
}
