import type * as english from '../en';

export const parties: typeof english.parties = {
  title: 'पार्टियाँ',
  search: 'पार्टी खोजें',
  add: 'पार्टी जोड़ें',
  edit: 'पार्टी बदलें',
  emptyTitle: 'अपना पहला ठेकेदार या विक्रेता जोड़ें',
  emptyHint: 'प्रगति, कमियाँ, डिलीवरी और बिल पार्टी के नाम से रखे जाते हैं।',
  type: 'प्रकार',
  phone: 'फ़ोन',
  retention: 'रिटेंशन',
  retentionHint: 'हर मंज़ूर बिल में से रोका जाता है।',
  retentionOf: '{{pct}} रिटेंशन',
  delete: 'पार्टी मिटाएँ',
  deleteText:
    '{{name}} को तभी मिटाया जा सकता है जब किसी रिकॉर्ड में उनका नाम न हो।',
  types: {
    contractor: 'ठेकेदार',
    subcontractor: 'उप-ठेकेदार',
    vendor: 'विक्रेता',
    worker: 'मज़दूर',
  },
  problems: {
    partyIsWorker: 'यह पार्टी मज़दूर है। इसे मज़दूर टैब में बदलें।',
  },
};
