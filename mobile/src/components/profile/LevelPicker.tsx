/** A sport's whole ladder, weakest first, in groups that are each explained. */
import type { Sport } from '@tamis/shared/constants/sports';
import type { ReactNode } from 'react';
import { useLevelGroups } from '../../hooks/profile/useLevelGroups';
import { Column, Row, Text } from '../ui';
import { ChoiceKey } from './ChoiceKey';

interface Props {
  sport: Sport;
  value: number | undefined;
  onChange: (ladderIndex: number) => void;
}

export function LevelPicker({ sport, value, onChange }: Props): ReactNode {
  return (
    <Column gap="lg">
      {useLevelGroups(sport).map(({ title, help, levels }) => (
        <Column key={title}>
          <Column gap="none">
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="muted">
              {help}
            </Text>
          </Column>
          <Row wrap role="radiogroup" aria-label={title}>
            {levels.map(({ ladderIndex, name }) => (
              <ChoiceKey
                key={name}
                role="radio"
                label={name}
                selected={ladderIndex === value}
                onPress={() => onChange(ladderIndex)}
              />
            ))}
          </Row>
        </Column>
      ))}
    </Column>
  );
}
