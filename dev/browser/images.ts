import type { ImageService } from '@/services/images';

export const canvasImageService: ImageService = {
  async encodeImage(uri, { maxDimension, format }) {
    const image = new Image();
    image.src = uri;
    await image.decode();

    const scale = Math.min(1, maxDimension / Math.max(image.width, image.height));
    const canvas = document.createElement('canvas');
    canvas.width = Math.max(1, Math.round(image.width * scale));
    canvas.height = Math.max(1, Math.round(image.height * scale));
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL(`image/${format}`, 0.85);
  },
};
