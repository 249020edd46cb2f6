import { MAX_PHOTO_SIDE_PX } from '@exerta/domain/schemas/photo';
import sharp from 'sharp';

import { createValidationError } from '../http/errors';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

/** Re-encodes `upload` as an upright JPEG. sharp writes no metadata unless it is asked to. */
export async function encodePhoto(
  upload: Buffer,
): Promise<{ content: Buffer; aspectRatio: number }> {
  if (upload.length === 0) refuseUnreadablePhoto();
  // The size is checked below, from the header alone and before any pixel is decoded.
  const image = sharp(upload, { limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(refuseUnreadablePhoto);
  if (!ACCEPTED_FORMATS.includes(format)) refuseUnreadablePhoto();
  if (Math.max(width, height) > MAX_PHOTO_SIDE_PX) {
    throw createValidationError(
      'photo',
      `A photo can be at most ${MAX_PHOTO_SIDE_PX} pixels on its long side.`,
    );
  }

  const { data, info } = await image
    .autoOrient()
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadablePhoto);
  return { content: data, aspectRatio: info.width / info.height };
}

function refuseUnreadablePhoto(): never {
  throw createValidationError('photo', 'This file is not a JPEG, PNG or WebP photo.');
}
