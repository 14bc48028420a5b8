/** The chosen home and, for the device's position, the other names that it may go by. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ChosenHome } from '../../hooks/profile/useAreaEditor';
import { Button, Card, Chip, ChipStrip, Column, Row, Text } from '../ui';

interface Props {
  home: ChosenHome;
  onChange: (home: ChosenHome | null) => void;
}

export function HomeCard({ home, onChange }: Props): ReactNode {
  const { t } = useTranslation('profile');
  const { districtLabel, region, nearby = [] } = home;
  return (
    <Card>
      <Row wrap justify="space-between">
        <Column gap="none" aria-live="polite" style={styles.name}>
          <Text variant="heading">{districtLabel}</Text>
          {region !== undefined && (
            <Text variant="caption" color="muted">
              {region}
            </Text>
          )}
        </Column>
        <Button small variant="soft" label={t('area.change')} onPress={() => onChange(null)} />
      </Row>
      {nearby.length > 1 && (
        <Column gap="none">
          <Text variant="caption" color="muted">
            {t('area.nearby')}
          </Text>
          <ChipStrip>
            {nearby.map((place, rank) => (
              <Chip
                key={rank}
                label={place.districtLabel}
                selected={place.districtLabel === districtLabel}
                onPress={() => onChange({ ...place, nearby })}
              />
            ))}
          </ChipStrip>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: '100%' } });
