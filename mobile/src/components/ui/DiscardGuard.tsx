/** Asks before a screen with unsaved input is left, by its arrow, a swipe or the back button. */
import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from './Dialog';

/** To leave after a save, first render with `unsaved` false, then navigate from an effect. */
export function DiscardGuard({ unsaved }: { unsaved: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  const discard = (): void => {
    setLeaving(undefined);
    if (leaving) navigation.dispatch(leaving);
  };

  return (
    <Dialog
      visible={leaving !== undefined}
      title={t('discard.title')}
      body={t('discard.body')}
      confirm={{ label: t('discard.confirm'), variant: 'danger', onPress: discard }}
      dismissLabel={t('discard.keep')}
      onClose={() => setLeaving(undefined)}
    />
  );
}
