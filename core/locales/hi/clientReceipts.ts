import type * as english from '../en';

export const clientReceipts: typeof english.clientReceipts = {
  title: 'क्लाइंट से प्राप्ति',
  hint: 'क्लाइंट से मिला पैसा',
  add: 'क्लाइंट से प्राप्ति दर्ज करें',
  edit: 'प्राप्ति बदलें',
  delete: 'प्राप्ति हटाएँ',
  deleteText: '{{amount}} अब नकदी प्रवाह में नहीं गिने जाएँगे।',
  receivedOn: 'मिलने की तारीख़',
  reference: 'चेक या बैंक संदर्भ',
  note: 'किसलिए मिला',
  emptyTitle: 'पहली प्राप्ति दर्ज करें',
  emptyHint: 'नकदी प्रवाह में क्लाइंट से मिले पैसे की तुलना आपके भुगतान से होती है।',
};
