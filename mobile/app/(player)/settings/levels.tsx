/** Editing one's sports and levels. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LevelsFields } from '../../../src/components/profile/LevelsFields';
import { EditorScreen } from '../../../src/components/settings/EditorScreen';
import { useLevelsEditor } from '../../../src/hooks/profile/useLevelsEditor';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

export default function LevelsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const editor = useLevelsEditor();
  return (
    <EditorScreen title={t('levels')} lead={t('levelsLead')} editor={editor}>
      <LevelsFields editor={editor} />
    </EditorScreen>
  );
}
