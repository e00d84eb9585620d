import { MAX_LOGO_BYTES, MAX_LOGO_SOURCE_BYTES } from '@/lib/limits';
import { OperationError } from '@/lib/operation-error';
import type { ImageEncoding } from '@/services/images';

import type { AppThunk } from '../store-types';

/** In descending order of size. PNG keeps transparency, and 180 pixels of noise still fit. */
const LOGO_ENCODINGS: ImageEncoding[] = [
  { maxDimension: 600, format: 'png' },
  { maxDimension: 400, format: 'png' },
  { maxDimension: 280, format: 'png' },
  { maxDimension: 180, format: 'png' },
];

/** Resolves to the downscaled image as a data URI, or to null when the user cancels. */
export function pickLogo(): AppThunk<Promise<string | null>> {
  return async (_dispatch, _getState, { files, images }) => {
    const file = await files.pickFile('image');
    if (file === null) return null;
    if (file.sizeBytes > MAX_LOGO_SOURCE_BYTES) {
      throw new OperationError('imageTooLarge', `sizeBytes ${file.sizeBytes}`);
    }

    for (const encoding of LOGO_ENCODINGS) {
      const dataUri = await images.encodeImage(file.uri, encoding).catch((cause: unknown) => {
        throw new OperationError('imageUnreadable', 'decoding failed', { cause });
      });
      if (dataUri.length <= MAX_LOGO_BYTES) return dataUri;
    }
    throw new OperationError('imageUnreadable', `no encoding fits ${MAX_LOGO_BYTES} bytes`);
  };
}
