/** Editing one's usual week. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WeekFields } from '../../../src/components/profile/WeekFields';
import { EditorScreen } from '../../../src/components/settings/EditorScreen';
import { useWeekEditor } from '../../../src/hooks/profile/useWeekEditor';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

export default function AvailabilityScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'profile']);
  const editor = useWeekEditor();
  return (
    <EditorScreen title={t('availability')} lead={t('profile:week.why')} editor={editor}>
      <WeekFields editor={editor} />
    </EditorScreen>
  );
}
