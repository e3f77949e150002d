import { crc32 } from 'node:zlib';

const PNG_HEADER_OFFSETS = { chunkType: 12, width: 16, height: 20, checksum: 29 };
const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWP4//8/AAX+Av5Y8msOAAAAAElFTkSuQmCC',
  'base64',
);

/** Returns a valid image in base64. Decoders ignore `trailingText`, which makes it distinct. */
export function createImageBase64(trailingText = '') {
  return Buffer.concat([ONE_PIXEL_PNG, Buffer.from(trailingText)]).toString('base64');
}

/** Returns, in base64, a small file whose header declares a square of `sideLength` pixels. */
export function createImageWithDeclaredSize(sideLength) {
  const { chunkType, width, height, checksum } = PNG_HEADER_OFFSETS;
  const image = Buffer.from(ONE_PIXEL_PNG);
  image.writeUInt32BE(sideLength, width);
  image.writeUInt32BE(sideLength, height);
  image.writeUInt32BE(crc32(image.subarray(chunkType, checksum)), checksum);
  return image.toString('base64');
}
