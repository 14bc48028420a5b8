/** Cancels a match and reports the partner in one step. */
import type { Match } from '@tamis/shared/api/matches';
import { formatPrice } from '@tamis/shared/utils/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/hooks';
import { TOPICS_OF_A_BLOCK, useBlock } from '../../hooks/useBlock';
import { useLocale } from '../../hooks/useLocale';
import { useReportDraft } from '../../hooks/useReportDraft';
import { feelFailure, feelSuccess } from '../../utils/haptics';
import { Button, Notice, Sheet } from '../ui';
import { IconBullet } from './IconBullet';
import { ReportFields } from './ReportFields';
import { ReportFooter } from './ReportFooter';
import { SafetyOutcome } from './SafetyOutcome';

interface Props {
  match: Match;
  visible: boolean;
  onClose: () => void;
}

export function CancelAndReport({ match, ...sheet }: Props): ReactNode {
  const { t } = useTranslation('safety');
  const locale = useLocale();
  const draft = useReportDraft();
  const { blocked } = useBlock(match.partner.id, { watch: sheet.visible });
  const cancel = useApiMutation('POST /matches/:id/cancel-and-report', {
    changes: TOPICS_OF_A_BLOCK,
    onSuccess: feelSuccess,
    onError: feelFailure,
  });

  function send(): void {
    draft.submit((complaint) =>
      cancel.mutate({
        params: { id: match.id },
        body: { ...complaint, expectedFeeCents: match.cancelFeeCents },
      }),
    );
  }

  if (cancel.isSuccess) {
    const { block = false, expectedFeeCents: fee = 0 } = cancel.variables.body;
    return (
      <Sheet
        {...sheet}
        title={t('cancelled')}
        footer={
          <Button variant="soft" label={t('done', { ns: 'common' })} onPress={sheet.onClose} />
        }
      >
        {fee > 0 && (
          <IconBullet icon="pause" text={t('feeHeld', { amount: formatPrice(fee, locale) })} />
        )}
        <SafetyOutcome name={match.partner.displayName} reported blocked={block} />
      </Sheet>
    );
  }

  const isLate = match.cancelFeeCents > 0;
  const amount = formatPrice(match.cancelFeeCents, locale);
  return (
    <Sheet
      {...sheet}
      title={t('cancelAndReport')}
      footer={
        <ReportFooter
          draft={draft}
          error={cancel.error}
          variant="danger"
          label={isLate ? t('cancelForFee', { amount }) : t('cancelAndReport')}
          busy={cancel.isPending}
          onPress={send}
        />
      }
    >
      {isLate ? (
        <Notice
          tone="warning"
          icon="card"
          title={t('cancelFee', { amount })}
          text={t('cancelFeeHelp')}
        />
      ) : (
        <Notice icon="checkmark-circle" text={t('cancelFree')} />
      )}
      <ReportFields draft={draft} offerBlock={!blocked} />
    </Sheet>
  );
}
