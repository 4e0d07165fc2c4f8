export const photos = {
  label: 'Photos',
  camera: 'Camera',
  gallery: 'Gallery',
  position: 'Photo {{number}} of {{total}}',
  remove: 'Remove photo {{number}}',
  previous: 'Previous',
  next: 'Next',
  problems: {
    notAPhoto: 'That file can’t be read as a photo. Use a JPEG, PNG or WebP.',
    tooManyPixels:
      'That photo is too large. The limit is {{megapixels}} megapixels.',
    photoMissing:
      'A photo did not reach the server. Remove it and add it again.',
    cameraUnavailable:
      'The camera could not be opened. Allow it in the phone’s settings, or choose from the gallery.',
  },
};
