/** The challenge form: sport, price and roles, time, place, then the card if the sender pays. */
import type { Player } from '@tamis/shared/api/players';
import {
  MATCH_DURATIONS,
  MAX_VENUE_NOTE_LENGTH,
  type MatchDuration,
} from '@tamis/shared/constants/limits';
import { sportName } from '@tamis/shared/utils/sports';
import { formatDayAndTime } from '@tamis/shared/utils/time';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReader } from '../../hooks/useReader';
import { useTextLengthError } from '../../hooks/useTextLengthError';
import { selectQuote, type SportQuote } from '../../utils/quote';
import { StakePill } from '../players/StakePill';
import {
  Button,
  Card,
  Chip,
  ChipStrip,
  ChipWrap,
  Column,
  DiscardGuard,
  ErrorNotice,
  Field,
  Row,
  Screen,
  SectionHeading,
  Text,
} from '../ui';
import { ChallengeTerms } from './ChallengeTerms';
import { QuoteCard } from './QuoteCard';
import { SharedTimePicker, type SharedTime } from './SharedTimePicker';
import { StartPicker } from './StartPicker';
import { useChallengeForm, type Choices } from './useChallengeForm';

const BOOKERS = [undefined, 'me', 'partner'] as const;

interface Props {
  player: Player;
  firstQuote: SportQuote;
  proposed: Pick<Choices, 'startAt' | 'durationMin'>;
  reloadQuote: () => unknown;
}

export function ChallengeComposer({ player, firstQuote, proposed, reloadQuote }: Props): ReactNode {
  const { t } = useTranslation('composer');
  const reader = useReader();
  const form = useChallengeForm(
    player.id,
    { ...proposed, sport: firstQuote.sport, venueNote: '', courtBooker: undefined },
    reloadQuote,
  );
  const { choices, choose } = form;
  const chooseStart = useCallback((startAt: string) => choose({ startAt }), [choose]);
  const quote = selectQuote(player, choices.sport) ?? firstQuote;
  const venueNoteError = useTextLengthError(choices.venueNote, MAX_VENUE_NOTE_LENGTH);
  const send = (): void => form.send(quote);

  function chooseSharedTime({ startAt, durationMin: maxDurationMin }: SharedTime): void {
    const durationMin = Math.min(choices.durationMin, maxDurationMin) as MatchDuration;
    choose({ startAt, durationMin });
  }

  const footer = (
    <>
      <ErrorNotice error={form.error} onRetry={send} />
      <Row justify="space-between" wrap>
        <Text variant="label" color={choices.startAt ? 'text' : 'muted'}>
          {choices.startAt ? formatDayAndTime(choices.startAt, reader) : t('pickTime')}
        </Text>
        <StakePill quote={quote} />
      </Row>
      <Button
        writes
        label={t('send')}
        busy={form.sending}
        disabled={!choices.startAt || venueNoteError !== null}
        onPress={send}
      />
    </>
  );

  return (
    <Screen back title={t('title')} footer={footer}>
      <ChipStrip>
        {player.quotes.map(({ sport }) => (
          <Chip
            key={sport}
            label={sportName(sport, reader.locale)}
            selected={sport === choices.sport}
            onPress={() => choose({ sport })}
          />
        ))}
      </ChipStrip>
      <QuoteCard player={player} sport={quote.sport} quote={quote} />
      <ChallengeTerms quote={quote} startAt={choices.startAt} />

      <SectionHeading icon="calendar" title={t('when')} />
      <SharedTimePicker
        playerId={player.id}
        value={choices.startAt}
        onSelect={chooseSharedTime}
        empty={<Text color="muted">{t('noSharedTime')}</Text>}
      />
      <Card>
        <StartPicker value={choices.startAt} onChange={chooseStart} />
        <Column gap="none">
          <Text variant="label">{t('duration')}</Text>
          <ChipWrap>
            {MATCH_DURATIONS.map((minutes) => (
              <Chip
                key={minutes}
                label={t('minutes', { minutes })}
                selected={minutes === choices.durationMin}
                onPress={() => choose({ durationMin: minutes })}
              />
            ))}
          </ChipWrap>
        </Column>
      </Card>

      <SectionHeading icon="location" title={t('where')} />
      <Card>
        <Field
          label={t('venue')}
          placeholder={t('venueExample')}
          value={choices.venueNote}
          onChangeText={(venueNote) => choose({ venueNote })}
          returnKeyType="done"
          error={venueNoteError}
        />
        <Column gap="none">
          <Text variant="label">{t('booker')}</Text>
          <ChipWrap>
            {BOOKERS.map((courtBooker) => (
              <Chip
                key={String(courtBooker)}
                label={t(`bookers.${courtBooker ?? 'undecided'}`)}
                selected={courtBooker === choices.courtBooker}
                onPress={() => choose({ courtBooker })}
              />
            ))}
          </ChipWrap>
        </Column>
      </Card>

      <DiscardGuard unsaved={form.unsaved} />
    </Screen>
  );
}
