import type * as english from '../en';

export const boq: typeof english.boq = {
  title: 'BOQ',
  item: 'BOQ आइटम',
  search: 'आइटम खोजें',
  add: 'आइटम जोड़ें',
  edit: 'आइटम बदलें',
  import: 'इम्पोर्ट',
  noneToPick: 'इंजीनियर या एडमिन इन्हें साइट में BOQ के नीचे जोड़ते हैं।',
  emptyTitle: 'BOQ से शुरू करें',
  emptyHint: 'Excel या CSV से इम्पोर्ट करें, या आइटम एक-एक करके जोड़ें।',
  importFile: 'फ़ाइल इम्पोर्ट करें',
  section: 'खंड',
  code: 'कोड',
  plannedQty: 'तय मात्रा',
  planned: 'तय',
  installed: 'हो चुका',
  value: 'मूल्य',
  progress: 'प्रगति',
  installedOfPlanned: '{{planned}} में से {{installed}}',
  unpriced: 'दर नहीं',
  rateOnly: 'केवल दर',
  abovePlan: 'योजना से अधिक',
  delete: 'आइटम मिटाएँ',
  deleteText:
    'यह BOQ से हमेशा के लिए हट जाएगा। जिस आइटम पर प्रगति या ऑर्डर है, वह नहीं मिटता।',
};
