/** Discover's bar: the sport as a switcher pill, and the area being searched. */
import type { Sport } from '@tamis/shared/constants/sports';
import { levelName, sportName, type Level } from '@tamis/shared/utils/sports';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../constants/theme';
import { useMe } from '../../contexts/MeContext';
import { useLocale } from '../../hooks/useLocale';
import { Button, ChoiceRow, Icon, Row, RowGroup, Sheet, Text, Touchable } from '../ui';

interface Props {
  level: Level;
  onChoose: (sport: Sport) => void;
}

export function DiscoverHeader({ level, onChoose }: Props): ReactNode {
  const { t } = useTranslation('discover');
  const styles = useStyles();
  const locale = useLocale();
  const { levels, home, radiusKm } = useMe();
  const [choosing, setChoosing] = useState(false);
  const name = sportName(level.sport, locale);

  const closeThen = (act: () => void) => (): void => {
    setChoosing(false);
    act();
  };

  return (
    <Row grow gap="ms" justify="space-between">
      <View role="heading" style={styles.sport}>
        <Touchable
          aria-label={t('header.chooseSport', { sport: name })}
          onPress={() => setChoosing(true)}
        >
          <Row style={styles.pill}>
            <View style={styles.level}>
              <Text variant="tag" weight="bold" color="bar">
                {levelName(level.label, locale)}
              </Text>
            </View>
            <Text
              variant="label"
              weight="bold"
              color="onBar"
              numberOfLines={1}
              style={styles.shrink}
            >
              {name}
            </Text>
            <Icon name="chevron-down" size={16} color="onBar" />
          </Row>
        </Touchable>
      </View>
      <Touchable
        aria-label={t('header.area', { place: home?.districtLabel, km: radiusKm })}
        onPress={() => router.navigate('/settings/area')}
        style={styles.area}
      >
        <Row gap="xs">
          <Icon name="location" size={16} color="mint" />
          <Text variant="tag" color="onBar" numberOfLines={1} style={styles.shrink}>
            {home?.districtLabel}
          </Text>
        </Row>
      </Touchable>
      <Sheet visible={choosing} title={t('header.sport')} onClose={() => setChoosing(false)}>
        <RowGroup>
          {levels.map(({ sport, label }) => (
            <ChoiceRow
              key={sport}
              title={sportName(sport, locale)}
              help={t('header.myLevel', { level: levelName(label, locale) })}
              selected={sport === level.sport}
              onPress={closeThen(() => onChoose(sport))}
            />
          ))}
        </RowGroup>
        <Button
          variant="link"
          label={t('header.editSports')}
          onPress={closeThen(() => router.navigate('/settings/levels'))}
        />
      </Sheet>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  sport: { maxWidth: '75%' },
  pill: {
    minHeight: 36,
    paddingLeft: 6,
    paddingRight: space.ms,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.barLine,
    backgroundColor: colors.barFill,
  },
  level: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.mint,
  },
  area: { flexShrink: 1, marginRight: space.ms },
  shrink: { flexShrink: 1 },
}));
