/** Pulsing cards that hold the place of what is loading. */
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { radius, space, themedStyles } from '../../constants/theme';
import { Card } from './Card';
import { Column, Row } from './Flex';

export function Skeleton({ cards = 3 }: { cards?: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(0.45));

  useEffect(() => {
    const fadeTo = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.85), fadeTo(0.45)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Column accessible role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: cards }, (_, index) => (
        <Card key={index}>
          <Animated.View style={{ opacity, gap: space.ms }}>
            <Row gap="ms">
              <View style={[styles.bar, styles.disc]} />
              <Column grow>
                <View style={[styles.bar, { width: '55%' }]} />
                <View style={[styles.bar, { width: '35%' }]} />
              </Column>
            </Row>
            <View style={[styles.bar, { width: '80%' }]} />
          </Animated.View>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { height: 14, borderRadius: radius.sm, backgroundColor: colors.line },
  disc: { width: 44, height: 44, borderRadius: radius.pill },
}));
