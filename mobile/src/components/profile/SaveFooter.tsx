/** An editor's pinned button, under the reason why it last failed. */
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { Saver } from '../../hooks/profile/useEditor';
import { Button, ErrorNotice } from '../ui';

/** These show their refusals themselves. */
const TEXT_FIELDS = ['displayName', 'q'];

interface Props {
  editor: Saver;
  label: string;
  onSaved: () => void;
}

export function SaveFooter({ editor, label, onSaved }: Props): ReactNode {
  function save(): void {
    Keyboard.dismiss();
    editor.save(onSaved);
  }

  return (
    <>
      {!TEXT_FIELDS.includes(editor.error?.field ?? '') && <ErrorNotice error={editor.error} />}
      <Button writes label={label} busy={editor.busy} onPress={save} />
    </>
  );
}
