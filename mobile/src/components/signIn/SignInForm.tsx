/** Every way to sign in that the server offers. Email is always one, so it waits for no answer. */
import { PROVIDERS, type CodeChannel } from '@tamis/shared/constants/signIn';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useApiQuery } from '../../api/hooks';
import { radius, space, themedStyles, TOUCH } from '../../constants/theme';
import { useSignInWithProvider } from '../../hooks/useSignIn';
import { Button, ErrorNotice, Row, Text } from '../ui';
import { AddressForm } from './AddressForm';
import { ProviderButton } from './ProviderButton';

export function SignInForm(): ReactNode {
  const { t } = useTranslation('signIn');
  const styles = useStyles();
  const [channel, setChannel] = useState<CodeChannel>('email');
  const [typed, setTyped] = useState({ email: '', sms: '' });
  const offer = useApiQuery('GET /auth/methods', {});
  const outside = useSignInWithProvider();

  const methods = offer.data?.methods ?? [];
  const providers = PROVIDERS.filter((provider) => methods.includes(provider));
  const otherChannel = channel === 'email' ? 'sms' : 'email';

  return (
    <>
      <Text variant="heading" role="heading">
        {t('title')}
      </Text>
      <ErrorNotice error={outside.error} />
      <AddressForm
        key={channel}
        channel={channel}
        typed={typed[channel]}
        onType={(text) => setTyped({ ...typed, [channel]: text })}
      />
      {(offer.isPending || providers.length > 0) && (
        <Row gap="ms">
          <View style={styles.rule} />
          <Text variant="caption" color="muted">
            {t('or')}
          </Text>
          <View style={styles.rule} />
        </Row>
      )}
      {offer.isPending &&
        PROVIDERS.map((provider) => <View key={provider} style={styles.awaited} />)}
      {offer.error?.status !== 0 && (
        <ErrorNotice error={offer.error} onRetry={() => void offer.refetch()} />
      )}
      {providers.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          busy={outside.isPending && outside.variables === provider}
          disabled={outside.isPending}
          onPress={() => outside.mutate(provider)}
        />
      ))}
      {methods.includes(otherChannel) && (
        <Button
          small
          variant="link"
          label={t(`${otherChannel}.switchTo`)}
          onPress={() => setChannel(otherChannel)}
          style={styles.lastLink}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
  awaited: { height: TOUCH, borderRadius: radius.lg, backgroundColor: colors.field },
  lastLink: { marginTop: -space.xs, marginBottom: -space.ms },
}));
