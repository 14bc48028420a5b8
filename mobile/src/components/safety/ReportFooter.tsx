/** The button that sends a report, under whatever stopped it. It stays in view while the form scrolls. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportDraft } from '../../hooks/useReportDraft';
import { Button, ErrorNotice, Notice, type ButtonProps } from '../ui';

interface Props extends ButtonProps {
  draft: ReportDraft;
  error: unknown;
}

export function ReportFooter({ draft, error, ...button }: Props): ReactNode {
  const { t } = useTranslation('safety');
  return (
    <>
      {draft.reasonMissing && <Notice tone="danger" text={t('reasonMissing')} />}
      <ErrorNotice error={error} />
      <Button writes {...button} />
    </>
  );
}
