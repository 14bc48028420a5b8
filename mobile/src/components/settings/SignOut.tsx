/** Signs out, once the player has confirmed it. */
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../contexts/MeContext';
import { useSession } from '../../hooks/useSession';
import { Dialog } from '../ui';

interface Props {
  button: (action: { label: string; onPress: () => void }) => ReactNode;
}

export function SignOut({ button }: Props): ReactNode {
  const { t } = useTranslation('settings');
  const { email, phone } = useMe();
  const { signOut } = useSession();
  const [asking, setAsking] = useState(false);
  const account = email ?? phone;
  const label = t('signOut.action');

  function confirm(): void {
    setAsking(false);
    void signOut();
  }

  return (
    <>
      {button({ label, onPress: () => setAsking(true) })}
      <Dialog
        visible={asking}
        title={t('signOut.question')}
        body={account ? t('signOut.comeBackAs', { account }) : t('signOut.comeBack')}
        confirm={{ label, variant: 'danger', onPress: confirm }}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
