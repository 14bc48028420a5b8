/** The draft of a home and a search radius. */
import type { Place } from '@tamis/shared/api/places';
import { tidyLine } from '@tamis/shared/utils/text';
import { useTranslation } from 'react-i18next';
import type { Client } from '../../api/client';
import { useMe } from '../../contexts/MeContext';
import { refuse, useEditor, type Editor } from './useEditor';

export interface ChosenHome extends Pick<Place, 'lat' | 'lng' | 'districtLabel'> {
  region?: string;
  approximate?: boolean;
  /** For the device's position: the names that it may go by. */
  nearby?: Place[];
}

export interface AreaDraft {
  /** Null while the player is looking for one. */
  home: ChosenHome | null;
  typed: string;
  radiusKm: number;
}

export function useAreaEditor(): Editor<AreaDraft> {
  const { t } = useTranslation('profile');
  const me = useMe();

  /** A name that can mean only one place need not be picked from the list. */
  async function resolveTyped(q: string, { call }: Client): Promise<ChosenHome> {
    if (q === '') refuse(t('area.missing'), 'q');
    const found = await call('GET /geo/resolve', { query: { q } });
    return found.ambiguous || found.approximate ? refuse(t('area.pick'), 'q') : found;
  }

  return useEditor<AreaDraft>(
    { home: me.home, typed: '', radiusKm: me.radiusKm },
    async ({ home: chosen, typed, radiusKm }, client) => {
      const { lat, lng, districtLabel } = chosen ?? (await resolveTyped(tidyLine(typed), client));
      return client.call('PATCH /me', { body: { home: { lat, lng, districtLabel }, radiusKm } });
    },
  );
}
