import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { fileWorld } from '../support/fileWorld';
import { createImage } from '../support/images';
import { useAuditedServer } from './support/auditedServer';
import { arbitraryString, LONE_SURROGATE_TEXT, NUL_TEXT } from './support/fieldValues';
import { getFuzzOptions } from './support/fuzzOptions';
import { encodeRequest } from './support/http';
import { sendAndCheckInvariants } from './support/invariants';

const world = fileWorld();
const server = useAuditedServer(world);

function sendChecked(route, request, caller) {
  return sendAndCheckInvariants(server, route, encodeRequest(route, request, caller));
}

test('the place parser answers any sequence of tokens without a 5xx', async () => {
  const player = await world.player();
  const arbitraryToken = fc.oneof(
    fc.constantFrom('Paris', 'st', '15e', 'XV', '75015', '2A', '974', 'cedex', 'France', 's/'),
    fc.constantFrom(',', '(', '-', '~', '_', '*', '0', '9'.repeat(30)),
    fc.constantFrom('de', 'la', '\ufdfa', '㎞', '½', 'Ⅻ', NUL_TEXT, LONE_SURROGATE_TEXT),
    arbitraryString.filter(({ length }) => length <= 30),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(arbitraryToken, { maxLength: 8 }), async (tokens) => {
      await sendChecked('GET /geo/resolve', { query: { q: tokens.join(' ') } }, player);
    }),
    getFuzzOptions({ runCount: 60 }),
  );
});

test('a truncated or corrupt image is rejected, or stored as a complete avatar', async () => {
  const player = await world.player();
  const arbitraryDamage = fc.record({
    format: fc.constantFrom('jpeg', 'png', 'webp', 'gif', 'avif', 'tiff'),
    offsetPercent: fc.nat(99),
    isTruncated: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(arbitraryDamage, async ({ format, offsetPercent, isTruncated }) => {
      const image = await createImage({ width: 300, height: 200, format });
      const offset = Math.floor((image.length * offsetPercent) / 100);
      const body = isTruncated ? image.subarray(0, offset) : image.fill(0xff, offset, offset + 1);
      const response = await sendChecked('POST /me/photo', { body }, player);

      if (response.outcome === 'ok') {
        const avatar = await (await fetch(response.body.photoUrl)).arrayBuffer();
        expect(await sharp(avatar).raw().toBuffer()).toHaveLength(512 * 512 * 3);
      } else {
        expect(response.outcome).toBeOneOf(['400 photo_unreadable', '413 photo_too_many_pixels']);
      }
    }),
    getFuzzOptions({ runCount: 3 }),
  );
});
