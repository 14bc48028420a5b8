/** The start picker's strips: a day, an hour, then a quarter. They offer only allowed starts. */
import { formatDay, formatTime } from '@tamis/shared/utils/time';
import { DateTime } from 'luxon';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { useReader } from '../../hooks/useReader';
import { useWeekdayNames } from '../../hooks/useWeekdayNames';
import { Column } from '../ui';
import { CellStrip } from './CellStrip';
import { startRange, startsByDay, startsByHour, startsByQuarter } from './startTimes';

interface Props {
  /** An ISO instant. */
  value: string | undefined;
  onChange: (startAt: string) => void;
}

// Time-zone arithmetic is slow on a phone, so typing elsewhere in a form must not redo it.
export default memo(function StartStrips({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation('composer');
  const reader = useReader();
  const weekdays = useWeekdayNames();
  const range = startRange(useNow(), reader.timeZone);
  const chosen = value ? DateTime.fromISO(value, { zone: reader.timeZone }) : undefined;
  const choose = (start: DateTime) => () => onChange(start.toJSDate().toISOString());

  return (
    <Column>
      <CellStrip
        label={t('day')}
        cells={startsByDay(range, chosen).map((start) => ({
          spokenLabel: formatDay(start.toMillis(), reader),
          above: weekdays.short(start.weekday % 7),
          text: String(start.day),
          below: start.toLocaleString({ month: 'short' }, { locale: reader.locale }),
          selected: start.ordinal === chosen?.ordinal,
          onPress: choose(start),
        }))}
      />
      {chosen && (
        <>
          <CellStrip
            label={t('hour')}
            cells={startsByHour(range, chosen).map((start) => ({
              text: `${start.hour}\u00a0h`,
              selected: start.hour === chosen.hour,
              onPress: choose(start),
            }))}
          />
          <CellStrip
            label={t('start')}
            cells={startsByQuarter(range, chosen).map((start) => ({
              text: formatTime(start.toMillis(), reader),
              selected: start.minute === chosen.minute,
              onPress: choose(start),
            }))}
          />
        </>
      )}
    </Column>
  );
});
