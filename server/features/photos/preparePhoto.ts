import sharp, { type ResizeOptions } from 'sharp';
import { LONGEST_PHOTO_SIDE } from '../../../core/contracts/photos';
import { Refusal } from '../../../core/domain/refusal';
import type { PhotoFiles } from '../../shared/ports/photoStorage';

const FORMATS = ['jpeg', 'png', 'webp'];
const MOST_MEGAPIXELS = 65;
const THUMBNAIL_SIDE = 240;

function refuseAsNotAPhoto(): never {
  throw new Refusal('notAPhoto', { field: 'file' });
}

/** Upright JPEGs, written afresh, so that nothing else in the file survives: no place, camera or payload. */
export async function preparePhoto(file: File): Promise<PhotoFiles> {
  if (file.size === 0) {
    refuseAsNotAPhoto();
  }
  const image = sharp(await file.arrayBuffer(), {
    autoOrient: true,
    limitInputPixels: false,
    failOn: 'error',
  });
  const { format, width, height } = await image
    .metadata()
    .catch(refuseAsNotAPhoto);
  if (!FORMATS.includes(format)) {
    refuseAsNotAPhoto();
  }
  if (width * height > MOST_MEGAPIXELS * 1e6) {
    throw new Refusal('tooManyPixels', {
      field: 'file',
      params: { megapixels: MOST_MEGAPIXELS },
    });
  }
  const scaled = (side: number, fit: ResizeOptions['fit']): Promise<Buffer> =>
    image
      .clone()
      .resize(side, side, { fit, withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer()
      .catch(refuseAsNotAPhoto);
  const [full, thumbnail] = await Promise.all([
    scaled(LONGEST_PHOTO_SIDE, 'inside'),
    scaled(THUMBNAIL_SIDE, 'cover'),
  ]);
  return { full, thumbnail };
}
