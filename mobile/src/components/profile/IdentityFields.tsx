/** A player's photo and name. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Editor } from '../../hooks/profile/useEditor';
import type { IdentityDraft } from '../../hooks/profile/useIdentityEditor';
import { Card, Field } from '../ui';
import { PhotoField } from './PhotoField';

export function IdentityFields({ editor }: { editor: Editor<IdentityDraft> }): ReactNode {
  const { t } = useTranslation('profile');
  const { draft, edit, error } = editor;
  return (
    <Card>
      <PhotoField
        name={draft.name}
        photoUrl={draft.photoUrl}
        onChange={(photoUrl) => edit({ photoUrl })}
      />
      <Field
        label={t('identity.name')}
        help={t('identity.nameHelp')}
        error={error?.field === 'displayName' ? error.message : null}
        value={draft.name}
        onChangeText={(name) => edit({ name })}
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Card>
  );
}
