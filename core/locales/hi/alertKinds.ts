import type * as english from '../en';

export const alertKinds: typeof english.alertKinds = {
  lowStock: {
    title: 'स्टॉक कम है: {{material}}',
    text: '{{qty, quantity}} {{unit}} बचा है। दोबारा मँगाने का स्तर {{level, quantity}} है।',
  },
  indentToApprove: {
    title: 'इंडेंट पर मंज़ूरी चाहिए',
    text: '{{person}} को {{date, day}} तक सामग्री चाहिए।',
  },
  indentRejected: {
    title: 'इंडेंट {{number}} नामंज़ूर हुआ',
    text: 'कारण देखने के लिए खोलें। इसे बदलकर दोबारा भेज सकते हैं।',
  },
  countToApprove: {
    title: 'स्टॉक की गिनती पर मंज़ूरी चाहिए',
    text: '{{person}} ने {{date, day}} को स्टोर की गिनती की।',
  },
  orderToApprove: {
    title: 'वर्क ऑर्डर पर मंज़ूरी चाहिए',
    text: '{{party}} के लिए {{amount, money}} का काम।',
  },
  orderRejected: {
    title: 'ऑर्डर {{number}} नामंज़ूर हुआ',
    text: 'कारण देखने के लिए खोलें। बदलने पर यह दोबारा मंज़ूरी के लिए जाएगा।',
  },
  orderPlaced: {
    title: 'नया वर्क ऑर्डर',
    text: 'ऑर्डर {{number}} आपको मिला है। आइटम और दरें देखने के लिए इसे खोलें।',
  },
  billToVerify: {
    title: 'बिल का सत्यापन चाहिए',
    text: '{{party}} का {{amount, money}} का बिल।',
  },
  billToApprove: {
    title: 'बिल पर मंज़ूरी चाहिए',
    text: '{{party}} का {{amount, money}} का बिल सत्यापित है।',
  },
  claimSentBack: {
    title: 'बिल {{number}} वापस भेजा गया',
    text: 'कारण देखने के लिए खोलें। आप अपना दावा बदल सकते हैं।',
  },
  billPosted: {
    title: 'बिल {{number}} मंज़ूर हुआ',
    text: 'आपको {{amount, money}} देय है।',
  },
  changeToVerify: {
    title: 'चेंज ऑर्डर का सत्यापन चाहिए',
    text: '{{party}} के लिए {{amount, money}}।',
  },
  changeToApprove: {
    title: 'चेंज ऑर्डर पर मंज़ूरी चाहिए',
    text: '{{party}} के लिए {{amount, money}} सत्यापित है।',
  },
  debitNoteToApprove: {
    title: 'डेबिट नोट पर मंज़ूरी चाहिए',
    text: '{{party}} के नाम {{amount, money}}।',
  },
  openingToVerify: {
    title: 'शुरुआती बकाया सत्यापित करें',
    text: 'जाँचें कि शुरू में {{party}} का कितना बकाया था।',
  },
  openingToApprove: {
    title: 'शुरुआती बकाया पर मंज़ूरी चाहिए',
    text: '{{party}} के शुरुआती आँकड़े दर्ज होने को तैयार हैं।',
  },
  payrollToApprove: {
    title: 'पेरोल मंज़ूर करना है',
    text: '{{person}} ने {{date, day}} तक का {{amount, money}} का पेरोल बनाया है।',
  },
  noteAssigned: {
    title: 'फ़ील्ड नोट सौंपा गया',
    text: 'ठीक करना है: {{note}}',
  },
  noteCharged: {
    title: 'जुर्माना चार्ज हुआ',
    text: 'इसके लिए आपके खाते में {{amount, money}} चार्ज हुए: {{note}}',
  },
  noteDisputed: {
    title: 'फ़ील्ड नोट पर आपत्ति',
    text: '{{party}} ने इस पर आपत्ति की है: {{note}}',
  },
  noteFixReported: {
    title: 'सुधार जाँच के लिए तैयार',
    text: '{{party}} के अनुसार यह ठीक हो गया है: {{note}}',
  },
  noteReplied: {
    title: 'फ़ील्ड नोट पर जवाब',
    text: '{{person}} ने इस पर जवाब लिखा है: {{note}}',
  },
  noteOverdue: {
    title: 'फ़ील्ड नोट की तारीख़ निकल गई',
    text: 'इसे {{date, day}} तक ठीक होना था, पर अभी बाकी है: {{note}}',
  },
  payoutPaid: {
    title: 'भुगतान हो गया',
    text: '{{party}} को {{amount, money}} का भुगतान हुआ।',
  },
  payoutFailed: {
    title: 'भुगतान विफल',
    text: 'बैंक ने {{party}} के {{amount, money}} लौटा दिए।',
  },
  sumOpenAfterErasure: {
    title: 'मिटाए गए खाते का हिसाब बाकी है',
    text: '{{party}} के साथ {{amount, money}} का हिसाब बाकी है।',
  },
  auditFailed: {
    title: 'खाता-बही की जाँच में गड़बड़ी मिली',
    text: 'कोई दर्ज एंट्री बदली या हटाई गई है। किसी को भुगतान करने से पहले इसे जाँचें।',
  },
  bankDetailsChanged: {
    title: 'बैंक विवरण बदला गया',
    text: '{{person}} ने {{party}} का बैंक विवरण बदला।',
  },
};
