/** Reminds a paused player that nobody can find them. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../api/hooks';
import { useMe } from '../../contexts/MeContext';
import { ErrorNotice, Notice } from '../ui';

export function PausedNotice(): ReactNode {
  const { t } = useTranslation('discover');
  const resume = useApiMutation('PATCH /me', { changes: ['me'] });
  if (!useMe().paused) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="pause-circle"
        title={t('paused.title')}
        text={t('paused.text')}
        action={{
          label: t('paused.resume'),
          writes: true,
          busy: resume.isPending,
          onPress: () => resume.mutate({ body: { paused: false } }),
        }}
      />
      <ErrorNotice error={resume.error} />
    </>
  );
}
