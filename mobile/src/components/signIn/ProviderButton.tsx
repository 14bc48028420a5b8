/** "Continue with Apple" or Google, in the colours that each one's brand rules prescribe. */
import Ionicons from '@expo/vector-icons/Ionicons';
import type { Provider } from '@tamis/shared/constants/signIn';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import googleLogo from '../../../assets/google.png';
import { radius, space, useColorMode } from '../../constants/theme';
import { useOffline } from '../../hooks/useOffline';
import { Row, Text, Touchable } from '../ui';

const LOGO_SIZE = 20;

const LOOKS = {
  apple: {
    light: { fill: '#000000', line: '#000000', ink: '#FFFFFF' },
    dark: { fill: '#FFFFFF', line: '#FFFFFF', ink: '#000000' },
  },
  google: {
    light: { fill: '#FFFFFF', line: '#747775', ink: '#1F1F1F' },
    dark: { fill: '#131314', line: '#8E918F', ink: '#E3E3E3' },
  },
};

interface Props {
  provider: Provider;
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ProviderButton({ provider, busy, disabled, onPress }: Props): ReactNode {
  const { t } = useTranslation('signIn');
  const offline = useOffline();
  const { fill, line, ink } = LOOKS[provider][useColorMode()];
  const logo =
    provider === 'apple' ? (
      <Ionicons name="logo-apple" size={LOGO_SIZE} color={ink} />
    ) : (
      <Image source={googleLogo} style={styles.logo} />
    );

  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || offline}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: fill, borderColor: line }]}
    >
      <Row justify="center">
        <View aria-hidden>{busy ? <ActivityIndicator color={ink} /> : logo}</View>
        <Text variant="name" center style={[styles.label, { color: ink }]}>
          {t(`continueWith.${provider}`)}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { padding: space.sm, borderRadius: radius.lg, borderWidth: 1 },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE },
  label: { flexShrink: 1 },
});
