/** Responses of the mock server for a player with one partner, one match and one chat. */
import { camille } from './render';

export const PLAYER_ID = '00000000-0000-4000-8000-000000000002';
export const MATCH_ID = '00000000-0000-4000-8000-000000000003';
export const NOW = '2027-03-01T09:00:00Z';

const startAt = '2027-03-04T18:00:00Z';
const partner = { id: PLAYER_ID, displayName: 'Bruno', photoUrl: null, deleted: false };
const level = { sport: 'tennis', ladderIndex: 10, label: '15/3' };
const quote = { myRole: 'challenger', steps: 2, priceCents: 1000, commissionCents: 150 };
const profile = {
  ...partner,
  districtLabel: 'Paris 14e',
  sharedSlots: camille.slots,
  subscriber: false,
};
const candidate = { ...profile, ...quote, level, distanceKm: 3, pin: { lat: 48.83, lng: 2.33 } };

export const match = {
  ...quote,
  id: MATCH_ID,
  sport: 'tennis',
  challengerId: camille.id,
  slicerId: PLAYER_ID,
  proposerId: camille.id,
  startAt,
  durationMin: 90,
  venueNote: 'Court 4',
  courtBookerId: null,
  state: 'accepted',
  funding: 'held',
  challengerResult: null,
  slicerResult: null,
  paymentIntentId: null,
  lastReminderAt: null,
  createdAt: NOW,
  partner,
  myLevel: camille.levels[0],
  partnerLevel: level,
  myResult: null,
  partnerResult: null,
  myLevelAnswer: null,
  actions: ['cancel', 'remind', 'chat', 'change'],
  changesAt: null,
  expiresAt: null,
  freeCancelUntil: '2027-03-03T18:00:00Z',
  cancelFeeCents: 0,
  cancelIsLate: false,
  nextReminderAt: null,
  change: null,
  cause: null,
  causedBy: null,
  dispute: null,
};

export const wallet = {
  payoutStatus: 'none',
  accountLast4: null,
  payoutRefused: false,
  pendingCents: 0,
  paidCents: 850,
  unsettledMatchId: null,
};

const transaction = {
  id: 'charge',
  matchId: MATCH_ID,
  userId: camille.id,
  type: 'charge',
  amountCents: 1000,
  status: 'pending',
  stage: 'held',
  at: NOW,
  sport: 'tennis',
  startAt,
  partner,
};

const threadIds = { matchId: MATCH_ID, threadId: MATCH_ID };
const message = {
  ...threadIds,
  id: '00000000-0000-4000-8000-000000000004',
  seq: 1,
  clientId: null,
  senderId: PLAYER_ID,
  kind: 'text',
  body: 'I will bring the balls',
  erased: false,
  sentAt: NOW,
};
const chat = {
  ...threadIds,
  partner,
  match: { sport: 'tennis', startAt },
  open: true,
  unread: 0,
  lastMessage: message,
};

const createPage = (...items) => ({ items, nextCursor: null });

export const DEFAULT_RESPONSES = {
  'GET /auth/methods': { methods: ['email', 'apple', 'google'] },
  'GET /chats': createPage(chat),
  'GET /chats/unread': { count: 0 },
  'GET /chats/:id': chat,
  'GET /discover': createPage(candidate),
  'GET /discover/wider': createPage(),
  'GET /matches': createPage(match),
  'GET /matches/waiting': { count: 0, incoming: 0, upcoming: 0, past: 0 },
  'GET /matches/:id': match,
  'GET /matches/:id/messages': createPage(message),
  'GET /me/blocks': createPage({ ...partner, displayName: 'Victor', blockedAt: NOW }),
  'GET /me/card': { card: { brand: 'Visa', last4: '4242' }, heldMatches: 1 },
  'GET /me/deletion': { blocked: true, heldPayoutCents: 0, renewingStore: null },
  'GET /me/join-alerts': { sports: [] },
  'GET /me/notifications': {
    challenges: true,
    messages: true,
    reminders: true,
    money: true,
    suggestions: false,
  },
  'GET /players/:id': {
    ...profile,
    levels: [level],
    slots: camille.slots,
    matchesPlayed: 12,
    paused: false,
    quotes: [{ ...quote, sport: 'tennis' }],
    trust: {
      levelChanges: [],
      levelAnswers: [],
      lateCancels: 0,
      noShows: 0,
      turnsUpPercent: 100,
      lastActive: 'today',
    },
  },
  'GET /players/:id/block': { blocked: false, nextMatch: null },
  'GET /players/:id/times': createPage({ startAt, durationMin: 90 }),
  'GET /subscription': {
    status: 'none',
    plan: null,
    platform: null,
    expiresAt: null,
    renews: false,
    prices: [],
    savings: { missedCents: 150, savedCents: 0 },
  },
  'GET /suggestions': createPage({
    player: candidate,
    startAt,
    durationMin: 90,
    reasons: ['2 steps above you'],
  }),
  'GET /wallet': wallet,
  'GET /wallet/earnings': { months: [{ month: '2027-03', amountCents: 850 }], years: [2027] },
  'GET /wallet/transactions': createPage(transaction),
  'POST /auth/email/start': undefined,
  'POST /me/push-token': undefined,
};
