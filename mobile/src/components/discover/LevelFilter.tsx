/** Picks a stretch of the ladder. */
import { LADDERS } from '@tamis/shared/constants/sports';
import { levelName, type Level } from '@tamis/shared/utils/sports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { Button, Chip, ChipWrap, ChoiceGrid, Row, Sheet, Text } from '../ui';
import { tapLevel, type LevelRange } from './filters';

const CLOSE_STEPS = 2;

interface Props {
  visible: boolean;
  mine: Level;
  range: LevelRange;
  onChange: (range: LevelRange) => void;
  onClose: () => void;
}

export function LevelFilter({ visible, mine, range, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation(['discover', 'common']);
  const locale = useLocale();
  const ladder = LADDERS[mine.sport];
  const [me, top] = [mine.ladderIndex, ladder.length - 1];
  const presets = [
    ['around', Math.max(me - CLOSE_STEPS, 0), Math.min(me + CLOSE_STEPS, top)],
    ['above', me + 1, top],
    ['below', 0, me - 1],
  ] as const;
  const { minLevel: from = Infinity, maxLevel: to = -Infinity } = range;

  function clear(): void {
    onChange({ minLevel: undefined, maxLevel: undefined });
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title={t('filters.level')}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button
            variant="soft"
            label={t('filters.anyLevel')}
            onPress={clear}
            style={styles.action}
          />
          <Button label={t('common:done')} onPress={onClose} style={styles.action} />
        </Row>
      }
    >
      <ChipWrap>
        {presets
          .filter(([, minLevel, maxLevel]) => minLevel <= maxLevel)
          .map(([name, minLevel, maxLevel]) => (
            <Chip
              key={name}
              label={t(`filters.${name}`)}
              selected={minLevel === from && maxLevel === to}
              onPress={() => onChange({ minLevel, maxLevel })}
            />
          ))}
      </ChipWrap>
      <Text color="muted">{t('filters.levelHelp', { level: levelName(mine.label, locale) })}</Text>
      <ChoiceGrid
        multiple
        label={t('filters.level')}
        columns={6}
        keys={ladder.map((label, index) => ({
          value: index,
          label: levelName(label, locale),
          selected: from <= index && index <= to,
        }))}
        onPress={(index) => onChange(tapLevel(range, index))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
