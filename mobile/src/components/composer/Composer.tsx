/** The challenge form: sport, price and roles, time, place, then the card if the sender pays. */
import type { Player } from '@tamis/shared/api/players';
import { MATCH_DURATIONS, MAX_VENUE_NOTE_LENGTH } from '@tamis/shared/constants/limits';
import { generalProblems } from '@tamis/shared/problems/general';
import { wordProblem } from '@tamis/shared/problems/problem';
import { sportName } from '@tamis/shared/utils/sports';
import { characterCount, tidyText } from '@tamis/shared/utils/text';
import { formatDayAndTime } from '@tamis/shared/utils/time';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReader } from '../../hooks/useReader';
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
import { QuoteCard } from './QuoteCard';
import { SharedTimes } from './SharedTimes';
import { StartPicker } from './StartPicker';
import { Terms } from './Terms';
import { useChallengeForm, type Choices } from './useChallengeForm';

const BOOKERS = [undefined, 'me', 'partner'] as const;

interface Props {
  player: Player;
  firstQuote: Player['quotes'][number];
  proposed: Pick<Choices, 'startAt' | 'durationMin'>;
  reloadQuote: () => unknown;
}

export function Composer({ player, firstQuote, proposed, reloadQuote }: Props): ReactNode {
  const { t } = useTranslation('composer');
  const reader = useReader();
  const form = useChallengeForm(
    player.id,
    { ...proposed, sport: firstQuote.sport, venueNote: '', courtBooker: undefined },
    reloadQuote,
  );
  const { choices, choose } = form;
  const chooseStart = useCallback((startAt: string) => choose({ startAt }), [choose]);
  const quote = player.quotes.find(({ sport }) => sport === choices.sport) ?? firstQuote;
  const noteTooLong = characterCount(tidyText(choices.venueNote)) > MAX_VENUE_NOTE_LENGTH;
  const send = (): void => form.send(quote);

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
        disabled={!choices.startAt || noteTooLong}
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
      <Terms quote={quote} startAt={choices.startAt} />

      <SectionHeading icon="calendar" title={t('when')} />
      <SharedTimes playerId={player.id} choices={choices} choose={choose} />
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
          error={
            noteTooLong
              ? wordProblem(generalProblems.text_too_long, reader.locale, {
                  max: MAX_VENUE_NOTE_LENGTH,
                })
              : null
          }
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
