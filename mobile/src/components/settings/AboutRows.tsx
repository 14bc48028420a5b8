/** Support and the legal pages. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLegalPages } from '../../hooks/useLegalPages';
import { LinkRow, RowGroup } from '../ui';

const PAGES = [
  { page: 'support', icon: 'help-buoy' },
  { page: 'terms', icon: 'document-text' },
  { page: 'privacy', icon: 'lock-closed' },
] as const;

export function AboutRows(): ReactNode {
  const { t } = useTranslation('settings');
  const { openLegalPage } = useLegalPages();
  return (
    <RowGroup label={t('groups.about')}>
      {PAGES.map(({ page, icon }) => (
        <LinkRow key={page} icon={icon} title={t(page)} onPress={() => openLegalPage(page)} />
      ))}
    </RowGroup>
  );
}
