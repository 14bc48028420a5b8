import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { pushMoment, WEEK } from '../weeklyPush';

test('a push goes at a civil hour, past the first week, and is put off only once', () => {
  const date = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2028-01-01'),
    noInvalidDate: true,
  });
  const player = fc.record({
    userId: fc.uuid(),
    timeZone: fc.constantFrom('Europe/Paris', 'America/Martinique', 'Pacific/Noumea'),
    onboardedAt: date,
  });

  fc.assert(
    fc.property(player, date, (player, now) => {
      const moment = pushMoment(player, now);
      const { hour } = DateTime.fromJSDate(moment, { zone: player.timeZone });
      expect(hour >= 10 && hour < 20).toBe(true);
      expect(+moment).toBeGreaterThanOrEqual(Math.max(now, +player.onboardedAt + WEEK));
      expect(pushMoment(player, moment)).toEqual(moment);
    }),
    { seed: 7, numRuns: 300 },
  );
});
