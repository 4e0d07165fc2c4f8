import type * as english from '../en';

export const workers: typeof english.workers = {
  worker: 'मज़दूर',
  left: 'छोड़ चुके',
  problems: {
    dailyWageMissing: 'दिहाड़ी लिखें।',
    pieceRateMissing: 'पीस रेट लिखें।',
    payingContractorMissing: 'वह ठेकेदार चुनें जो इस मज़दूर को भुगतान करता है।',
    gangNeedsContractor: 'ठेकेदार या उप-ठेकेदार चुनें।',
    leavesBeforeJoining:
      'आख़िरी दिन जुड़ने की तारीख़ ({{date, day}}) से पहले नहीं हो सकता।',
    rejoinsBeforeLeaving: 'छोड़ने की तारीख़ ({{date, day}}) के बाद का दिन चुनें।',
    workerErased:
      'इस मज़दूर का निजी डेटा मिटाया जा चुका है, इसलिए रिकॉर्ड बदला नहीं जा सकता।',
  },
};
