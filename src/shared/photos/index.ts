export { PhotoField } from './PhotoField';
export { PhotoStrip } from './PhotoStrip';
export { useWithPhotos } from './useWithPhotos';
