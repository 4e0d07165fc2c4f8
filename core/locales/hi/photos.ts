import type * as english from '../en';

export const photos: typeof english.photos = {
  label: 'फ़ोटो',
  camera: 'कैमरा',
  gallery: 'गैलरी',
  position: 'फ़ोटो {{number}} / {{total}}',
  remove: 'फ़ोटो {{number}} हटाएँ',
  previous: 'पिछली',
  next: 'अगली',
  problems: {
    notAPhoto: 'यह फ़ाइल फ़ोटो की तरह नहीं खुलती। JPEG, PNG या WebP चुनें।',
    tooManyPixels: 'फ़ोटो बहुत बड़ी है। सीमा {{megapixels}} मेगापिक्सेल है।',
    photoMissing: 'एक फ़ोटो सर्वर तक नहीं पहुँची। उसे हटाकर फिर जोड़ें।',
    cameraUnavailable: 'कैमरा नहीं खुला। फ़ोन की सेटिंग में अनुमति दें, या गैलरी से चुनें।',
  },
};
