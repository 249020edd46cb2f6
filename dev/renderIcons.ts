import path from 'node:path';

import { buildLogoSvg } from '@exerta/mobile/components/logoSvg';
import { DARK_COLORS } from '@exerta/mobile/constants/theme';
import sharp from 'sharp';

const IMAGE_SIZE = 1024;
const TRANSPARENT = '#00000000';

const ICONS = [
  { fileName: 'icon.png', logoSize: 740, background: DARK_COLORS.background },
  // Android masks an adaptive icon to the central 61% of the image.
  { fileName: 'adaptive-icon.png', logoSize: 520, background: TRANSPARENT },
  { fileName: 'splash.png', logoSize: 900, background: TRANSPARENT },
];

async function main(): Promise<void> {
  for (const { fileName, logoSize, background } of ICONS) {
    const logo = await sharp(Buffer.from(buildLogoSvg(DARK_COLORS)))
      .resize(logoSize)
      .toBuffer();
    await sharp({ create: { width: IMAGE_SIZE, height: IMAGE_SIZE, channels: 4, background } })
      .composite([{ input: logo }])
      .toFile(path.join(__dirname, '../mobile/assets', fileName));
  }
}

void main();
