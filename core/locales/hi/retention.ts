import type * as english from '../en';

export const retention: typeof english.retention = {
  release: 'रिटेंशन लौटाएँ',
  submit: 'लौटाएँ',
  held: 'इस प्रोजेक्ट पर रोकी गई रकम',
  hint: 'यह उनके बकाया में जुड़ेगी, फिर इसका भुगतान हो सकता है।',
  released: 'रिटेंशन लौटाया गया',
  problems: {
    releaseAboveHeld: 'इस प्रोजेक्ट पर केवल {{held, money}} रोका गया है।',
  },
};
