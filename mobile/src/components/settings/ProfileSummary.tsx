/** Who is signed in, with a way to see the profile as others do. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../contexts/MeContext';
import { ProfileHeader } from '../players/ProfileHeader';
import { SubscriberBadge } from '../players/SubscriberBadge';
import { Button, Card, Pill, Row, Text } from '../ui';

export function ProfileSummary(): ReactNode {
  const { t } = useTranslation('settings');
  const me = useMe();
  return (
    <Card>
      <ProfileHeader player={me}>
        <Text variant="caption" color="muted" numberOfLines={1} ellipsizeMode="middle">
          {me.email ?? me.phone}
        </Text>
        {(me.subscriber || me.paused) && (
          <Row wrap gap="xs">
            {me.subscriber && <SubscriberBadge />}
            {me.paused && <Pill tone="warning" icon="pause" label={t('pause.on')} />}
          </Row>
        )}
      </ProfileHeader>
      <Button
        small
        variant="soft"
        icon="eye-outline"
        label={t('preview')}
        onPress={() => router.navigate(`/player/${me.id}`)}
      />
    </Card>
  );
}
