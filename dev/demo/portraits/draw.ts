/** Draws a demo player's portrait as SVG, on a 100 × 100 canvas. */
import { createRandom } from '../random';

export type Gender = 'female' | 'male';

export interface PortraitOptions {
  gender: Gender;
  seed: number;
}

/** SVG path data. `back` is drawn behind the head, and `front` over it. */
interface Hairstyle {
  back?: string;
  front: string;
}

const BACKGROUNDS = ['#CDE8D6', '#F6DCC3', '#CFE3F4', '#F3E7AE', '#E4D8F0', '#F5D2CC', '#BFE3DF'];
const SHIRT_COLORS = ['#1F6B47', '#1E3A5F', '#C8553D', '#FAFAF5', '#2B7FB8', '#2F3437', '#E0A030'];
const COMPLEXIONS = [
  { skin: '#F9D9C3', shade: '#E9B99D', hairColors: ['#D3A552', '#A9502A', '#7A5230', '#4A3222'] },
  { skin: '#F3C9A8', shade: '#DFA883', hairColors: ['#B98A48', '#6B4428', '#3A281E', '#8C8A88'] },
  { skin: '#EDBE98', shade: '#D59C74', hairColors: ['#5A3A24', '#3A281E', '#221A18'] },
  { skin: '#D9A273', shade: '#BD8354', hairColors: ['#3A281E', '#221A18'] },
  { skin: '#A06A45', shade: '#825134', hairColors: ['#1C1514'] },
];

const SIDE_PARTING = 'M30 47C26 26 38 19 50 19S74 26 70 47C67 41 62 36 58 30C52 38 40 39 30 47Z';
const CENTRE_PARTING = 'M30 50C26 27 38 19 50 19S74 27 70 50C66 41 56 38 50 29C44 38 34 41 30 50Z';
const TIED_BACK = 'M31 47C27 28 38 20 50 20S73 28 69 47C67 37 60 31 50 31S33 37 31 47Z';
const HAIRSTYLES: Record<Gender, Hairstyle[]> = {
  female: [
    {
      back: 'M26 46C26 10 74 10 74 46C74 60 80 72 75 86H25C20 72 26 60 26 46Z',
      front: SIDE_PARTING,
    },
    { back: 'M27 46C27 10 73 10 73 46L76 88H24Z', front: CENTRE_PARTING },
    {
      back: 'M26 46C26 10 74 10 74 46C77 60 76 71 66 71H34C24 71 23 60 26 46Z',
      front: SIDE_PARTING,
    },
    { back: 'M41 18a9 8 0 1 0 18 0a9 8 0 1 0-18 0Z', front: TIED_BACK },
    { back: 'M58 24C72 12 84 26 80 44C78 54 80 62 84 68C70 66 68 52 68 40Z', front: TIED_BACK },
    {
      back: 'M30 66a9 9 0 0 1-7-15a10 10 0 0 1 2-18a11 11 0 0 1 14-14a14 14 0 0 1 22 0a11 11 0 0 1 14 14a10 10 0 0 1 2 18a9 9 0 0 1-7 15Z',
      front: CENTRE_PARTING,
    },
  ],
  male: [
    {
      front:
        'M31 48C26 34 30 25 37 24C44 15 62 17 67 25C73 29 72 39 69 48L66 36C56 38 44 36 38 32C34 36 34 42 31 48Z',
    },
    { front: 'M31 47C28 29 37 22 50 22S72 29 69 47L66 38Q65 31 59 31H41Q35 31 34 38Z' },
    {
      front:
        'M31 48C27 36 29 27 35 24C38 14 56 19 67 15C70 20 69 24 68 26C73 31 71 40 69 48L65 33C56 31 44 35 35 33Z',
    },
    {
      front:
        'M31 47l-2-9a6 6 0 0 1 3-11a8 8 0 0 1 11-7a9 9 0 0 1 14 0a8 8 0 0 1 11 7a6 6 0 0 1 3 11l-2 9l-4-12a7 7 0 0 1-10-2a7 7 0 0 1-10 0a7 7 0 0 1-10 2Z',
    },
  ],
};

