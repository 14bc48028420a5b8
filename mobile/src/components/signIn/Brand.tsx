/** The mark, the name and the tagline. */
import { SPORTS } from '@tamis/shared/constants/sports';
import { sportName } from '@tamis/shared/utils/sports';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import mark from '../../../assets/mark-on-white.png';
import { radius, themedStyles } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { Column, Row, Text } from '../ui';

/** On a lower screen, a stacked logo would push the form's last buttons out of sight. */
const ROOMY_HEIGHT = 740;

function useRoomy(): boolean {
  return useWindowDimensions().height >= ROOMY_HEIGHT;
}

export function LogoPlate(): ReactNode {
  const styles = useStyles();
  const roomy = useRoomy();
  return (
    <View aria-hidden style={[styles.plate, !roomy && styles.smallPlate]}>
      <Image source={mark} style={styles.mark} />
    </View>
  );
}

export function Brand(): ReactNode {
  const { t } = useTranslation('signIn');
  const locale = useLocale();
  const roomy = useRoomy();
  const Lockup = roomy ? Column : Row;
  return (
    <Column gap="xs">
      <Lockup gap="ms" align="center" justify="center">
        <LogoPlate />
        <Text variant="display" color="white" role="heading">
          Tamis
        </Text>
      </Lockup>
      <Text variant="lead" weight="medium" color="white" center>
        {t('tagline')}
      </Text>
      {roomy && (
        <Text variant="caption" color="mint" center>
          {SPORTS.map((sport) => sportName(sport, locale)).join(' · ')}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  plate: {
    width: 88,
    height: 88,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xl,
    backgroundColor: colors.white,
    boxShadow: '0 10px 18px rgba(0, 0, 0, 0.2)',
  },
  smallPlate: { width: 44, height: 44, borderRadius: radius.md },
  mark: { width: '72%', height: '72%' },
}));
