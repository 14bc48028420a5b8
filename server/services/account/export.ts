/** All that is kept about a user, gathered from each subject. */
import type { Readable } from 'node:stream';
import type { dataExport } from '@tamis/shared/api/account';
import type { Held } from '@tamis/shared/api/endpoint';
import type { Batches } from '../../database/batches';
import { listIdentitiesOf } from '../../database/queries/identities';
import { readPlayerRecords } from '../../database/queries/playerRecords';
import { listSessionsOf } from '../../database/queries/sessions';
import { exportMessages } from '../chat/transcripts';
import type { Context } from '../context';
import { exportMatches } from '../matches/accountData';
import { exportMoney } from '../money/accountData';
import { exportLevelChanges } from '../profile/levels';
import { readMe } from '../profile/me';
import { readSwitches } from '../pushSettings';
import { exportSafety } from '../safety/accountData';
import { exportSubscription } from '../subscription/accountData';
import { exportMatchmaking } from '../suggestions';
import { createJsonStream } from './jsonStream';

type BatchedField = 'matches' | 'messages';
type LazyExport = Omit<Held<typeof dataExport>, BatchedField> &
  Record<BatchedField, Batches<object>>;

/**
 * Returns the export as a JSON stream. Queries run one at a time, and the lists that grow with the
 * user's history are read in batches, so an export uses one connection and bounded memory.
 */
export async function exportData(ctx: Context, userId: string): Promise<Readable> {
  const { db, clock } = ctx;
  const data: LazyExport = {
    exportedAt: clock.now(),
    profile: await readMe(ctx, userId),
    levelChanges: await exportLevelChanges(db, userId),
    identities: await listIdentitiesOf(db, userId),
    signIns: await listSessionsOf(db, userId),
    notifications: await readSwitches(ctx, userId),
    matches: exportMatches(db, userId),
    matchRecord: await readPlayerRecords(db, userId),
    messages: exportMessages(db, userId),
    money: await exportMoney(ctx, userId),
    subscription: await exportSubscription(db, userId),
    safety: await exportSafety(db, userId),
    matchmaking: await exportMatchmaking(db, userId),
  };
  return createJsonStream(data);
}
