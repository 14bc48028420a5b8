/** A settings screen that edits one part of the profile, and goes back once it is saved. */
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Saver } from '../../hooks/profile/useEditor';
import { goBack } from '../../utils/navigation';
import { SaveFooter } from '../profile/SaveFooter';
import { DiscardGuard, Screen, Text } from '../ui';

interface Props {
  title: string;
  lead: string;
  editor: Saver;
  children: ReactNode;
}

export function EditorScreen({ title, lead, editor, children }: Props): ReactNode {
  const { t } = useTranslation();
  const [saved, setSaved] = useState(false);
  useEffect(() => {
    if (saved) goBack();
  }, [saved]);

  return (
    <Screen
      back
      title={title}
      footer={<SaveFooter editor={editor} label={t('save')} onSaved={() => setSaved(true)} />}
    >
      <Text color="muted">{lead}</Text>
      {children}
      <DiscardGuard unsaved={editor.unsaved && !saved} />
    </Screen>
  );
}
