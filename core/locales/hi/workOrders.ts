import type * as english from '../en';

export const workOrders: typeof english.workOrders = {
  section: 'ऑर्डर',
  one: 'वर्क ऑर्डर',
  numbered: 'ऑर्डर {{number}}',
  add: 'नया ऑर्डर',
  edit: 'ऑर्डर बदलें',
  emptyTitle: 'अभी कोई वर्क ऑर्डर नहीं',
  emptyHint:
    'ऑर्डर से तय होता है कि फ़र्म कौन-सा काम किस दर पर करेगी। फिर उसके बिल दर्ज प्रगति से बनते हैं।',
  emptyOwnHint: 'इस प्रोजेक्ट पर आपको मिले ऑर्डर यहाँ दिखेंगे।',
  firm: 'फ़र्म',
  title: 'शीर्षक',
  titleExample: 'चिनाई और प्लास्टर',
  items: 'BOQ आइटम',
  lines: 'आइटम',
  summary: 'सारांश',
  place: 'ऑर्डर दें',
  send: 'मंज़ूरी के लिए भेजें',
  leftToOrder: 'BOQ में से {{qty}} का ऑर्डर बाकी है',
  boqRate: 'BOQ दर {{rate}}',
  aboveBoq: 'BOQ से ज़्यादा का ऑर्डर दिया गया है',
  aboveBoqBy: 'ऑर्डर BOQ से {{qty}} ज़्यादा हैं',
  showItems: 'आइटम देखें',
  ordered: 'ऑर्डर',
  measured: 'नापा गया',
  billed: 'बिल हुआ',
  unbilled: 'बिल होना बाकी',
  onOpenBill: '{{qty}} ऐसे बिल में है जो अभी मंज़ूर नहीं हुआ',
  states: {
    waiting: 'मंज़ूरी बाकी',
    inForce: 'लागू',
  },
  approveText: 'इससे {{name}} को {{amount}} के काम का ऑर्डर मिलेगा।',
  close: 'ऑर्डर बंद करें',
  closeText:
    'इस पर आगे बिल नहीं बनेगा और बाकी रकम प्रतिबद्ध नहीं गिनी जाएगी। आप इसे फिर खोल सकते हैं।',
  reopen: 'ऑर्डर फिर खोलें',
  remove: 'ऑर्डर हटाएँ',
  removeText: 'ऑर्डर और उसकी दरें हमेशा के लिए हट जाएँगी।',
  problems: {
    itemRepeated: 'हर BOQ आइटम एक ही बार आ सकता है।',
    workersAreNotBilled: 'मज़दूरों को पेरोल से भुगतान होता है। कोई फ़र्म चुनें।',
    orderClosed: 'यह ऑर्डर बंद है। एडमिन इसे फिर खोल सकते हैं।',
    orderNotInForce: 'यह ऑर्डर लागू नहीं है। इसे एडमिन की मंज़ूरी चाहिए।',
    orderIsBilled:
      'इस ऑर्डर पर बिल बन चुके हैं, इसलिए इसके आइटम नहीं बदल सकते। मात्रा बदलने के लिए वेरिएशन बनाएँ।',
    orderHasOpenBills: 'इस ऑर्डर का एक बिल अभी खुला है। पहले उसे मंज़ूर करें या हटाएँ।',
    itemNotOnOrder: 'इनमें से एक आइटम ऑर्डर में नहीं है।',
    omissionBelowBilled:
      '“{{item}}” का केवल {{left, quantity}} किसी बिल में नहीं है, इससे ज़्यादा नहीं घटाया जा सकता।',
    correctionBelowBilled:
      'यह काम बिल में है, इसलिए अधिकतम {{left, quantity}} वापस लिया जा सकता है। पहले उस बिल में कम प्रमाणित करें या उसे उलटें।',
  },
};
