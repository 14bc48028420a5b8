/** The row that opens the account deletion screen. */
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../ui';

/** `href` differs for a suspended user, who cannot open Settings. */
export function DeleteAccountRow({ href }: { href: string }): ReactNode {
  const { t } = useTranslation('account');
  return (
    <LinkRow
      icon="trash"
      tone="danger"
      title={t('deletion.title')}
      onPress={() => router.navigate(href)}
    />
  );
}
