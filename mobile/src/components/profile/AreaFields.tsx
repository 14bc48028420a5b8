/** Where a player lives, and how far they will go. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AreaDraft, ChosenHome } from '../../hooks/profile/useAreaEditor';
import { useDeviceHome } from '../../hooks/profile/useDeviceHome';
import type { Editor } from '../../hooks/profile/useEditor';
import { Button, Notice, type ButtonProps } from '../ui';
import { HomeCard } from './HomeCard';
import { PlaceSearch } from './PlaceSearch';
import { RadiusCard } from './RadiusCard';

export function AreaFields({ editor }: { editor: Editor<AreaDraft> }): ReactNode {
  const { t } = useTranslation('profile');
  const { draft, edit, error } = editor;
  const device = useDeviceHome((home) => edit({ home }));
  const locate: ButtonProps = {
    label: t('area.locate'),
    icon: 'navigate',
    variant: 'soft',
    busy: device.busy,
    onPress: device.locate,
  };

  function choose(home: ChosenHome | null): void {
    device.abandon();
    edit({ home, typed: '' });
  }

  return (
    <>
      {draft.home ? (
        <HomeCard home={draft.home} onChange={choose} />
      ) : (
        <PlaceSearch
          typed={draft.typed}
          refusal={error?.field === 'q' ? error.message : undefined}
          onType={(typed) => edit({ typed })}
          onPick={choose}
        >
          <Button {...locate} />
        </PlaceSearch>
      )}
      {draft.home?.approximate && !draft.home.nearby && (
        <Notice
          tone="warning"
          text={t('area.approximate', { place: draft.home.districtLabel })}
          action={locate}
        />
      )}
      {device.failure !== undefined && draft.typed === '' && (
        <Notice tone="warning" text={device.failure} />
      )}
      <RadiusCard value={draft.radiusKm} onChange={(radiusKm) => edit({ radiusKm })} />
    </>
  );
}
