/** A script that maps the JSON `[id, PortraitOptions]` pairs in argv[2] to `[id, base64 JPEG]` on stdout. */
import sharp from 'sharp';
import { drawPortrait, type PortraitOptions } from './draw';

const input = JSON.parse(process.argv[2] ?? '[]') as [string, PortraitOptions][];
const output = await Promise.all(
  input.map(async ([id, portrait]) => {
    const svg = Buffer.from(drawPortrait(portrait));
    const jpeg = await sharp(svg).jpeg({ quality: 90 }).toBuffer();
    return [id, jpeg.toString('base64')];
  }),
);
process.stdout.write(JSON.stringify(output));
