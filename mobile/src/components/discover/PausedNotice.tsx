/** Reminds a paused player that nobody can find them. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../contexts/MeContext';
import { useUpdateProfile } from '../../hooks/profile/useUpdateProfile';
import { ErrorNotice, Notice } from '../ui';

export function PausedNotice(): ReactNode {
  const { t } = useTranslation('discover');
  const resume = useUpdateProfile();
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
