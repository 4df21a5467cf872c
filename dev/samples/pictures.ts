import type { Picture } from '@/dev/samples/screen-blocks';

const BACKDROP = 'M0 0h390v180H0z';

function formatCircle(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a1 1 0 0 0 ${2 * radius} 0a1 1 0 0 0 ${-2 * radius} 0`;
}

export const SUNSET_PICTURE: Picture = [
  [BACKDROP, '#F29E6D'],
  [formatCircle(195, 110, 64), '#FFE3A3'],
  ['M0 120q90-60 190 0t200-20v80H0z', '#A8497A'],
  ['M0 160q120-50 220-10t170-14v45H0z', '#2B1B4D'],
];

export const MAP_PICTURE: Picture = [
  [BACKDROP, '#ECE9E1'],
  ['M0 0h70q-30 90 10 180H0z', '#B5D9F2'],
  ['M262 18h96v64h-96z', '#C9E5BD'],
  ['M60 96h330v9H60zM130 0h8v180h-8zM240 0h10v180h-10zM70 148h320v6H70z', '#FFFFFF'],
  ['M195 102l-15-26a18 18 0 1 1 30 0z', '#DC4437'],
];

export const GIFT_BOX_PICTURE: Picture = [
  [BACKDROP, '#F1EBE3'],
  ['M125 72h140v86H125z', '#B9855A'],
  ['M115 48h160v28H115z', '#CE9D72'],
  ['M186 48h18v110h-18zM195 48q-50-44-46-6zM195 48q50-44 46-6z', '#6B8F71'],
];

export const BOWL_PICTURE: Picture = [
  [BACKDROP, '#E8D9C3'],
  [formatCircle(195, 90, 80), '#FFFDF8'],
  [formatCircle(195, 90, 62), '#EDB95E'],
  ['M170 84q10-34 40-22-8 30-40 22zM196 104q26-14 38 8-22 14-38-8z', '#7FA65A'],
];
