/** The saved card, and its removal. */
import type { SavedCard } from '@tamis/shared/api/money';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useApiMutation } from '../../api/hooks';
import { space } from '../../constants/theme';
import {
  Button,
  Dialog,
  EmptyState,
  Hero,
  Icon,
  InfoRow,
  Notice,
  Row,
  RowGroup,
  Text,
} from '../ui';
import { cardName } from './cardName';

export function SavedCardPanel({ card, heldMatches }: SavedCard): ReactNode {
  const { t } = useTranslation('payment');
  const [asking, setAsking] = useState(false);
  const remove = useApiMutation('DELETE /me/card', {
    changes: ['me'],
    onSuccess: () => setAsking(false),
  });
  if (!card)
    return <EmptyState icon="card-outline" title={t('saved.none')} help={t('saved.noneHelp')} />;

  function openRemoveDialog(): void {
    remove.reset();
    setAsking(true);
  }

  return (
    <>
      <Hero eyebrow={t('card')}>
        <Row justify="space-between" wrap style={styles.face}>
          <Text variant="headline" color="white">
            {cardName(card)}
          </Text>
          <Icon name="card" size={32} color="mint" />
        </Row>
      </Hero>
      <RowGroup>
        <InfoRow icon="shield-checkmark" title={t('saved.keeper')} help={t('saved.keeperHelp')} />
        <InfoRow icon="swap-horizontal" title={t('saved.change')} help={t('saved.changeHelp')} />
      </RowGroup>
      <Button writes variant="dangerOutline" label={t('saved.remove')} onPress={openRemoveDialog} />
      <Dialog
        visible={asking}
        title={t('saved.removeTitle')}
        body={t('saved.removeBody')}
        error={remove.error}
        onClose={() => setAsking(false)}
        confirm={{
          label: t('saved.confirm'),
          variant: 'danger',
          writes: true,
          busy: remove.isPending,
          onPress: () => remove.mutate({}),
        }}
      >
        {heldMatches > 0 && (
          <Notice tone="warning" text={t('saved.inUse', { count: heldMatches })} />
        )}
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({ face: { marginTop: 2 * space.xxl } });
