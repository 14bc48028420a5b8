/** The chips that narrow the list and the map: level, distance, day, and who pays. */
import { levelAt, levelName, type Level } from '@tamis/shared/utils/sports';
import { WEEKDAYS_FROM_MONDAY } from '@tamis/shared/utils/week';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space, themedStyles } from '../../constants/theme';
import { useMe } from '../../contexts/MeContext';
import { useLocale } from '../../hooks/useLocale';
import { useWeekdayNames } from '../../hooks/useWeekdayNames';
import { Button, Chip, ChipStrip, ChoiceRow, RowGroup, Sheet } from '../ui';
import type { Filters } from './filters';
import { LevelFilter } from './LevelFilter';

const SHEETS = ['level', 'distance', 'day'] as const;
const STAKES = ['challenger', 'slicer', 'equal'] as const;
const DISTANCES_KM = [1, 2, 5, 10, 20, 30];

interface Props {
  mine: Level;
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function FilterBar({ mine, filters, onChange }: Props): ReactNode {
  const { t } = useTranslation('discover');
  const styles = useStyles();
  const locale = useLocale();
  const dayNames = useWeekdayNames();
  const { radiusKm } = useMe();
  const [open, setOpen] = useState<(typeof SHEETS)[number]>();
  const { minLevel, maxLevel, maxKm, weekday, myRole } = filters;

  const close = (): void => setOpen(undefined);
  function pick(change: Filters): void {
    onChange({ ...filters, ...change });
    close();
  }
  function editRadius(): void {
    close();
    router.navigate('/settings/area');
  }

  const [from, to] = [minLevel, maxLevel].map((index) =>
    index === undefined ? undefined : levelName(levelAt(mine.sport, index).label, locale),
  );
  const values = {
    level: from === to ? from : t('filters.levelRange', { from, to }),
    distance: maxKm === undefined ? undefined : t('filters.within', { km: maxKm }),
    day: weekday === undefined ? undefined : dayNames.long(weekday),
  };

  return (
    <>
      <ChipStrip>
        {SHEETS.map((sheet) => {
          const [name, value] = [t(`filters.${sheet}`), values[sheet]];
          return (
            <Chip
              key={sheet}
              role="button"
              hasMenu
              label={value ?? name}
              spokenLabel={value && t('filters.set', { name, value })}
              selected={value !== undefined}
              onPress={() => setOpen(sheet)}
            />
          );
        })}
        <View style={styles.divider} />
        {STAKES.map((stake) => (
          <Chip
            key={stake}
            role="checkbox"
            label={t(`filters.stakes.${stake}`)}
            selected={stake === myRole}
            onPress={() => pick({ myRole: stake === myRole ? undefined : stake })}
          />
        ))}
      </ChipStrip>

      <LevelFilter
        visible={open === 'level'}
        mine={mine}
        range={filters}
        onChange={(range) => onChange({ ...filters, ...range })}
        onClose={close}
      />
      <Sheet visible={open === 'distance'} title={t('filters.distance')} onClose={close}>
        <RowGroup>
          {[...DISTANCES_KM.filter((km) => km < radiusKm), undefined].map((km) => (
            <ChoiceRow
              key={km ?? 'any'}
              title={t(km ? 'filters.within' : 'filters.wholeRadius', { km: km ?? radiusKm })}
              selected={km === maxKm}
              onPress={() => pick({ maxKm: km })}
            />
          ))}
        </RowGroup>
        <Button variant="link" label={t('filters.editRadius')} onPress={editRadius} />
      </Sheet>
      <Sheet visible={open === 'day'} title={t('filters.day')} onClose={close}>
        <RowGroup>
          {[undefined, ...WEEKDAYS_FROM_MONDAY].map((day) => (
            <ChoiceRow
              key={day ?? 'any'}
              title={day === undefined ? t('filters.anyDay') : dayNames.long(day)}
              selected={day === weekday}
              onPress={() => pick({ weekday: day })}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  divider: { width: 1, marginVertical: space.ms, backgroundColor: colors.line },
}));
