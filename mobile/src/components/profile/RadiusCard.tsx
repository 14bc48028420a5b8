/** The search radius, on a slider, with a circle that grows with it. */
import Slider from '@react-native-community/slider';
import { RADIUS_KM } from '@tamis/shared/constants/limits';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { gradients, radius, themedStyles, TOUCH, useColors } from '../../constants/theme';
import { Card, Icon, IconButton, Row, Text } from '../ui';

const { min, max } = RADIUS_KM;
const RINGS_KM = [5, 15, 30, max];

/** On a square-root scale, so that the smallest radius still shows. */
function circle(km: number): ViewStyle {
  const size = 280 * Math.sqrt(km / max);
  return { width: size, height: size };
}

export function RadiusCard({
  value,
  onChange,
}: {
  value: number;
  onChange: (km: number) => void;
}): ReactNode {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const colors = useColors();
  const distance = t('area.km', { km: value });
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="label" style={styles.title}>
          {t('area.radius')}
        </Text>
        <Text variant="title" color="brand" aria-live="polite">
          {distance}
        </Text>
      </Row>
      <LinearGradient colors={gradients.hero} start={[0, 0]} end={[1, 1]} style={styles.plan}>
        {RINGS_KM.map((km) => (
          <View key={km} style={[styles.ring, styles.faint, circle(km)]} />
        ))}
        <View style={[styles.ring, styles.reach, circle(value)]} />
        <View style={[styles.ring, circle(value)]} />
        <Icon name="home" color="mint" />
      </LinearGradient>
      <Row gap="none">
        <IconButton
          icon="remove"
          label={t('area.narrower')}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Slider
          aria-label={t('area.radius')}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={distance}
          minimumValue={min}
          maximumValue={max}
          step={1}
          value={value}
          onValueChange={onChange}
          tapToSeek
          minimumTrackTintColor={colors.brand}
          maximumTrackTintColor={colors.line}
          thumbTintColor={colors.brand}
          style={styles.slider}
        />
        <IconButton
          icon="add"
          label={t('area.wider')}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </Row>
      <Text variant="caption" color="muted">
        {t('area.mutual')}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  title: { flexShrink: 1 },
  plan: {
    height: 150,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  ring: {
    position: 'absolute',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.mint,
  },
  faint: { opacity: 0.14 },
  reach: { backgroundColor: colors.mint, opacity: 0.18 },
  slider: { flex: 1, height: TOUCH },
}));
