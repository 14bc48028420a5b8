/** Routes about signIn. */
import type { signInApi } from '@tamis/shared/api/signIn';
import type { Handlers } from './handler';

export const signInRoutes: Partial<Handlers<typeof signInApi>> = {};
