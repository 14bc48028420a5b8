/** Asks once more, deletes the account, and wipes the device. */
import type { DeletionOutlook } from '@tamis/shared/api/account';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/hooks';
import { useRuntime } from '../../contexts/RuntimeContext';
import { Button, Dialog } from '../ui';
import { DeletionWarnings } from './DeletionWarnings';

export function DeleteAccountButton({ outlook }: { outlook: DeletionOutlook }): ReactNode {
  const { t } = useTranslation('account');
  const { session } = useRuntime();
  const [asking, setAsking] = useState(false);
  const deletion = useApiMutation('DELETE /me', { onSuccess: session.end, changes: ['me'] });

  function dismiss(): void {
    if (deletion.isPending) return;
    setAsking(false);
    deletion.reset();
  }

  return (
    <>
      <Button
        writes
        variant="dangerOutline"
        label={t('deletion.start')}
        disabled={outlook.blocked}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        onClose={dismiss}
        title={t('deletion.confirmTitle')}
        body={t('deletion.confirmHelp')}
        dismissLabel={t('deletion.keep')}
        error={deletion.error}
        confirm={{
          writes: true,
          variant: 'danger',
          label: t('deletion.confirm'),
          busy: deletion.isPending,
          onPress: () => deletion.mutate({}),
        }}
      >
        <DeletionWarnings outlook={outlook} />
      </Dialog>
    </>
  );
}
