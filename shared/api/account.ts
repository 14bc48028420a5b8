/** Taking one's data away, and deleting one's account. A suspended user may do both. */
import { z } from 'zod';
import { STORE_PLATFORMS } from '../constants/plans';
import type { Endpoints, Wire } from './endpoint';
import { cents, instant, partner } from './fields';
import { matchmakingExport } from './players';
import { me } from './profile';
import { safetyExport } from './safety';
import { subscriptionExport } from './subscription';

const deletionOutlook = z.object({
  /** A match is accepted, awaits its result or is disputed. */
  blocked: z.boolean(),
  heldPayoutCents: cents,
  /** The store that would go on billing a subscription. */
  renewingStore: z.enum(STORE_PLATFORMS).nullable(),
});
export type DeletionOutlook = Wire<typeof deletionOutlook>;

const records = z.array(z.unknown());

export const dataExport = z.object({
  exportedAt: instant,
  profile: me,
  levelChanges: records,
  identities: records,
  signIns: records,
  notifications: z.unknown(),
  matches: records,
  matchRecord: records,
  messages: records,
  money: z.unknown(),
  subscription: subscriptionExport,
  safety: safetyExport,
  matchmaking: matchmakingExport,
});

export const accountApi = {
  'GET /me/export': {
    summary: 'All that is kept about the signed-in user',
    access: 'account',
    response: dataExport,
  },
  'GET /me/deletion': {
    summary: 'What prevents deleting the account, and what to know first',
    access: 'account',
    response: deletionOutlook,
  },
  'DELETE /me': {
    summary: 'Erases the person, and keeps matches and money records without them',
    access: 'account',
    response: partner,
  },
} as const satisfies Endpoints;
