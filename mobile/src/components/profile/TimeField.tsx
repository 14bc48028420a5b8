/** A time of day: stepped by half-hours, or typed to the minute. */
import { DAY_MINUTES, formatMinute } from '@tamis/shared/utils/week';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fonts, space } from '../../constants/theme';
import { parseClockTime } from '../../utils/weekEditing';
import { Field, IconButton, Row, Text } from '../ui';

const STEP = 30;

interface Props {
  label: string;
  value: string;
  onChange: (typed: string) => void;
}

export function TimeField({ label, value, onChange }: Props): ReactNode {
  const { t } = useTranslation('profile');
  const minute = parseClockTime(value);
  const steps = (minute ?? DAY_MINUTES / 2) / STEP;
  const show = (next: number): void => onChange(formatMinute(next < 0 ? next + DAY_MINUTES : next));

  return (
    <Row gap="xs">
      <Text variant="name" aria-hidden style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon="remove"
        label={t('week.earlier', { label })}
        onPress={() => show((Math.ceil(steps) - 1) * STEP)}
      />
      <Field
        label={label}
        hideLabel
        value={value}
        onChangeText={onChange}
        onBlur={() => minute !== undefined && show(minute)}
        inputMode="decimal"
        maxLength={10}
        selectTextOnFocus
        style={styles.time}
      />
      <IconButton
        icon="add"
        label={t('week.later', { label })}
        onPress={() => show((Math.floor(steps) + 1) * STEP)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  time: {
    width: 96,
    paddingHorizontal: space.xs,
    fontFamily: fonts.semibold,
    fontSize: 18,
    textAlign: 'center',
  },
});
