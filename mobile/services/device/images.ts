import { MAX_PHOTO_SIDE_PX } from '@exerta/domain/schemas/photo';
import { ImageManipulator, SaveFormat, type ImageResult } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** The system's picker runs outside the app, so it needs no permission. */
export async function pickImages(maxCount: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  return assets?.map((asset) => asset.uri) ?? [];
}

/** Encodes the image as a temporary JPEG within the size limit. Encoding drops its metadata. */
export async function convertToJpeg(uri: string): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  // `resize` would also enlarge a smaller image.
  if (Math.max(image.width, image.height) > MAX_PHOTO_SIDE_PX) {
    const longSide = image.width >= image.height ? 'width' : 'height';
    const originalImage = image;
    image = await context.resize({ [longSide]: MAX_PHOTO_SIDE_PX }).renderAsync();
    originalImage.release();
  }
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
  // A decoded camera photo holds up to 200 MB of native memory until it is released or collected.
  image.release();
  context.release();
  return result;
}
