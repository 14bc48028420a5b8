/** A sport's whole ladder, weakest first, in groups that are each explained. */
import type { Sport } from '@tamis/shared/constants/sports';
import type { ReactNode } from 'react';
import { useLevelGroups } from '../../hooks/profile/useLevelGroups';
import { ChoiceGrid, Column, Text } from '../ui';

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
          <ChoiceGrid
            label={title}
            columns={6}
            keys={levels.map(({ ladderIndex, name }) => ({
              value: ladderIndex,
              label: name,
              selected: ladderIndex === value,
            }))}
            onPress={onChange}
          />
        </Column>
      ))}
    </Column>
  );
}
