/** The draft of the weekly availability. */
import { slotsProblem } from '@tamis/shared/utils/profile';
import type { Slot } from '@tamis/shared/utils/week';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../contexts/MeContext';
import { check, refuse, useEditor, type Editor } from './useEditor';

export interface WeekDraft {
  slots: Slot[];
}

export function useWeekEditor(): Editor<WeekDraft> {
  const { t } = useTranslation('profile');
  return useEditor({ slots: useMe().slots }, (body, { call }) => {
    if (body.slots.length === 0) refuse(t('week.missing'));
    check(slotsProblem(body.slots));
    return call('PUT /me/slots', { body });
  });
}