const BEARD =
  'M31.5 48C31 64 39 73 50 73S69 64 68.5 48C66 55 63 58 59 56Q50 52 41 56C37 58 34 55 31.5 48Z';
const GLASSES = `<g fill="none" stroke="#2F3437" stroke-width="1.2">
  <circle cx="42" cy="47" r="5.6"/><circle cx="58" cy="47" r="5.6"/>
  <path d="M47.6 46q2.4-1.6 4.8 0M36.4 46l-5-1M63.6 46l5-1"/></g>`;
const HEADBAND = '<path d="M30.5 34Q50 26 69.5 34L70 40Q50 32 30 40Z" fill="#FAFAF5"/>';
const NECKLINES = [
  '<path d="M39 77Q50 92 61 77" fill="none" stroke="#FFF" stroke-width="2.5"/>',
  '<path d="M41 73L50 85L42 90L35 78ZM59 73L50 85L58 90L65 78Z" fill="#FFF" stroke="#0002" stroke-width="0.6"/>',
  '<path d="M36 80Q22 83 18 96M64 80Q78 83 82 96" fill="none" stroke="#FFF" stroke-width="2"/>',
];

function drawCap(color: string): string {
  return `<path d="M28.5 38C27 8 73 8 71.5 38Z" fill="${color}"/>
    <path d="M26 41Q50 23 74 41Q50 34 26 41Z" fill="${color}" stroke="#0003" stroke-linejoin="round"/>
    <circle cx="50" cy="24" r="3" fill="#DDE94A"/>`;
}

export function drawPortrait({ gender, seed }: PortraitOptions): string {
  const { pickItem } = createRandom(seed);
  const { skin, shade, hairColors } = pickItem(COMPLEXIONS);
  const hairColor = pickItem(hairColors);
  const { back = '', front } = pickItem(HAIRSTYLES[gender]);
  const shirtColor = pickItem(SHIRT_COLORS);
  const beardOpacity = gender === 'male' ? pickItem([0, 0, 0.25, 1]) : 0;
  const accessory = pickItem(['', '', '', '', GLASSES, HEADBAND, drawCap(shirtColor)]);

  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="4 6 92 92" width="256" height="256">
    <rect width="100" height="100" fill="${pickItem(BACKGROUNDS)}"/>
    <path d="${back}" fill="${hairColor}"/>
    <path d="M12 100C13 83 26 79 41 75H59C74 79 87 83 88 100Z" fill="${shirtColor}"/>
    <path d="M42.5 62H57.5V72L60 76Q50 92 40 76L42.5 72Z" fill="${skin}"/>
    <path d="M42.5 62H57.5V70Q50 77 42.5 71Z" fill="${shade}"/>
    <g fill="${shade}"><circle cx="31.5" cy="49" r="3.8"/><circle cx="68.5" cy="49" r="3.8"/></g>
    <path d="M32 42C32 19 68 19 68 42V49C68 62 59 70 50 70S32 62 32 49Z" fill="${skin}"/>
    <g fill="#E2604F" opacity="0.16"><circle cx="38.5" cy="54.5" r="3.6"/><circle cx="61.5" cy="54.5" r="3.6"/></g>
    <path d="${BEARD}" fill="${hairColor}" opacity="${beardOpacity}"/>
    <g fill="#261C1A"><ellipse cx="42" cy="47" rx="1.6" ry="2"/><ellipse cx="58" cy="47" rx="1.6" ry="2"/></g>
    <g fill="none" stroke-linecap="round" stroke-width="1.4">
      <path d="M38.5 42Q42 40 45.5 41.5M54.5 41.5Q58 40 61.5 42" stroke="${hairColor}"/>
      <path d="M47.8 53Q50 55 52.2 53" stroke="${shade}"/>
    </g>
    <path d="M44 58.5Q50 60 56 58.5Q54.5 63.5 50 63.5T44 58.5Z" fill="#FFF" stroke="#B5564B" stroke-width="0.8" stroke-linejoin="round"/>
    <path d="${front}" fill="${hairColor}"/>
    ${pickItem(NECKLINES)}${accessory}
  </svg>`;
}
