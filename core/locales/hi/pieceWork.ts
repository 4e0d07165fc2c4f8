import type * as english from '../en';

export const pieceWork: typeof english.pieceWork = {
  title: 'पीस वर्क',
  log: 'पीस वर्क दर्ज करें',
  logged: 'पीस वर्क दर्ज हुआ',
  emptyTitle: 'अभी कोई पीस वर्क नहीं',
  emptyHint:
    'पीस रेट वाले मज़दूरों का रोज़ का काम यहाँ दर्ज होता है, और पेरोल उनकी दर से उसका भुगतान करता है।',
  noWorkers: 'अभी यहाँ कोई पीस रेट पर नहीं है। पहले उन्हें मज़दूरों में जोड़ें।',
  worth: '{{rate}} की दर से',
  aboveMeasured: 'मापी गई प्रगति से ज़्यादा',
  aboveMeasuredText:
    'इससे पीस वर्क {{pieces}} हो जाता है, पर इस आइटम में सिर्फ़ {{measured}} मापा गया है। आप सहेज सकते हैं; पेरोल में इस पर निशान लगेगा।',
  correct: 'पीस वर्क सुधारें',
  rightQty: 'सही मात्रा',
  rightQtyHint: 'मज़दूर, आइटम या तारीख़ गलत हो तो 0 डालें और फिर से दर्ज करें।',
  alreadyRun: 'इस दिन का पेरोल मंज़ूर हो चुका है। अंतर अगले पेरोल में बकाया बनकर जाएगा।',
  cancelled: 'रद्द: {{reason}}',
  corrected: 'पहले {{qty}}: {{reason}}',
  problems: {
    notOnPieceRate:
      '{{date, day}} को कंपनी इस मज़दूर को पीस रेट से भुगतान नहीं करती थी। उनकी मज़दूरी जाँचें।',
    pieceOnOtherSite: 'यह आइटम मज़दूर के प्रोजेक्ट का नहीं है।',
  },
};
