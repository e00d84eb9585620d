export interface ImageEncoding {
  /** The limit for the longer side, in pixels. A smaller image is not enlarged. */
  maxDimension: number;
  format: 'png' | 'jpeg';
}

export interface ImageService {
  /** Resolves to a base64 data URI. Rejects when the file at `uri` is not a decodable image. */
  encodeImage(uri: string, encoding: ImageEncoding): Promise<string>;
}
