import type * as english from '../en';

export const beneficiaries: typeof english.beneficiaries = {
  title: 'बैंक विवरण',
  add: 'बैंक विवरण जोड़ें',
  change: 'बैंक विवरण बदलें',
  none: 'अभी बैंक विवरण नहीं है।',
  accountName: 'खाताधारक',
  accountNameHint: 'जैसा बैंक में दर्ज है।',
  accountNumber: 'खाता संख्या या IBAN',
  repeatNumber: 'संख्या दोबारा लिखें',
  account: 'खाता',
  bankCode: 'बैंक कोड',
  bankCodeHint: 'IFSC, BIC, सॉर्ट कोड या राउटिंग नंबर।',
  changedAt: 'आख़िरी बदलाव',
  saved: 'बैंक विवरण सहेजा गया',
  changeNote:
    'हर एडमिन को बताया जाएगा। पक्के हो चुके भुगतान उसी खाते में जाएँगे जिसके लिए बने थे।',
  payingAccount: 'भुगतान करने वाला खाता',
  addPayingAccount: 'भुगतान खाता जोड़ें',
  noPayingAccount:
    'वह खाता जोड़ें जिससे आप भुगतान करते हैं। ज़्यादातर बैंक इसके बिना फ़ाइल नहीं लेते।',
  pin: 'भुगतान PIN',
  pinMissing: 'पहले भुगतान PIN चुनें।',
  setPin: 'PIN बनाएँ',
  resetPin: 'PIN भूल गए या लॉक हो गया?',
  problems: {
    notAnAccountNumber: 'चेक या पासबुक के अनुसार 4 से 34 अंक या अक्षर लिखें।',
    ibanMistyped: 'इस IBAN में लिखने की गलती है। हर अक्षर जाँचें।',
    notABankCode: '11 अक्षरों का IFSC, 8 या 11 का BIC, या अंकों वाला कोड लिखें।',
    accountNumbersDiffer: 'दोनों संख्याएँ अलग हैं।',
  },
};
