// Generates the Lottie animations, app icons and splash image from assets/mascot.svg.
import { readFile, writeFile } from 'node:fs/promises';
import sharp from 'sharp';

import { createIconImages } from '@/scripts/artwork/icon-images';
import { createAnimation } from '@/scripts/artwork/lottie-animation';
import { POSES } from '@/scripts/artwork/mascot-poses';

async function generateArtwork(): Promise<void> {
  const mascotSvg = await readFile('assets/mascot.svg', 'utf8');

  for (const [name, pose] of Object.entries(POSES)) {
    const animation = JSON.stringify(createAnimation(mascotSvg, pose));
    await writeFile(`assets/animations/${name}.generated.json`, `${animation}\n`);
  }

  for (const { name, size, content, isOpaque } of createIconImages(mascotSvg)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 240 240" fill="none">${content}</svg>`;
    const image = sharp(Buffer.from(svg));
    // The App Store rejects an icon that has an alpha channel.
    if (isOpaque) image.removeAlpha();
    await image.png({ compressionLevel: 9 }).toFile(`assets/images/${name}.png`);
  }
}

void generateArtwork();
