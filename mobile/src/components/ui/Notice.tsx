/** A tinted message within a screen. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toApiError } from '../../api/errors';
import { radius, space, tones, useColors, type Tone } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

export function Notice({
  text,
  title,
  tone = 'brand',
  icon = tone === 'danger' ? 'alert-circle' : 'information-circle',
  action,
}: Props): ReactNode {
  const { ink, fill } = tones[tone];
  useAnnouncement(tone === 'danger' ? (title ?? text) : null);
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      align="flex-start"
      style={[styles.notice, { backgroundColor: useColors()[fill] }]}
    >
      <Icon name={icon} color={ink} />
      <Column gap="xs" grow>
        {title !== undefined && (
          <Text variant="label" color={ink}>
            {title}
          </Text>
        )}
        <Text color={title ? 'second' : ink}>{text}</Text>
        {action && <Button small style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

/** Shows why a call failed, and offers to retry unless the server refused it. */
export function ErrorNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const { message, refused } = toApiError(error);
  const action = onRetry && !refused ? { label: t('retry'), onPress: onRetry } : undefined;
  return (
    <Notice
      tone="danger"
      text={message}
      action={action && { ...action, variant: 'dangerOutline' }}
    />
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.ms, borderRadius: radius.md },
  action: { alignSelf: 'flex-start', maxWidth: '100%' },
});
