/** Asks, after a completed match, whether the partner's level was as stated. */
import type { LevelAnswer, Match } from '@tamis/shared/api/matches';
import { levelName } from '@tamis/shared/utils/sports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { useMatchCommand } from '../../hooks/useMatchCommand';
import { Button, Column, ErrorNotice, Text } from '../ui';
import { ActionRow, inRow } from './ActionRow';

const ANSWERS = ['weaker', 'as_stated', 'stronger'] as const;

export function LevelQuestion({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation('matches');
  const level = levelName(match.partnerLevel.label, useLocale());
  const [chosen, setChosen] = useState<LevelAnswer>();
  const rate = useMatchCommand('POST /matches/:id/level-answer', match);

  return (
    <Column gap="xs">
      <Text variant="label">{t('level.question', { level })}</Text>
      <ErrorNotice {...rate.failure} />
      <ActionRow small>
        {ANSWERS.map((answer) => (
          <Button
            key={answer}
            {...inRow(true)}
            writes
            variant="soft"
            label={t(`level.${answer}`)}
            disabled={rate.busy}
            busy={rate.busy && chosen === answer}
            onPress={() => {
              setChosen(answer);
              rate.send({ answer });
            }}
          />
        ))}
      </ActionRow>
    </Column>
  );
}
