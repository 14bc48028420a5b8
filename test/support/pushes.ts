/** What a player's phone gets by push. */
import { randomUUID } from 'node:crypto';

/** Registers a phone. The function given waits for queued work, then lists its pushes, newest first. */
export async function pushInbox(world, player, { platform = 'ios', token = randomUUID() } = {}) {
  await player.post('/me/push-token', { token, platform });
  return async () => {
    await world.advance();
    return world.nobody.get(`/dev/pushes?${new URLSearchParams({ token })}`);
  };
}
