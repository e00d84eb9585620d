import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { ImageEncoding, ImageService } from '@/services/images';

const JPEG_QUALITY = 0.85;
const SAVE_FORMATS = { png: SaveFormat.PNG, jpeg: SaveFormat.JPEG };

export const imageService: ImageService = {
  async encodeImage(uri, { maxDimension, format }) {
    const image = await decodeImage(uri, maxDimension);
    try {
      return await convertToDataUri(image, format);
    } finally {
      image.release();
    }
  },
};

/** The caller releases the result. A decoded photo holds tens of megabytes of native memory. */
async function decodeImage(uri: string, maxDimension: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= maxDimension) return original;

    const size = width >= height ? { width: maxDimension } : { height: maxDimension };
    const resized = await context.resize(size).renderAsync();
    original.release();
    return resized;
  } finally {
    context.release();
  }
}

async function convertToDataUri(image: ImageRef, format: ImageEncoding['format']): Promise<string> {
  // saveAsync always writes a cache file, and the library never deletes it.
  const { uri } = await image.saveAsync({ format: SAVE_FORMATS[format], compress: JPEG_QUALITY });
  const file = new File(uri);
  try {
    return `data:image/${format};base64,${await file.base64()}`;
  } finally {
    file.delete();
  }
}
