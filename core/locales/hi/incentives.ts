import type * as english from '../en';

export const incentives: typeof english.incentives = {
  title: 'प्रोत्साहन',
  incentive: 'प्रोत्साहन',
  give: 'प्रोत्साहन दें',
  emptyTitle: 'अभी कोई प्रोत्साहन नहीं',
  emptyHint: 'किसी मज़दूर या पूरी टीम को इनाम दें। यह उनकी मज़दूरी के साथ मिलता है।',
  givenTo: 'किसे',
  givenBy: 'किसने दिया',
  recipients: {
    workerId: 'एक मज़दूर',
    partyId: 'एक टोली',
    workerIds: 'एक टीम',
  },
  gang: 'ठेकेदार की टोली',
  team: 'टीम के मज़दूर',
  teamOf: '{{size, quantity}} की टीम',
  split: 'बाँटें',
  splits: {
    equal: 'बराबर',
    days: 'काम के दिनों से',
  },
  from: 'दिन कब से गिनें',
  shares: 'हिस्से',
  dateHint: 'जिस पेरोल में यह दिन आता है, वही इसका भुगतान करेगा।',
  cancelled: 'रद्द',
  cancel: 'प्रोत्साहन रद्द करें',
  keep: 'रहने दें',
  cancelText:
    'इसका भुगतान नहीं होगा। जो हिस्सा पेरोल में मंज़ूर हो चुका है, वह अगले पेरोल से कटेगा।',
  problems: {
    oneRecipient: 'एक मज़दूर, एक टोली या एक टीम चुनें।',
    notOnCompanyPay:
      'चुना गया हर मज़दूर {{date, day}} को रोल पर और कंपनी के भुगतान पर होना चाहिए।',
    nobodyToShare:
      'इसे कोई नहीं बाँट सकता: उन दिनों इनमें से किसी ने कंपनी के भुगतान पर काम नहीं किया।',
  },
};
