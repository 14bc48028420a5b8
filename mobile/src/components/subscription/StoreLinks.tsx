/** Restore, terms and privacy, which the stores ask for beside any subscription. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/RuntimeContext';
import { isRunning, useRedemption } from '../../hooks/useBilling';
import { useLegalPages } from '../../hooks/useLegalPages';
import { Button, Column, ErrorNotice, Notice, Row } from '../ui';

export function StoreLinks(): ReactNode {
  const { t } = useTranslation('subscription');
  const { billing } = useServices();
  const { openLegalPage } = useLegalPages();
  const restore = useRedemption();

  return (
    <Column gap="xs">
      <ErrorNotice error={restore.error} />
      {restore.isSuccess && (
        <Notice text={t(isRunning(restore.data) ? 'restored' : 'nothingToRestore')} />
      )}
      <Row wrap gap="none" justify="center">
        {billing && (
          <Button
            small
            writes
            variant="link"
            label={t('restore')}
            busy={restore.isPending}
            onPress={() => restore.mutate((store) => store.restore())}
          />
        )}
        <Row gap="none">
          <Button small variant="link" label={t('terms')} onPress={() => openLegalPage('terms')} />
          <Button
            small
            variant="link"
            label={t('privacy')}
            onPress={() => openLegalPage('privacy')}
          />
        </Row>
      </Row>
    </Column>
  );
}
