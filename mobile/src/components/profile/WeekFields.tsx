/** A player's usual week: presets, then each day with its slots. */
import { WEEKDAYS_FROM_MONDAY, type Slot } from '@tamis/shared/utils/week';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import type { Editor } from '../../hooks/profile/useEditor';
import type { WeekDraft } from '../../hooks/profile/useWeekEditor';
import { useWeekdayNames } from '../../hooks/useWeekdayNames';
import { formatHours } from '../../utils/slotFormat';
import { withoutSlots, withSlots } from '../../utils/weekEditing';
import { IconButton, Pill, Row, RowGroup, Text, Touchable } from '../ui';
import { SlotSheet } from './SlotSheet';
import { WeekPresets } from './WeekPresets';

const AFTER_WORK = { startMinute: 18 * 60, endMinute: 20 * 60 };

export function WeekFields({ editor }: { editor: Editor<WeekDraft> }): ReactNode {
  const { t } = useTranslation('profile');
  const days = useWeekdayNames();
  const week = editor.draft.slots;
  const [opened, setOpened] = useState<{ slot: Slot; isNew: boolean }>();

  function slotButton(slot: Slot): ReactNode {
    const hours = formatHours(slot);
    return (
      <Touchable
        key={hours}
        style={styles.slot}
        aria-label={`${days.long(slot.weekday)} ${hours}`}
        onPress={() => setOpened({ slot, isNew: false })}
      >
        <Pill tone="brand" label={hours} />
      </Touchable>
    );
  }

  return (
    <>
      <WeekPresets week={week} onChange={(slots) => editor.edit({ slots })} />
      <RowGroup>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <Row key={weekday} gap="xs" style={styles.day}>
            <Text variant="label" aria-hidden style={styles.name}>
              {days.short(weekday)}
            </Text>
            <Row wrap grow gap="none">
              {week.filter((slot) => slot.weekday === weekday).map(slotButton)}
            </Row>
            <IconButton
              icon="add"
              label={t('week.addOn', { day: days.long(weekday) })}
              onPress={() => setOpened({ slot: { weekday, ...AFTER_WORK }, isNew: true })}
            />
          </Row>
        ))}
      </RowGroup>
      {opened && (
        <SlotSheet
          {...opened}
          onClose={() => setOpened(undefined)}
          onDone={(slots) => {
            editor.edit({
              slots: withSlots(opened.isNew ? week : withoutSlots(week, [opened.slot]), slots),
            });
            setOpened(undefined);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  day: { paddingLeft: space.md },
  name: { minWidth: 40 },
  slot: { marginRight: space.sm },
});
