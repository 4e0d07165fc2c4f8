import type * as english from '../en';

export const reportSchedules: typeof english.reportSchedules = {
  title: 'शेड्यूल',
  one: 'शेड्यूल',
  hint: 'हर हफ़्ते या महीने ईमेल होने वाली रिपोर्ट',
  add: 'नया शेड्यूल',
  edit: 'शेड्यूल बदलें',
  schedule: 'शेड्यूल पर भेजें',
  emptyTitle: 'अभी कोई शेड्यूल नहीं',
  emptyHint: 'रिपोर्ट और पाने वाले चुनें। वह उन्हें हर हफ़्ते या महीने ईमेल होगी।',
  report: 'रिपोर्ट',
  frequency: 'कितनी बार',
  format: 'फ़ाइल',
  recipients: 'किसे भेजें',
  recipientsHint: 'हर एक को वही मिलता है जो उसकी भूमिका देख सकती है।',
  unconfirmed: 'ईमेल की पुष्टि नहीं हुई',
  frequencies: {
    weekly: 'हर हफ़्ते',
    monthly: 'हर महीने',
  },
  when: {
    weekly: 'पिछले हफ़्ते की अभी जाएगी, फिर हर सोमवार।',
    monthly: 'पिछले महीने की अभी जाएगी, फिर हर पहली तारीख़ को।',
  },
  next: 'अगली रिपोर्ट',
  nextOn: 'अगली {{date}} को',
  formats: { pdf: 'PDF', csv: 'CSV', xlsx: 'Excel' },
  mayNotSee: 'यह रिपोर्ट नहीं देख सकते',
  remove: 'शेड्यूल हटाएँ',
  removeText: 'आगे कोई रिपोर्ट नहीं जाएगी, और इसका इतिहास भी हट जाएगा।',
  noHistory: 'अभी कुछ नहीं भेजा गया',
  noHistoryHint: 'भेजी गई हर रिपोर्ट यहाँ दिखती है।',
  retry: 'फिर कोशिश करें',
  states: {
    waiting: 'भेजी जा रही है',
    sent: 'भेजी गई',
    undelivered: 'नहीं भेजी गई',
  },
  reasons: {
    retrying: 'अभी भेजी नहीं जा सकी। तीन दिन तक कोशिश जारी रहेगी।',
    gaveUp: 'तीन दिन तक भेजी नहीं जा सकी। मेल सर्वर जाँचें।',
    rejected: 'मेल सर्वर ने पता या फ़ाइल नामंज़ूर कर दी।',
    unconfirmed: 'इन्हें पहले सेटिंग में अपने ईमेल की पुष्टि करनी होगी।',
    notAllowed: 'इनकी भूमिका यह रिपोर्ट नहीं देख सकती, या इन्हें हटा दिया गया है।',
    tooLong: 'इस तरह की फ़ाइल के लिए रिपोर्ट बहुत लंबी है। CSV या छोटा टेम्पलेट चुनें।',
  },
  mail: {
    subject: '{{report}}, {{project}}: {{period}}',
    attached:
      '{{project}} की रिपोर्ट “{{report}}” साथ में है। इसकी अवधि {{period}} है।',
    weekly:
      '{{company}} इसे Plinthbook से हर हफ़्ते भेजती है। रोकने के लिए वहाँ के एडमिन से कहें।',
    monthly:
      '{{company}} इसे Plinthbook से हर महीने भेजती है। रोकने के लिए वहाँ के एडमिन से कहें।',
  },
};
