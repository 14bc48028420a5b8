/** Saves a profile change that needs no form, such as a pause or a wider radius. */
import { useQueryClient } from '@tanstack/react-query';
import { setRouteData } from '../../api/cache';
import { useApiMutation, type ApiMutation } from '../../api/hooks';

export function useUpdateProfile(): ApiMutation<'PATCH /me'> {
  const cache = useQueryClient();
  return useApiMutation('PATCH /me', {
    changes: ['me'],
    onSuccess: (me) => setRouteData(cache, 'GET /me', {}, me),
  });
}
