/** What deleting an account would cost its owner: money not yet paid out, and billing that goes on. */
import type { DeletionOutlook } from '@tamis/shared/api/account';
import { formatAmount } from '@tamis/shared/utils/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../hooks/useLocale';
import { Notice, type ButtonProps } from '../ui';

interface Props {
  outlook: DeletionOutlook;
  payoutAction?: ButtonProps;
}

export function DeletionWarnings({ outlook, payoutAction }: Props): ReactNode {
  const { t } = useTranslation('account');
  const { heldPayoutCents, renewingStore } = outlook;
  const amount = formatAmount(heldPayoutCents, useLocale());
  return (
    <>
      {heldPayoutCents > 0 && (
        <Notice
          tone="warning"
          icon="wallet"
          title={t('deletion.payoutTitle', { amount })}
          text={t('deletion.payoutHelp')}
          action={payoutAction}
        />
      )}
      {renewingStore && (
        <Notice
          tone="warning"
          icon="repeat"
          title={t('deletion.billingTitle')}
          text={t(`deletion.billingHelp.${renewingStore}`)}
        />
      )}
    </>
  );
}
