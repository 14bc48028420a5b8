/** Takes the code, and signs in as soon as it is complete. */
import { SECOND } from '@tamis/shared/constants/durations';
import { isCode } from '@tamis/shared/utils/signIn';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { space } from '../../constants/theme';
import type { Recipient } from '../../contexts/RecipientContext';
import { useNow } from '../../hooks/useNow';
import { useSendCode, useSignInWithCode } from '../../hooks/useSignIn';
import { goBack } from '../../utils/navigation';
import { Button, Column, ErrorNotice, Row, Text } from '../ui';
import { CodeBoxes } from './CodeBoxes';

/** A new code voids the last, so that one is given time to arrive. */
const RESEND_PAUSE = 30 * SECOND;

export function CodeForm({ recipient }: { recipient: Recipient }): ReactNode {
  const { t } = useTranslation('signIn');
  const now = useNow(SECOND);
  const input = useRef<TextInput>(null);
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(now);
  const signingIn = useSignInWithCode(recipient);
  const resending = useSendCode();

  const { channel, address } = recipient;
  const seconds = Math.round((sentAt + RESEND_PAUSE - now) / SECOND);
  const refusal = signingIn.error?.refused ? signingIn.error.message : undefined;
  const help = resending.isSuccess ? t('code.resent') : t(`${channel}.notThere`);

  function enter(entered: string): void {
    if (signingIn.isPending) return;
    setCode(entered);
    if (isCode(entered)) signingIn.mutate(entered);
    else signingIn.reset();
  }

  function resend(): void {
    resending.mutate(recipient, {
      onSuccess() {
        setSentAt(now);
        enter('');
        input.current?.focus();
      },
    });
  }

  return (
    <>
      <Column gap="xs">
        <Text variant="title" role="heading" center>
          {t(`${channel}.sentTitle`)}
        </Text>
        <Text color="muted" center>
          {t('code.sentTo')}
          {'\n'}
          <Text variant="label">{address}</Text>
        </Text>
      </Column>
      <CodeBoxes
        ref={input}
        label={t('code.label')}
        code={code}
        invalid={Boolean(refusal)}
        onChange={enter}
      />
      <Text
        variant="caption"
        color={refusal ? 'danger' : 'muted'}
        role={refusal ? 'alert' : undefined}
        aria-live="polite"
        center
      >
        {refusal ?? help}
      </Text>
      {!refusal && <ErrorNotice error={signingIn.error} onRetry={() => enter(code)} />}
      <ErrorNotice error={resending.error} onRetry={resend} />
      <Button
        writes
        label={t('code.submit')}
        busy={signingIn.isPending}
        disabled={!isCode(code) || Boolean(refusal)}
        onPress={() => enter(code)}
      />
      <Row gap="none" justify="space-around" wrap style={styles.lastLinks}>
        <Button small variant="link" label={t(`${channel}.change`)} onPress={goBack} />
        <Button
          small
          writes
          variant="link"
          label={seconds > 0 ? t('code.resendIn', { seconds }) : t('code.resend')}
          busy={resending.isPending}
          disabled={seconds > 0}
          onPress={resend}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  lastLinks: { marginTop: -space.xs, marginBottom: -space.ms, marginHorizontal: -space.ms },
});
