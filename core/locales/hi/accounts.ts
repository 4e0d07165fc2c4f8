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
  anonymous: 'अनाम {{reference}}',
  codeMail: {
    subject: 'आपका Plinthbook कोड',
    text: 'आपका Plinthbook कोड है:\n\n{{code}}\n\nयह {{minutes}} मिनट तक, एक ही बार चलेगा। इसे किसी को न बताएँ। अगर आपने कोड नहीं माँगा, तो इस संदेश को छोड़ दें।',
  },
  problems: {
    notAnEmail: 'ई-मेल पता लिखें, जैसे name@firm.com।',
    emailTaken:
      'इस पते का खाता पहले से है। साइन इन करें: पासवर्ड न हो तो भी कोड से हो जाएगा।',
    wrongCredentials: 'पता और पासवर्ड मेल नहीं खाते।',
    proofMissing: 'पासवर्ड लिखें, या कोड इस्तेमाल करें।',
    wrongPassword: 'यह आपका पासवर्ड नहीं है।',
    wrongCode: 'कोड गलत है या उसका समय निकल गया। जाँच लें, या नया कोड माँगें।',
    noAccount: 'इस पते का अभी कोई खाता नहीं है। खाता बनाने के लिए अपना नाम लिखें।',
    tooOften: 'बहुत बार कोशिश हो चुकी। {{minutes}} मिनट बाद फिर करें।',
    notSixDigits: 'छह अंक लिखें।',
    pinNotSet: 'पहले सेटिंग में अपना भुगतान पिन बनाएँ।',
    wrongPin: 'पिन गलत है। बची कोशिशें: {{triesLeft}}।',
    pinLocked: 'पाँच गलत कोशिशों के बाद पिन बंद हो गया है। सेटिंग में नया पिन बनाएँ।',
    wrongDeviceSecret: 'यह डिवाइस आपकी ओर से पुष्टि नहीं कर सकता। अपना पिन लिखें।',
    handOverFirst:
      '{{company}} के एडमिन सिर्फ़ आप हैं। पहले किसी और सदस्य को एडमिन बनाएँ।',
    answerErased: 'यह काम पहले ही हो चुका है। नतीजा देखने के लिए फिर से लोड करें।',
  },
};
