/** All that is known of a match, and the plain questions that can be asked of it. */
import type { Role } from '@tamis/shared/api/fields';
import type { Funding, LevelAnswer, MatchResult, MatchState } from '@tamis/shared/api/matches';
import { MINUTE } from '@tamis/shared/constants/durations';
import type { MatchDuration } from '@tamis/shared/constants/limits';
import type { Sport } from '@tamis/shared/constants/sports';
import { later } from '@tamis/shared/utils/time';

/** What the match asks of the money. A free match asks for `none`, whatever happens to it. */
export type MoneyGoal = 'none' | 'hold' | 'pay' | 'return';

/** Between equals, the sender stands on the challenger's side. */
export type Side = 'challenger' | 'slicer';

export interface MatchRecord {
  id: string;
  sport: Sport;
  challengerId: string;
  slicerId: string;
  proposerId: string;
  challengerLevel: number;
  slicerLevel: number;
  startAt: Date;
  durationMin: MatchDuration;
  venueNote: string | null;
  courtBookerId: string | null;
  priceCents: number;
  commissionCents: number;
  state: MatchState;
  moneyGoal: MoneyGoal;
  funding: Funding;
  paymentIntentId: string | null;
  challengerResult: MatchResult | null;
  slicerResult: MatchResult | null;
  challengerStatement: string | null;
  slicerStatement: string | null;
  challengerLevelAnswer: LevelAnswer | null;
  slicerLevelAnswer: LevelAnswer | null;
  changeBy: string | null;
  changeStartAt: Date | null;
  challengerChanges: number;
  slicerChanges: number;
  lastReminderAt: Date | null;
  createdAt: Date;
  sentAt: Date | null;
  reason: string | null;
  reasonBy: string | null;
  stateSince: Date;
  updatedAt: Date;
  challengerName: string | null;
  slicerName: string | null;
  challengerPhotoId: string | null;
  slicerPhotoId: string | null;
  /** One has blocked the other, or is suspended or deleted. */
  cutOff: boolean;
}

export function getEndTime(match: { startAt: Date; durationMin: number }): Date {
  return later(match.startAt, match.durationMin * MINUTE);
}

export function playersOf(match: MatchRecord): string[] {
  return [match.challengerId, match.slicerId];
}

/** Those who may know that the match exists. */
export function audienceOf(match: MatchRecord): string[] {
  return match.sentAt ? playersOf(match) : [match.proposerId];
}

export function partnerOf(match: MatchRecord, userId: string): string {
  return userId === match.challengerId ? match.slicerId : match.challengerId;
}

export function sidesOf(match: MatchRecord, userId: string | null): { mine: Side; theirs: Side } {
  return userId === match.challengerId
    ? { mine: 'challenger', theirs: 'slicer' }
    : { mine: 'slicer', theirs: 'challenger' };
}

export function roleOf(match: MatchRecord, userId: string): Role {
  return match.challengerLevel === match.slicerLevel ? 'equal' : sidesOf(match, userId).mine;
}

export function pays(match: MatchRecord, userId: string | null): boolean {
  return userId === match.challengerId && match.priceCents > 0;
}

/** Requests for a change of plan are numbered from 1. This is the latest. */
export function changeNumberOf(match: MatchRecord): number {
  return match.challengerChanges + match.slicerChanges;
}
