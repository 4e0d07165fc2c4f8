import type * as english from '../en';

export const alerts: typeof english.alerts = {
  title: 'अलर्ट',
  all: 'सभी',
  unread: 'बिना पढ़े',
  isNew: 'नया',
  markAllRead: 'सभी को पढ़ा हुआ मानें',
  emptyTitle: 'कोई नया अलर्ट नहीं है',
  emptyHint: 'जब किसी काम में आपकी ज़रूरत होगी, वह यहाँ दिखेगा।',
  switchedTo: 'अब {{project}} खुला है',
  formerMember: 'एक पूर्व सदस्य',
  several: 'कई नए अलर्ट',
  permission: {
    unasked: 'जब आपकी ज़रूरत हो, इस डिवाइस पर सूचना पाएँ।',
    turnOn: 'चालू करें',
    blockedOnPhone: 'इस फ़ोन की सेटिंग में सूचनाएँ बंद हैं।',
    blockedInBrowser:
      'इस ब्राउज़र ने हमारी सूचनाएँ रोक रखी हैं। पते के पास साइट सेटिंग में इन्हें अनुमति दें।',
    openSettings: 'सेटिंग खोलें',
    unavailable: 'यह ब्राउज़र सूचनाएँ नहीं दिखा सकता। फ़ोन ऐप दिखा सकता है।',
  },
  choices: {
    title: 'सूचनाएँ',
    intro: 'हर अलर्ट घंटी में दिखता है। चुनें कि आपको और कैसे बताया जाए।',
    push: 'मुझे सूचना दें',
    pushHint: 'हर उस डिवाइस पर जहाँ Plinthbook खुला है।',
    mail: 'मुझे ई-मेल करें',
    mailHint: 'जब कोई अलर्ट {{minutes}} मिनट बाद भी पढ़ा न गया हो।',
    unconfirmed: 'ये ई-मेल पाने के लिए सेटिंग में अपने ई-मेल पते की पुष्टि करें।',
    security:
      'खाता-बही की जाँच में गड़बड़ी और बैंक विवरण में बदलाव की सूचना आपको हमेशा मिलेगी।',
  },
  groups: {
    stock: 'कम स्टॉक',
    approvals: 'बाकी मंज़ूरियाँ',
    notes: 'फ़ील्ड नोट',
    payments: 'भुगतान',
  },
  mail: {
    subject_one: '{{company}}: {{title}}',
    subject_other: '{{company}}: {{count}} बिना पढ़े अलर्ट',
    more: 'और {{number}} अलर्ट।',
    footer:
      'अपने अलर्ट खोलें: {{url}}\nचुनें कि आपको क्या ई-मेल किया जाए: {{choicesUrl}}',
  },
};
