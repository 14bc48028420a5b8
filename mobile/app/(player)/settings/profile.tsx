/** Editing one's name and photo. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IdentityFields } from '../../../src/components/profile/IdentityFields';
import { EditorScreen } from '../../../src/components/settings/EditorScreen';
import { useIdentityEditor } from '../../../src/hooks/profile/useIdentityEditor';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'profile']);
  const editor = useIdentityEditor();
  return (
    <EditorScreen title={t('profile')} lead={t('profile:identity.why')} editor={editor}>
      <IdentityFields editor={editor} />
    </EditorScreen>
  );
}
