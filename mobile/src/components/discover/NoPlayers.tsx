/** Tells an empty area, which must be no dead end, from a view that merely shows nobody. */
import type { Sport } from '@tamis/shared/constants/sports';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePagedQuery } from '../../api/hooks';
import { Button, EmptyState, Row, Unloaded } from '../ui';
import { MorePlayers } from './MorePlayers';

interface Props {
  sport: Sport;
  /** Shown when the area does have players. */
  children: ReactNode;
}

export function NoPlayers({ sport, children }: Props): ReactNode {
  const { t } = useTranslation('discover');
  const everyone = usePagedQuery('GET /discover', { query: { sport } });
  if (!everyone.data) return <Unloaded query={everyone} />;
  if (everyone.data.length > 0) return children;

  return (
    <>
      <EmptyState compact icon="people-outline" title={t('empty.title')}>
        <Row wrap style={styles.actions}>
          <Button
            small
            variant="soft"
            icon="location-outline"
            label={t('empty.editArea')}
            onPress={() => router.navigate('/settings/area')}
            style={styles.action}
          />
          <Button
            small
            variant="soft"
            icon="calendar-outline"
            label={t('empty.addSlots')}
            onPress={() => router.navigate('/settings/availability')}
            style={styles.action}
          />
        </Row>
      </EmptyState>
      <MorePlayers sport={sport} isAreaEmpty />
    </>
  );
}

const styles = StyleSheet.create({ actions: { rowGap: 0 }, action: { flexGrow: 1 } });
