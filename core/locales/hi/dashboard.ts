import type * as english from '../en';

export const dashboard: typeof english.dashboard = {
  overview: 'सारांश',
  complete: 'पूरा',
  valueOfPlan: '{{planned}} में से {{installed}} का काम हुआ',
  capped: 'हर आइटम को योजना तक गिनने पर {{pct}}',
  noPricedWork: 'प्रगति मापने के लिए दर वाले BOQ आइटम जोड़ें।',
  productionRate: 'उत्पादन दर',
  perDay: 'प्रति दिन, पिछले 14 दिनों में',
  estimatedCompletion: 'अनुमानित समाप्ति',
  plannedFor: 'योजना: {{date}}',
  installedValue: 'हुए काम का मूल्य',
  average: '14 दिन का औसत',
  outlooks: {
    notEnoughData: 'पर्याप्त डेटा नहीं',
    noRecentProgress: '14 दिन से कोई प्रगति नहीं',
    tooSlow: 'अनुमान के लिए बहुत धीमा',
    complete: 'पूरा',
  },
};
