import { z } from 'zod';

export const MAX_PHOTO_SIZE_MB = 10;
export const MAX_PHOTO_SIDE_PX = 2048;

/** The error code for a URL that has expired, is already attached or is another user's. */
export const PHOTO_UNAVAILABLE_CODE = 'photo_unavailable';

export const uploadedPhotoSchema = z.object({ url: z.string() });
