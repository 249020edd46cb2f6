import path from 'node:path';

import { buildLogoSvg } from '@exerta/mobile/components/logoSvg';
import { DARK_COLORS } from '@exerta/mobile/constants/theme';
import sharp from 'sharp';

const ASSET_DIRECTORY = path.join(__dirname, '../mobile/assets');
const IMAGE_SIZE = 1024;
const NOTIFICATION_ICON_SIZE = 96;
const TRANSPARENT = '#00000000';

const ICONS = [
  { fileName: 'icon.png', logoSize: 740, background: DARK_COLORS.background },
  // Android masks an adaptive icon to the central 61% of the image.
  { fileName: 'adaptive-icon.png', logoSize: 520, background: TRANSPARENT },
  { fileName: 'splash.png', logoSize: 900, background: TRANSPARENT },
];

async function main(): Promise<void> {
  const logoSvg = Buffer.from(buildLogoSvg(DARK_COLORS));
  for (const { fileName, logoSize, background } of ICONS) {
    const logo = await sharp(logoSvg).resize(logoSize).toBuffer();
    await sharp({ create: { width: IMAGE_SIZE, height: IMAGE_SIZE, channels: 4, background } })
      .composite([{ input: logo }])
      .toFile(path.join(ASSET_DIRECTORY, fileName));
  }

  // Android requires a white notification icon on a transparent background.
  await sharp(logoSvg)
    .resize(NOTIFICATION_ICON_SIZE)
    .linear(0, 255)
    .toFile(path.join(ASSET_DIRECTORY, 'notification-icon.png'));
}

void main();
