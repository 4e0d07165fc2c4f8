import type * as english from '../en';

export const attendance: typeof english.attendance = {
  title: 'हाज़िरी',
  statuses: {
    present: 'हाज़िर',
    half: 'आधा दिन',
    absent: 'ग़ैरहाज़िर',
  },
  flags: {
    farFromSite: 'साइट से दूर',
    backFilled: 'बाद के दिन लगाई गई',
    sentLate: 'देर से भेजी गई',
    editedLate: 'बदलाव देर से पहुँचा',
    clockAhead: 'घड़ी आगे थी',
  },
  letters: {
    present: 'हा',
    half: '½',
    absent: 'ग़ै',
  },
  weekdays: 'सोम मंगल बुध गुरु शुक्र शनि रवि',
  previousMonth: 'पिछला महीना',
  nextMonth: 'अगला महीना',
  unmarked: 'बाकी',
  late: 'देर से',
  noLocation: 'लोकेशन उपलब्ध नहीं',
  time: 'समय',
  remarks: 'टिप्पणी',
  markedAt: 'पहली हाज़िरी',
  editedAt: 'आख़िरी बदलाव',
  overtimeHours: 'ओवरटाइम के घंटे',
  overtimeShort: 'OT घंटे',
  addOvertime: '+ ओटी',
  plusHours: '+{{hours, quantity}} घं',
  overtimeOf: '{{name}} का ओवरटाइम',
  withOvertime: '{{status}} + {{hours, quantity}} घंटे ओवरटाइम',
  markRest: 'बाकी सबको हाज़िर करें',
  markRestText_one:
    '{{date}} के लिए {{count}} मज़दूर हाज़िर लगेगा। हाज़िरी 48 घंटे तक बदली जा सकती है।',
  markRestText_other:
    '{{date}} के लिए {{count, quantity}} मज़दूर हाज़िर लगेंगे। कोई भी हाज़िरी 48 घंटे तक बदली जा सकती है।',
  markRestConfirm: 'हाज़िर करें',
  locked: 'बंद: हाज़िरी लगे 48 घंटे से ज़्यादा हो गए',
  readOnly: 'सिर्फ़ देखने के लिए। हाज़िरी सुपरवाइज़र या एडमिन लगाते हैं।',
  closed: 'यह प्रोजेक्ट बंद है, इसलिए हाज़िरी नहीं लग सकती।',
  blind:
    'इस दिन की पहले लगी हाज़िरी लोड नहीं हो सकी। किसी की हाज़िरी पहले से लगी होगी, तो वही मान्य रहेगी।',
  nobodyOnRoll: 'उस दिन रोल पर कोई नहीं था',
  emptyHint: 'मज़दूर जुड़ने के दिन से इस शीट पर दिखते हैं।',
  serverHas: 'मान्य हाज़िरी: {{mark}}',
  sites: {
    title: 'सभी साइटें',
    asOf: '{{time}} तक',
    bySite: 'आज, साइट के अनुसार',
    headcount: 'आज साइट पर',
    onRoll: 'रोल पर कुल {{onRoll, quantity}}',
    inOf: '{{onRoll, quantity}} में से {{headcount, quantity}} आए',
    wageCost: 'मज़दूरी का ख़र्च',
    wageCostHint: 'दिहाड़ी और ओवरटाइम',
    advances: 'दिए गए एडवांस',
  },
  problems: {
    alreadyMarked:
      'इस मज़दूर की उस दिन की हाज़िरी पहले ही लग चुकी है। पहली हाज़िरी ही मान्य है।',
    markChanged: 'यह हाज़िरी किसी और ने पहले बदल दी। उनकी हाज़िरी ही मान्य है।',
    markLocked: 'हाज़िरी पहली बार लगने के 48 घंटे के भीतर ही बदली जा सकती है।',
    overtimeWhenAbsent: 'ग़ैरहाज़िरी के दिन ओवरटाइम नहीं होता।',
    tooMuchOvertime: '24 घंटे या उससे कम लिखें।',
    notOnRoll:
      'यह मज़दूर {{date, day}} को रोल पर नहीं था। जुड़ने और छोड़ने की तारीख़ें जाँचें।',
    workedOffRoll: 'इस मज़दूर की {{date, day}} की हाज़िरी लगी हुई है।',
  },
};
