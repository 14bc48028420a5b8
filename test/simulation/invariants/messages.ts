/** A thread has no gap, no duplicate, and every message that was acknowledged or caused. */
import assert from 'node:assert/strict';
import { showsInThread } from '../../../server/rules/match/notices';
import { ROWS } from './history';

export function checkMessages({ events, lastSeq, messages }, acknowledgedClientIds) {
  assert.deepEqual(
    messages.map(({ seq }) => seq),
    Array.from({ length: lastSeq ?? 0 }, (_, index) => index + 1),
    'gap in message sequence numbers',
  );

  const clientIds = messages.flatMap(({ clientId }) => clientId ?? []);
  assert.equal(new Set(clientIds).size, clientIds.length, 'duplicate message');
  for (const clientId of acknowledgedClientIds)
    assert.ok(clientIds.includes(clientId), `acknowledged message ${clientId} is missing`);

  assert.deepEqual(
    messages.flatMap(({ event }) => event ?? []),
    events.flatMap(({ name }) => ROWS.get(name).notice ?? []).filter(showsInThread),
    'system messages differ from the history',
  );
}
