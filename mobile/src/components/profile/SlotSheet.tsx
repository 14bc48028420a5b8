/** Sets a slot's hours to the minute, on one day or on several. */
import { formatMinute, WEEKDAYS_FROM_MONDAY, type Slot } from '@tamis/shared/utils/week';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useWeekdayNames } from '../../hooks/useWeekdayNames';
import { readHours, toSlots } from '../../utils/weekEditing';
import { Button, ChoiceGrid, Notice, Row, Sheet, Text } from '../ui';
import { TimeField } from './TimeField';

/** The narrowest screen on which seven keys are each large enough for a thumb. */
const ONE_ROW_OF_DAYS = 368;

interface Props {
  slot: Slot;
  isNew: boolean;
  /** Gives what takes the slot's place: nothing, if it is removed. */
  onDone: (slots: Slot[]) => void;
  onClose: () => void;
}

export function SlotSheet({ slot, isNew, onDone, onClose }: Props): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const days = useWeekdayNames();
  const { width } = useWindowDimensions();
  const [weekdays, setWeekdays] = useState([slot.weekday]);
  const [from, setFrom] = useState(formatMinute(slot.startMinute));
  const [to, setTo] = useState(formatMinute(slot.endMinute));
  const [tried, setTried] = useState(false);
  const { hours, fault } = readHours(weekdays, from, to);
  const overnight = hours && toSlots(hours).length > weekdays.length;

  function toggle(day: number): void {
    setWeekdays(
      weekdays.includes(day) ? weekdays.filter((other) => other !== day) : [...weekdays, day],
    );
  }

  return (
    <Sheet
      visible
      title={t(isNew ? 'week.newSlot' : 'week.editSlot')}
      onClose={onClose}
      footer={
        <>
          {tried && fault && <Notice tone="danger" text={t(`week.faults.${fault}`)} />}
          <Row>
            {!isNew && (
              <Button variant="dangerOutline" label={t('week.remove')} onPress={() => onDone([])} />
            )}
            <Button
              label={t(isNew ? 'week.add' : 'common:done')}
              onPress={() => (hours ? onDone(toSlots(hours)) : setTried(true))}
              style={{ flex: 1 }}
            />
          </Row>
        </>
      }
    >
      <TimeField label={t('week.from')} value={from} onChange={setFrom} />
      <TimeField label={t('week.to')} value={to} onChange={setTo} />
      <Text variant="caption" color={overnight ? 'warning' : 'muted'} aria-live="polite">
        {t(overnight ? 'week.overnight' : 'week.anyMinute')}
      </Text>
      <ChoiceGrid
        multiple
        label={t('week.days')}
        columns={width < ONE_ROW_OF_DAYS ? 4 : 7}
        keys={WEEKDAYS_FROM_MONDAY.map((day) => ({
          value: day,
          label: days.short(day),
          spokenLabel: days.long(day),
          selected: weekdays.includes(day),
        }))}
        onPress={toggle}
      />
    </Sheet>
  );
}
