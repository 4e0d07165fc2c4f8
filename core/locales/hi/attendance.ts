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
    editedLate: 'बदलाव 48 घंटे बाद पहुँचा',
    clockAhead: 'डिवाइस की घड़ी आगे थी',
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
