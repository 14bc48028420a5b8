/** Looks up players for an operator, with their history. */
import type { Held } from '@tamis/shared/api/endpoint';
import type { Page } from '@tamis/shared/api/fields';
import type { playerDetails, playerSummary } from '@tamis/shared/api/operatorResponses';
import { levelAt } from '@tamis/shared/utils/sports';
import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { latestCasesOf } from '../../database/queries/operatorCases';
import { findAccount, findByContact } from '../../database/queries/operatorPlayers';
import { reportsOnPlayer } from '../../database/queries/operatorReports';
import { findActions } from '../../database/queries/operators';
import { readPlayerRecords } from '../../database/queries/playerRecords';
import { PAGE_SIZE } from '../../rules/paging';
import { Refusal } from '../../rules/refusal';
import type { Context } from '../context';
import { getPhotoUrl } from '../playerDisplay';
import { exportLevelChanges } from '../profile/levels';

export type PlayerSummary = Held<typeof playerSummary>;

export async function readPlayerSummary(ctx: Context, userId: string): Promise<PlayerSummary> {
  const found = await findAccount(ctx.db, userId);
  if (!found) throw new Refusal('player_not_found');
  const { photoId, levels, ...account } = found;
  return {
    ...account,
    photoUrl: getPhotoUrl(ctx, photoId),
    levels: levels.map(({ sport, ladderIndex }) => levelAt(sport, ladderIndex)),
    levelChanges: await exportLevelChanges(ctx.db, userId),
    conduct: await readPlayerRecords(ctx.db, userId),
  };
}

export async function readPlayerDetails(
  ctx: Context,
  playerId: string,
): Promise<Held<typeof playerDetails>> {
  const [record, matches, reports, actions] = await Promise.all([
    readPlayerSummary(ctx, playerId),
    latestCasesOf(ctx.db, playerId),
    reportsOnPlayer(ctx.db, playerId),
    findActions(ctx.db, { playerId }, PAGE_SIZE),
  ]);
  return { ...record, matches, reports, actions };
}

export async function findPlayersByContact(
  ctx: Context,
  contact: string,
): Promise<Page<PlayerSummary>> {
  // In a query string, a bare "+" arrives as a space.
  const email = contact.toLowerCase().replaceAll(' ', '+');
  const phone = parsePhoneNumberFromString(
    contact.replace(/^(?=[1-9])/, '+'),
    ctx.ports.sms?.countries[0],
  );
  const users = await findByContact(ctx.db, email, phone?.number);
  return {
    items: await Promise.all(users.map(({ id }) => readPlayerSummary(ctx, id))),
    nextCursor: null,
  };
}
