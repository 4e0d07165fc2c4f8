import type * as english from '../en';

export const accounts: typeof english.accounts = {
  tagline: 'टेंडर से समापन तक, साइट पर पूरा नियंत्रण',
  email: 'ई-मेल',
  password: 'पासवर्ड',
  passwordHint: 'कम से कम 8 अक्षर।',
  yourName: 'आपका नाम',
  signIn: 'साइन इन करें',
  signUp: 'खाता बनाएँ',
  signOut: 'साइन आउट करें',
  toSignUp: 'नए हैं? खाता बनाएँ',
  toSignIn: 'मेरा खाता पहले से है',
  welcome: 'अपनी कंपनी बनाएँ',
  companyName: 'कंपनी का नाम',
  currency: 'मुद्रा',
  currencyHint: 'पहला प्रोजेक्ट बनते ही यह तय हो जाती है।',
  createCompany: 'कंपनी बनाएँ',
  problems: {
    notAnEmail: 'ई-मेल पता लिखें, जैसे name@firm.com।',
    emailTaken: 'इस पते का खाता पहले से है। साइन इन करें।',
    wrongCredentials: 'पता और पासवर्ड मेल नहीं खाते।',
    unknownCurrency: 'ISO 4217 मुद्रा चुनें, जैसे INR।',
  },
};
