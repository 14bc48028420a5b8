/** All that is kept about a user, gathered from each subject. */
import type { dataExport } from '@tamis/shared/api/account';
import type { Held } from '@tamis/shared/api/endpoint';
import { listIdentitiesOf } from '../../database/queries/identities';
import { readPlayerRecords } from '../../database/queries/playerRecords';
import { listSessionsOf } from '../../database/queries/sessions';
import { exportMessages } from '../chat/records';
import type { Context } from '../context';
import { exportMatches } from '../matches/records';
import { exportMatchmaking } from '../matchmakingData';
import { exportMoney } from '../money/account';
import { exportLevelChanges } from '../profile/levels';
import { readMe } from '../profile/me';
import { readSwitches } from '../push';
import { exportSafety } from '../safety/account';
import { exportSubscription } from '../subscription/account';

/** The parts are read in turn, so that an export never takes the whole pool. */
export async function exportData(ctx: Context, userId: string): Promise<Held<typeof dataExport>> {
  const { db, clock } = ctx;
  return {
    exportedAt: clock.now(),
    profile: await readMe(ctx, userId),
    levelChanges: await exportLevelChanges(db, userId),
    identities: await listIdentitiesOf(db, userId),
    signIns: await listSessionsOf(db, userId),
    notifications: await readSwitches(ctx, userId),
    matches: await exportMatches(db, userId),
    matchRecord: await readPlayerRecords(db, userId),
    messages: await exportMessages(db, userId),
    money: await exportMoney(ctx, userId),
    subscription: await exportSubscription(db, userId),
    safety: await exportSafety(db, userId),
    matchmaking: await exportMatchmaking(db, userId),
  };
}
