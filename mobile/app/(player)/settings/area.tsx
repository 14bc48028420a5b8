/** Editing one's home and search radius. */
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AreaFields } from '../../../src/components/profile/AreaFields';
import { EditorScreen } from '../../../src/components/settings/EditorScreen';
import { useAreaEditor } from '../../../src/hooks/profile/useAreaEditor';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

export default function AreaScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'profile']);
  const editor = useAreaEditor();
  return (
    <EditorScreen title={t('area')} lead={t('profile:area.why')} editor={editor}>
      {/* From iOS 26 a swipe anywhere goes back, which competes with the radius slider. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <AreaFields editor={editor} />
    </EditorScreen>
  );
}
