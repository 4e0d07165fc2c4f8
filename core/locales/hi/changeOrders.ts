import type * as english from '../en';

export const changeOrders: typeof english.changeOrders = {
  section: 'बदलाव',
  one: 'चेंज ऑर्डर',
  numbered: 'बदलाव {{number}}',
  add: 'नया चेंज ऑर्डर',
  edit: 'चेंज ऑर्डर बदलें',
  raise: 'मात्रा में बदलाव करें',
  emptyTitle: 'अभी कोई चेंज ऑर्डर नहीं',
  emptyHint: 'बढ़ा या घटा काम दर्ज करें, लागत और समाप्ति की तारीख़ पर उसके असर के साथ।',
  emptyOwnHint: 'आपके काम के बदलाव मंज़ूरी के बाद यहाँ दिखेंगे।',
  sort: 'प्रकार',
  sorts: {
    lumpSum: 'एकमुश्त',
    variation: 'मात्रा में बदलाव',
  },
  sortHints: {
    lumpSum: 'तय रकम। यह सीधे खाते में जाती है, इसका बिल नहीं बनता।',
    variation: 'ऑर्डर और BOQ की मात्रा बदलती है। भुगतान बिलों से होता है।',
  },
  omissionHint: 'काम घटाने के लिए शून्य से कम।',
  extraDays: 'प्रोजेक्ट में जुड़े दिन',
  extraDaysHint: 'मंज़ूरी से समाप्ति की तारीख़ खिसकती है। शून्य से कम यानी समय की बचत।',
  days_one: '{{signed}} दिन',
  days_other: '{{signed}} दिन',
  noDays: 'कोई बदलाव नहीं',
  endDate: 'समाप्ति पर असर',
  cost: 'लागत पर असर',
  time: 'समय',
  nowEnds: 'अब {{date}}',
  waiting: '{{figure}} लंबित',
  qtyChange: 'बदलाव',
  addLine: 'आइटम जोड़ें',
  onOrder: '{{rate}} की दर से {{qty}} का ऑर्डर है।',
  newToOrder: 'इस ऑर्डर में नया आइटम।',
  openOrder: 'खोलें',
  approveText: {
    lumpSum:
      '{{name}} का बकाया {{amount}} से बदलेगा। इसके बाद इसे सिर्फ़ उलटी एंट्री से वापस लिया जा सकता है।',
    variation:
      '{{name}} का ऑर्डर {{amount}} से बदलेगा, और साथ में BOQ की मात्राएँ भी।',
  },
  endMoves: 'समाप्ति की तारीख़ {{date}} हो जाएगी।',
  remove: 'चेंज ऑर्डर हटाएँ',
  removeText: 'इससे अभी कुछ नहीं बदला है। यह हमेशा के लिए हट जाएगा।',
  problems: {
    changeIsZero: 'शून्य से ज़्यादा या कम बदलाव लिखें।',
    lumpSumIsEmpty: 'रकम लिखें, या सिर्फ़ समय बढ़ाने के लिए दिन लिखें।',
    lumpSumHasNoLines:
      'एकमुश्त रकम में आइटम नहीं होते। मात्रा बदलने के लिए अलग बदलाव बनाएँ।',
    chooseOrderToVary: 'वह खुला वर्क ऑर्डर चुनें जिसे यह बदलता है।',
    newItemNeedsRate: 'यह आइटम ऑर्डर में नया है, इसलिए इसकी दर चाहिए।',
    rateIsTheOrders:
      'ऑर्डर में “{{item}}” की दर {{rate, quantity}} है, और बदलाव में वही लगेगी। बदलाव खोलकर उसी दर पर सहेजें।',
    changeEndsBeforeStart: 'इससे प्रोजेक्ट की समाप्ति उसकी शुरुआत से पहले हो जाएगी।',
  },
};
