/** The usual times to play, each added to the week or taken out with one tap. */
import type { Slot } from '@tamis/shared/utils/week';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { space, themedStyles } from '../../constants/theme';
import { formatHours } from '../../utils/slotFormat';
import { covers, toSlots, withoutSlots, withSlots } from '../../utils/weekEditing';
import { Card, Icon, Row, Text } from '../ui';

const WEEKDAYS = [1, 2, 3, 4, 5];
const WEEKEND = [6, 0];

const PRESETS = [
  { name: 'evenings', icon: 'moon', weekdays: WEEKDAYS, startMinute: 18 * 60, endMinute: 21 * 60 },
  {
    name: 'lunch',
    icon: 'pizza',
    weekdays: WEEKDAYS,
    startMinute: 12 * 60,
    endMinute: 14 * 60,
  },
  { name: 'mornings', icon: 'cafe', weekdays: WEEKEND, startMinute: 9 * 60, endMinute: 12 * 60 },
  {
    name: 'afternoons',
    icon: 'sunny',
    weekdays: WEEKEND,
    startMinute: 14 * 60,
    endMinute: 18 * 60,
  },
] as const;

export function WeekPresets({
  week,
  onChange,
}: {
  week: Slot[];
  onChange: (week: Slot[]) => void;
}): ReactNode {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  return (
    <Row wrap align="stretch">
      {PRESETS.map(({ name, icon, ...hours }) => {
        const slots = toSlots(hours);
        const on = covers(week, slots);
        return (
          <Card
            key={name}
            role="checkbox"
            aria-checked={on}
            onPress={() => onChange((on ? withoutSlots : withSlots)(week, slots))}
            style={[styles.preset, on && styles.on]}
          >
            <Text variant="label" color={on ? 'onBrand' : 'text'}>
              {t(`week.presets.${name}`)}
            </Text>
            <Row justify="space-between" gap="xs" wrap>
              <Text variant="caption" color={on ? 'onBrand' : 'muted'}>
                {formatHours({ weekday: 0, ...hours })}
              </Text>
              <Icon
                name={on ? 'checkmark-circle' : icon}
                size={18}
                color={on ? 'onBrand' : 'brand'}
              />
            </Row>
          </Card>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  preset: {
    flexBasis: '40%',
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.xs,
    padding: space.ms,
  },
  on: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
