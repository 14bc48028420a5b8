/** A draft of one part of the profile, for an onboarding step or a settings screen to show. */
import type { Me } from '@tamis/shared/api/profile';
import { profileProblems } from '@tamis/shared/problems/profile';
import type { ProfileProblem } from '@tamis/shared/utils/profile';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { refreshTopics, setRouteData } from '../../api/cache';
import type { Client } from '../../api/client';
import { ApiError } from '../../api/errors';
import { useRuntime } from '../../contexts/RuntimeContext';
import { currentLocale } from '../../i18n';

export interface Saver {
  unsaved: boolean;
  busy: boolean;
  error: ApiError | null;
  save: (onSaved: () => void) => void;
}

export interface Editor<Draft> extends Saver {
  draft: Draft;
  edit: (changes: Partial<Draft>) => void;
}

/** Stops a save before it leaves the phone, as the server would have. */
export function refuse(message: string, field?: string): never {
  throw new ApiError(message, 'invalid_input', 400, field);
}

export function check(problem: ProfileProblem | undefined, field?: string): void {
  if (problem) refuse(profileProblems[problem][currentLocale()], field);
}

export function useEditor<Draft extends object>(
  saved: Draft,
  send: (draft: Draft, client: Client) => Promise<Me>,
): Editor<Draft> {
  const { client, cache } = useRuntime();
  const [edits, setEdits] = useState<Partial<Draft>>({});
  const draft = { ...saved, ...edits };
  const saving = useMutation({
    mutationFn: () => send(draft, client),
    onSuccess(me) {
      setRouteData(cache, 'GET /me', {}, me);
      void refreshTopics(cache, ['me']);
    },
  });

  return {
    draft,
    unsaved: JSON.stringify(draft) !== JSON.stringify(saved),
    busy: saving.isPending,
    error: saving.error,
    edit(changes) {
      if (saving.isError) saving.reset();
      setEdits((earlier) => ({ ...earlier, ...changes }));
    },
    save(onSaved) {
      if (saving.isPending) return;
      saving.mutate(undefined, {
        onSuccess() {
          setEdits({});
          onSaved();
        },
      });
    },
  };
}
