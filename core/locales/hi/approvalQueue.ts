import type * as english from '../en';

export const approvalQueue: typeof english.approvalQueue = {
  section: 'मंज़ूरियाँ',
  emptyTitle: 'आपके लिए कुछ बाकी नहीं',
  emptyHint: 'किसी भी प्रोजेक्ट में जो आपको सत्यापित या मंज़ूर करना है, वह यहाँ दिखेगा।',
  what: 'क्या',
  who: 'किसका',
  since: 'कब से',
  steps: {
    verify: 'सत्यापन बाकी',
    approve: 'मंज़ूरी बाकी',
  },
  kinds: {
    bill: 'बिल',
    changeOrder: 'बदलाव',
    debitNote: 'डेबिट नोट',
    openingBalance: 'शुरुआती बकाया',
    workOrder: 'ऑर्डर',
    indent: 'इंडेंट',
    stockCount: 'स्टॉक की गिनती',
    payrollRun: 'पेरोल',
  },
  dates: {
    indent: '{{date}} तक चाहिए',
    stockCount: '{{date}} को गिना',
    payrollRun: '{{date}} तक की मज़दूरी',
  },
};
