/** A player's week as a small grid, with the time that the reader shares lit. */
import {
  DAY_MINUTES,
  sharedWindows,
  WEEKDAYS_FROM_MONDAY,
  type Slot,
} from '@tamis/shared/utils/week';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { space, themedStyles } from '../../constants/theme';
import { useMe } from '../../contexts/MeContext';
import { useWeekdayNames } from '../../hooks/useWeekdayNames';
import { formatHours } from '../../utils/slotFormat';
import { Card, Column, Row, Text } from '../ui';
import { Legend } from './Legend';

const DAWN = 6 * 60;
const CELL_MINUTES = 3 * 60;
const UNSHARED_OPACITY = 0.35;
const MARK_HOURS = [0, 6, 12, 18, 24];

/** The columns on either side of the grid, which widen with the reader's text. */
function useColumns(): { day: number; hours: number } {
  const fontScale = Math.min(useWindowDimensions().fontScale, 2);
  return { day: 30 * fontScale, hours: 82 * fontScale };
}

/** `from` is the minute at which the grid starts. */
function DayLine(props: { weekday: number; slots: Slot[]; from: number }): ReactNode {
  const { weekday, slots, from } = props;
  const { t } = useTranslation('players');
  const styles = useStyles();
  const names = useWeekdayNames();
  const columns = useColumns();
  const shared = sharedWindows(useMe().slots, slots);
  const hours = slots.map(formatHours);
  const place = ({ startMinute, endMinute }: Slot): ViewStyle => ({
    left: `${(100 * (startMinute - from)) / (DAY_MINUTES - from)}%`,
    width: `${(100 * (endMinute - startMinute)) / (DAY_MINUTES - from)}%`,
  });
  const spoken = t(shared.length > 0 ? 'week.sharedDay' : 'week.day', {
    day: names.long(weekday),
    times: hours.join(', ') || t('week.busy'),
    shared: shared.map(formatHours).join(', '),
  });

  return (
    <Row accessible role="img" aria-label={spoken}>
      <Text
        variant="tag"
        color={shared.length > 0 ? 'brand' : 'muted'}
        style={{ width: columns.day }}
      >
        {names.short(weekday)}
      </Text>
      <View style={styles.track}>
        {Array.from({ length: (DAY_MINUTES - from) / CELL_MINUTES }, (_, cell) => (
          <View key={cell} style={styles.cell} />
        ))}
        {slots.map((slot) => (
          <View key={slot.startMinute} style={[styles.span, styles.unshared, place(slot)]} />
        ))}
        {shared.map((slot) => (
          <View key={slot.startMinute} style={[styles.span, place(slot)]} />
        ))}
      </View>
      <Text variant="caption" color="second" style={[styles.hours, { width: columns.hours }]}>
        {hours.join('\n')}
      </Text>
    </Row>
  );
}

export function PlayerWeek({ slots }: { slots: Slot[] }): ReactNode {
  const { t } = useTranslation('players');
  const columns = useColumns();
  const from = slots.some(({ startMinute }) => startMinute < DAWN) ? 0 : DAWN;
  if (slots.length === 0)
    return (
      <Card>
        <Text color="muted">{t('week.none')}</Text>
      </Card>
    );

  return (
    <Card>
      <Column>
        <Row
          aria-hidden
          justify="space-between"
          style={{ marginLeft: columns.day + space.xs, marginRight: columns.hours }}
        >
          {MARK_HOURS.filter((hour) => hour * 60 >= from).map((hour) => (
            <Text key={hour} variant="micro" color="muted" allowFontScaling={false}>
              {hour}h
            </Text>
          ))}
        </Row>
        {WEEKDAYS_FROM_MONDAY.map((day) => (
          <DayLine
            key={day}
            weekday={day}
            from={from}
            slots={slots.filter(({ weekday }) => weekday === day)}
          />
        ))}
      </Column>
      <Legend
        entries={[
          { label: t('week.shared'), color: 'brand' },
          { label: t('week.theirs'), color: 'brand', opacity: UNSHARED_OPACITY },
        ]}
      />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flex: 1, flexDirection: 'row', gap: 2, height: 18 },
  cell: { flex: 1, borderRadius: 4, backgroundColor: colors.page },
  span: { position: 'absolute', top: 0, bottom: 0, borderRadius: 4, backgroundColor: colors.brand },
  unshared: { opacity: UNSHARED_OPACITY },
  hours: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
