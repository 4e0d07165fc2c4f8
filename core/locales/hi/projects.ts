import type * as english from '../en';

export const projects: typeof english.projects = {
  title: 'प्रोजेक्ट',
  emptyTitle: 'अपना पहला प्रोजेक्ट बनाएँ',
  emptyHint: 'एक प्रोजेक्ट में एक साइट का BOQ, स्टॉक, मज़दूर और हिसाब रहता है।',
  noneYetTitle: 'अभी कोई प्रोजेक्ट नहीं',
  noneYetHint: 'एडमिन के बनाने पर वे यहाँ दिखेंगे।',
  create: 'प्रोजेक्ट बनाएँ',
  newProject: 'नया प्रोजेक्ट',
  edit: 'प्रोजेक्ट बदलें',
  editNamed: '{{name}} बदलें',
  name: 'प्रोजेक्ट का नाम',
  latitude: 'अक्षांश',
  longitude: 'देशांतर',
  useMyLocation: 'मेरी लोकेशन लें',
  noLocation: 'लोकेशन उपलब्ध नहीं। सेटिंग में अनुमति दें या निर्देशांक लिखें।',
  startDate: 'शुरू होने की तारीख़',
  plannedEnd: 'तय समाप्ति',
  budget: 'बजट',
  remove: 'प्रोजेक्ट हटाएँ',
  removeText: '{{name}} तभी हट सकता है जब उसमें कोई रिकॉर्ड न हो। वरना उसे बंद करें।',
  timeZone: 'समय क्षेत्र',
  timeZoneHint: 'साइट का दिन इसी घड़ी से शुरू और ख़त्म होता है।',
  current: 'चुना हुआ',
  statuses: {
    closed: 'बंद',
  },
  problems: {
    unknownTimeZone: 'समय क्षेत्र चुनें, जैसे Asia/Kolkata।',
    projectClosed: 'यह प्रोजेक्ट बंद है, इसलिए इसमें साइट के नए रिकॉर्ड नहीं जुड़ सकते।',
  },
};
