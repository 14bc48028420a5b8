/** What follows sign-ins: revoking a deleted account's access, and clearing what has expired. */
import { clearExpired, nextClearing } from '../services/signIn/expiry';
import { revokeIdentity } from '../services/signIn/identities';
import type { Work } from './work';

export const signInWork: Work = {
  tasks: { revokeIdentity },
  duties: { clear_expired_sign_ins: { nextDue: nextClearing, run: clearExpired } },
};
