/** One sport, which opens its ladder. */
import type { Sport } from '@tamis/shared/constants/sports';
import { sportName } from '@tamis/shared/utils/sports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { space, themedStyles } from '../../constants/theme';
import { useLevelGroups } from '../../hooks/profile/useLevelGroups';
import { useLocale } from '../../hooks/useLocale';
import { Button, Card, Column, Icon, Row, Sheet, Text } from '../ui';
import { LevelPicker } from './LevelPicker';
import { SportIcon } from './SportIcon';

interface Props {
  sport: Sport;
  value: number | undefined;
  onChange: (ladderIndex: number | undefined) => void;
}

export function SportRow({ sport, value, onChange }: Props): ReactNode {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const name = sportName(sport, useLocale());
  const [open, setOpen] = useState(false);
  // Fixed as the sheet opens, so that it keeps its shape while it fades out.
  const [removable, setRemovable] = useState(false);
  const level = useLevelGroups(sport)
    .flatMap(({ title, levels }) => levels.map((each) => ({ ...each, group: title })))
    .find(({ ladderIndex }) => ladderIndex === value);

  function openLadder(): void {
    setRemovable(level !== undefined);
    setOpen(true);
  }

  function choose(ladderIndex?: number): void {
    setOpen(false);
    onChange(ladderIndex);
  }

  return (
    <>
      <Card
        aria-label={level ? `${name}, ${level.name}` : name}
        onPress={openLadder}
        style={[styles.card, level && styles.played]}
      >
        <Row gap="ms">
          <SportIcon sport={sport} active={level !== undefined} />
          <Column gap="none" grow>
            <Text variant="name">{name}</Text>
            {level && (
              <Text variant="caption" color="muted">
                {level.group}
              </Text>
            )}
          </Column>
          {level && (
            <Text variant="heading" color="brand">
              {level.name}
            </Text>
          )}
          <Icon name={level ? 'chevron-forward' : 'add'} color={level ? 'muted' : 'brand'} />
        </Row>
      </Card>
      <Sheet
        visible={open}
        title={t('levels.sheet', { sport: name.toLowerCase() })}
        onClose={() => setOpen(false)}
        footer={
          removable && (
            <Button variant="dangerOutline" label={t('levels.remove')} onPress={choose} />
          )
        }
      >
        <Text color="second">{t('levels.howToChoose')}</Text>
        <LevelPicker sport={sport} value={value} onChange={choose} />
      </Sheet>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: space.ms },
  played: { borderColor: colors.brand },
}));
