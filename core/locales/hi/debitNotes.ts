import type * as english from '../en';

export const debitNotes: typeof english.debitNotes = {
  title: 'डेबिट नोट',
  one: 'डेबिट नोट',
  add: 'नया डेबिट नोट',
  edit: 'डेबिट नोट बदलें',
  remove: 'डेबिट नोट हटाएँ',
  removeText: 'यह ड्राफ़्ट हमेशा के लिए हट जाएगा। पार्टी ने इसे नहीं देखा है।',
  reasonHint: 'एडमिन की मंज़ूरी के बाद पार्टी इसे देखेगी।',
  approveText:
    '{{name}} के बकाया से {{amount}} कटेंगे। इसके बाद यह केवल उलटी एंट्री से लौटेगा।',
  emptyTitle: 'अभी कोई डेबिट नोट नहीं',
  emptyHint:
    'सामान, नुकसान या सेवा का ख़र्च पार्टी पर डालें। एडमिन की मंज़ूरी पर यह दर्ज होता है।',
};
