/** Routes about chat. */
import type { chatApi } from '@tamis/shared/api/chat';
import type { Handlers } from './handler';

export const chatRoutes: Partial<Handlers<typeof chatApi>> = {};
