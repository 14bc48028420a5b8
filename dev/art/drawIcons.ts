/** Draws the mark, a string bed with a ball, at each size that the app needs: `npm run icons`. */
import { join } from 'node:path';
import { PALETTES } from '@tamis/shared/constants/palette';
import sharp from 'sharp';

const { mint, ball, brand, white } = PALETTES.light;

interface Drawing {
  size: number;
  ink: string;
  ballInk?: string;
  /** The share of the picture that the mark takes. */
  scale?: number;
  ground?: boolean;
}

function mark({ ink, ballInk = ball, scale = 1, ground }: Drawing): string {
  const strings = [-30, -15, 0, 15, 30].map((at) => `M${at} -50V50M-50 ${at}H50`).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" width="1024" height="1024">
    <linearGradient id="ground" x2="1" y2="1"><stop stop-color="#022018"/><stop offset="1" stop-color="#14805A"/></linearGradient>
    <clipPath id="bed"><ellipse rx="34" ry="43"/></clipPath>
    <mask id="gap"><rect x="-60" y="-60" width="120" height="120" fill="#fff"/><circle cx="24" cy="24" r="23"/></mask>
    <mask id="seams"><circle cx="24" cy="24" r="19" fill="#fff"/><path d="M4 22a17 17 0 0 0 18-18M44 26a17 17 0 0 0-18 18" fill="none" stroke="#000" stroke-width="2.4"/></mask>
    ${ground ? '<rect x="-50" y="-50" width="100" height="100" fill="url(#ground)"/>' : ''}
    <g transform="scale(${scale})">
      <g mask="url(#gap)"><g transform="translate(-3 -2) rotate(30)" fill="none" stroke="${ink}">
        <path d="${strings}" stroke-width="2.4" clip-path="url(#bed)"/><ellipse rx="34" ry="43" stroke-width="6"/>
      </g></g>
      <circle cx="24" cy="24" r="19" fill="${ballInk}" mask="url(#seams)"/>
    </g></svg>`;
}

const DRAWINGS: Record<string, Drawing> = {
  icon: { size: 1024, ink: mint, scale: 0.72, ground: true },
  'adaptive-icon': { size: 1024, ink: mint, scale: 0.54 },
  'monochrome-icon': { size: 1024, ink: white, ballInk: white, scale: 0.54 },
  'notification-icon': { size: 96, ink: white, ballInk: white },
  mark: { size: 512, ink: mint },
  'mark-on-white': { size: 256, ink: brand, ballInk: '#C3DB1F' },
};

for (const [name, drawing] of Object.entries(DRAWINGS)) {
  const picture = sharp(Buffer.from(mark(drawing))).resize(drawing.size);
  await (drawing.ground ? picture.removeAlpha() : picture).toFile(
    join(import.meta.dirname, `../../mobile/assets/${name}.png`),
  );
}
