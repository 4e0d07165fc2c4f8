import type * as english from '../en';

export const profiles: typeof english.profiles = {
  title: 'प्रोफ़ाइल',
  one: 'प्रोफ़ाइल',
  mine: 'मेरे स्कोर',
  open: 'प्रोफ़ाइल और स्कोर',
  search: 'प्रोफ़ाइल खोजें',
  emptyTitle: 'अभी कोई स्कोर नहीं',
  emptyHint:
    'मज़दूर जोड़कर हाज़िरी लगाएँ, या किसी ठेकेदार की प्रगति दर्ज करें। स्कोर इन्हीं से बनते हैं।',
  listHint:
    'स्कोर 100 में से हैं, हाज़िरी {{date, day}} से गिनी गई है। 50 से कम स्कोर पर ध्यान दें।',
  needsAttention: 'ध्यान दें',
  overall: 'कुल स्कोर',
  outOf: '{{score}} / 100',
  overallHint: '{{project}} पर नीचे दिए स्कोर का औसत।',
  noScores: '{{project}} पर अभी स्कोर के लिए कुछ नहीं है।',
  who: 'भूमिका',
  groups: {
    contractor: 'ठेकेदार',
    worker: 'मज़दूर',
    vendor: 'विक्रेता',
    staff: 'स्टाफ़',
  },
  scores: {
    punctuality: 'समय की पाबंदी',
    reliability: 'भरोसा',
    quality: 'गुणवत्ता',
    activity: 'सक्रियता',
  },
  working: {
    worker: '{{date, day}} से दर्ज {{of}} में से {{met}} दिन 09:30 से पहले हाज़िर।',
    contractor:
      '{{date, day}} से दर्ज {{of}} में से {{met}} मज़दूर-दिन टोली 09:30 से पहले हाज़िर थी।',
    vendor: 'इंडेंट की {{of}} में से {{met}} डिलीवरी ज़रूरत के दिन तक आईं।',
    reliability: '{{of}} में से {{met}} फ़ील्ड नोट तय तारीख़ तक सुलझे।',
    accepted: '{{of}} में से {{met}} डिलीवरी स्वीकार हुईं।',
    noOpenNotes: 'गुणवत्ता का कोई नोट खुला नहीं है।',
    openNotes_one: 'गुणवत्ता के {{count}} खुले नोट से 10 अंक कटते हैं।',
    openNotes_other: 'गुणवत्ता के {{count}} खुले नोट हैं। हर एक से 10 अंक कटते हैं।',
    activity: 'साइट के पिछले {{of}} कामकाजी दिनों में से {{met}} दिन रिकॉर्ड है।',
  },
  unscored: {
    worker: '{{date, day}} से उसी दिन लगाई गई कोई हाज़िरी नहीं है।',
    contractor:
      '{{date, day}} से इनकी टोली की उसी दिन लगाई गई कोई हाज़िरी नहीं है।',
    vendor: 'अभी किसी इंडेंट की डिलीवरी नहीं हुई।',
    reliability: 'अभी न किसी फ़ील्ड नोट की तारीख़ निकली है, न कोई सुलझा है।',
    activity: 'साइट के पिछले 14 कामकाजी दिनों में यहाँ काम पर नहीं।',
  },
  recent: 'हाल की गतिविधि',
  noRecent: '{{date, day}} से कोई रिकॉर्ड नहीं।',
  workers_one: '{{count}} मज़दूर',
  workers_other: '{{count}} मज़दूर',
  records: {
    present: 'हाज़िर',
    half: 'आधा दिन',
    absent: 'ग़ैरहाज़िर',
    receive: 'डिलीवरी स्वीकार',
    reject: 'डिलीवरी नामंज़ूर',
    issue: 'सामग्री जारी',
    return: 'सामग्री वापस',
    wastage: 'बर्बादी',
    progress: 'प्रगति',
    pieceWork: 'पीस का काम',
    note: 'फ़ील्ड नोट',
  },
};
