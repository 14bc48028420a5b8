/** Asks the Challenger for a card: to send, to accept, to replace a hold or to settle a charge. */
import type { Match } from '@tamis/shared/api/matches';
import { formatPrice } from '@tamis/shared/utils/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiQuery } from '../../api/hooks';
import { useLocale } from '../../hooks/useLocale';
import { Button, ChoiceRow, ErrorNotice, Notice, RowGroup, Sheet, Text } from '../ui';
import { cardName } from './cardName';
import { HoldSteps } from './HoldSteps';
import { PaymentSummary } from './PaymentSummary';
import { useCardAuthorization, type CardChoice } from './useCardAuthorization';

interface Props {
  match: Match;
  onClose: () => void;
  onAuthorized: () => void;
}

function purposeOf({ funding }: Match): 'hold' | 'renew' | 'settle' {
  if (funding === 'capture_refused') return 'settle';
  return funding === 'renewal_refused' || funding === 'lapsed' ? 'renew' : 'hold';
}

export function PaymentSheet({ match, onClose, onAuthorized }: Props): ReactNode {
  const { t } = useTranslation('payment');
  const amount = formatPrice(match.priceCents, useLocale());
  const saved = useApiQuery('GET /me/card', {});
  const purpose = purposeOf(match);
  const [preferred, prefer] = useState<CardChoice>(purpose === 'settle' ? 'new' : 'saved');
  const { progress, busy, error, authorize } = useCardAuthorization(match.id, {
    onAuthorized,
    onDeclined: () => prefer('new'),
  });

  const savedCard = saved.data?.card;
  const card = savedCard ? preferred : 'new';

  // On a small phone, the steps would push the choice of card out of sight when it matters most.
  const triesAgain = error !== null || progress.status === 'requires_action';

  const footer = (
    <>
      <ErrorNotice error={error} />
      {progress.status === 'pending' && !error && <Notice icon="time" text={t('waiting')} />}
      {progress.status === 'requires_action' && !busy && (
        <Notice
          tone="warning"
          text={t('unfinished')}
          action={{
            label: t('resume'),
            variant: 'soft',
            writes: true,
            onPress: () => authorize({ url: progress.url }),
          }}
        />
      )}
      <Button
        writes
        icon="lock-closed"
        label={
          card === 'new' ? t('enterCard') : t(purpose === 'settle' ? 'pay' : 'hold', { amount })
        }
        busy={busy || saved.isLoading}
        onPress={() => authorize({ card })}
      />
      {card === 'new' && (
        <Text variant="caption" color="muted" center>
          {t('willBeSaved')}
        </Text>
      )}
    </>
  );

  return (
    <Sheet visible title={t(`title.${purpose}`)} onClose={onClose} footer={footer}>
      <PaymentSummary match={match} />
      {purpose === 'hold' && !(savedCard && triesAgain) && <HoldSteps amount={amount} />}
      {purpose !== 'hold' && <Text color="second">{t(`why.${purpose}`)}</Text>}
      {savedCard && (
        <View role="radiogroup" aria-label={t('choose')}>
          <RowGroup>
            {(['saved', 'new'] as const).map((choice) => (
              <ChoiceRow
                key={choice}
                icon={choice === 'saved' ? 'card' : 'add'}
                title={choice === 'saved' ? cardName(savedCard) : t('anotherCard')}
                selected={card === choice}
                disabled={busy}
                onPress={() => prefer(choice)}
              />
            ))}
          </RowGroup>
        </View>
      )}
    </Sheet>
  );
}
