/** The draft of a name and a photo and, for a new player, of their consent. */
import { nameProblem, tidyName } from '@tamis/shared/utils/profile';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../contexts/MeContext';
import { useServices } from '../../contexts/RuntimeContext';
import { check, refuse, useEditor, type Editor } from './useEditor';

export interface IdentityDraft {
  name: string;
  /** The saved photo's address, or that of a file on the phone. */
  photoUrl: string | null;
  agreed: boolean;
}

export function useIdentityEditor(): Editor<IdentityDraft> {
  const { t } = useTranslation('profile');
  const { toUpload } = useServices();
  const me = useMe();
  const saved = { name: me.displayName ?? '', photoUrl: me.photoUrl, agreed: me.termsAccepted };

  return useEditor(saved, async ({ name, photoUrl, agreed }, { call }) => {
    check(nameProblem(tidyName(name)), 'displayName');
    if (!agreed) refuse(t('identity.consentMissing'), 'acceptTerms');
    const named = await call('PATCH /me', { body: { displayName: name, acceptTerms: agreed } });

    if (photoUrl === saved.photoUrl) return named;
    if (photoUrl === null) return call('DELETE /me/photo', {});
    const body = new FormData();
    body.append('photo', await toUpload(photoUrl));
    return call('POST /me/photo', { body });
  });
}
