/** A small tinted fact or status. */
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, tones, useColors, type Tone } from '../../constants/theme';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: Props): ReactNode {
  const { ink, fill } = tones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: useColors()[fill] }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Text variant="tag" color={ink} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
});
