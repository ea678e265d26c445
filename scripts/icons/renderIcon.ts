import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const SOURCE_PATH = 'assets/icon.svg';

const STYLESHEETS = {
  square: '#background { rx: 0 }',
  rounded: '#background { rx: 16px }',
  circle: '#background { rx: 36px }',
  foreground: '#background { display: none }',
};

export interface IconFile {
  outputPath: string;
  variant: keyof typeof STYLESHEETS;
  sizePx: number;
  /** A transparent border on each side, in addition to `sizePx`. */
  marginPx?: number;
}

export async function renderIcon({
  outputPath,
  variant,
  sizePx,
  marginPx = 0,
}: IconFile): Promise<void> {
  const image = sharp(SOURCE_PATH, { svg: { stylesheet: STYLESHEETS[variant] } })
    .resize(sizePx)
    .extend({
      top: marginPx,
      right: marginPx,
      bottom: marginPx,
      left: marginPx,
      background: 'transparent',
    });
  // App Store Connect rejects an icon that has an alpha channel.
  if (variant === 'square') {
    image.removeAlpha();
  }
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}
