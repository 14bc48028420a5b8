/** The partner in a chat's header, which opens their profile. */
import type { Chat } from '@tamis/shared/api/chat';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { Avatar, Column, Row, Text, Touchable } from '../ui';

export function PartnerTitle({ chat: { partner, open } }: { chat: Chat }): ReactNode {
  const { t } = useTranslation('chat');
  const title = (
    <Row gap="ms" grow>
      <Avatar player={partner} size={36} />
      <Column gap="none" grow>
        <Text variant="name" weight="bold" color="onBar" role="heading" numberOfLines={1}>
          {partner.displayName}
        </Text>
        {open && (
          <Text variant="caption" color="onBarIdle" numberOfLines={1}>
            {t('viewProfile')}
          </Text>
        )}
      </Column>
    </Row>
  );

  // Whoever cannot be written to has no profile to show.
  if (!open) return title;
  return (
    <Touchable onPress={() => router.navigate(`/player/${partner.id}`)} style={styles.fill}>
      {title}
    </Touchable>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, paddingVertical: space.xs } });
