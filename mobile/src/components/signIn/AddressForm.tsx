/** Takes an email address or a mobile number, and has a code sent to it. */
import type { CodeChannel } from '@tamis/shared/constants/signIn';
import { wordProblem } from '@tamis/shared/problems/problem';
import { signInProblems } from '@tamis/shared/problems/signIn';
import { isEmail, isPhoneLike, tidyDigits, tidyEmail } from '@tamis/shared/utils/signIn';
import { tidyLine } from '@tamis/shared/utils/text';
import { router } from 'expo-router';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecipientContext } from '../../contexts/RecipientContext';
import { useLocale } from '../../hooks/useLocale';
import { useSendCode } from '../../hooks/useSignIn';
import { Button, ErrorNotice, Field } from '../ui';

const CHANNELS = {
  email: {
    tidy: tidyEmail,
    isValid: isEmail,
    problem: signInProblems.invalid_email,
    keypad: { inputMode: 'email', autoComplete: 'email' },
  },
  sms: {
    // The number keeps the player's own grouping, since the next screen shows it.
    tidy: tidyLine,
    isValid: (phone: string) => isPhoneLike(tidyDigits(phone)),
    problem: signInProblems.invalid_phone,
    keypad: { inputMode: 'tel', autoComplete: 'tel' },
  },
} as const;

interface Props {
  channel: CodeChannel;
  typed: string;
  onType: (typed: string) => void;
}

export function AddressForm({ channel, typed, onType }: Props): ReactNode {
  const { t } = useTranslation('signIn');
  const locale = useLocale();
  const [, setRecipient] = use(RecipientContext);
  const [malformed, setMalformed] = useState(false);
  const sending = useSendCode();
  const { tidy, isValid, problem, keypad } = CHANNELS[channel];
  const refusal = sending.error?.status === 400 ? sending.error.message : undefined;

  function type(text: string): void {
    onType(text);
    setMalformed(false);
    if (sending.isError) sending.reset();
  }

  function submit(): void {
    const recipient = { channel, address: tidy(typed) };
    if (!isValid(recipient.address)) return setMalformed(true);
    if (sending.isPending) return;
    sending.mutate(recipient, {
      onSuccess() {
        setRecipient(recipient);
        router.navigate('/auth/code');
      },
    });
  }

  return (
    <>
      {!refusal && <ErrorNotice error={sending.error} onRetry={submit} />}
      <Field
        {...keypad}
        label={t(`${channel}.label`)}
        placeholder={t(`${channel}.placeholder`)}
        error={malformed ? wordProblem(problem, locale) : refusal}
        value={typed}
        onChangeText={type}
        onSubmitEditing={submit}
        submitBehavior="submit"
        enterKeyHint="send"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button writes label={t('sendCode')} busy={sending.isPending} onPress={submit} />
    </>
  );
}
