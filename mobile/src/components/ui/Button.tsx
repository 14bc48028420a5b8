/** A labelled action. */
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, TOUCH, useColors, type ColorName } from '../../constants/theme';
import { useOffline } from '../../hooks/useOffline';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Variant = 'brand' | 'soft' | 'danger' | 'dangerOutline' | 'mint' | 'link';

const LOOKS: Record<Variant, { ink: ColorName; fill?: ColorName; line?: ColorName }> = {
  brand: { ink: 'onBrand', fill: 'brand' },
  soft: { ink: 'brand', fill: 'soft', line: 'line' },
  danger: { ink: 'onBrand', fill: 'danger' },
  dangerOutline: { ink: 'danger', line: 'danger' },
  mint: { ink: 'bar', fill: 'mint' },
  link: { ink: 'brand' },
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  small?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** It changes something on the server, so it is disabled offline. */
  writes?: boolean;
  /** What a screen reader says, where the label alone is not enough. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'brand',
  icon,
  small,
  busy,
  disabled,
  writes,
  spokenLabel,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const offline = useOffline();
  const { ink, fill, line } = LOOKS[variant];
  const paint = {
    backgroundColor: fill && colors[fill],
    borderColor: line ? colors[line] : 'transparent',
  };

  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy || (writes && offline)}
      onPress={() => onPress()}
      style={style}
    >
      <View style={[styles.face, small && styles.small, paint]}>
        <Row justify="center" style={busy && styles.hidden}>
          {icon && <Icon name={icon} size={small ? 16 : 20} color={ink} />}
          <Text variant={small ? 'label' : 'name'} color={ink} center style={styles.label}>
            {label}
          </Text>
        </Row>
        {busy && (
          <ActivityIndicator aria-hidden color={colors[ink]} style={StyleSheet.absoluteFill} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  small: {
    minHeight: 38,
    marginVertical: space.xs,
    paddingHorizontal: space.ms,
    borderRadius: radius.md,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
