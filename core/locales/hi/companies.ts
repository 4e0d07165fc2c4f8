import type * as english from '../en';

export const companies: typeof english.companies = {
  problems: {
    unknownCurrency: 'ISO 4217 मुद्रा चुनें, जैसे INR।',
    currencyLocked: 'प्रोजेक्ट बनने के बाद मुद्रा नहीं बदल सकती।',
    oddOvertimeFactor: '1 से 10 तक का गुणक लिखें, जैसे 1.5।',
    oddDayHours: '1 से 24 घंटे लिखें।',
  },
};
