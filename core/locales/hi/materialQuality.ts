import type * as english from '../en';

export const materialQuality: typeof english.materialQuality = {
  deliveries: 'लगी हुई डिलीवरी',
  noDeliveries: 'इस आइटम को सामग्री जारी करें, फिर देखें इसमें कौन-सी डिलीवरी लगीं।',
  deliveryCount_one: '{{count}} डिलीवरी',
  deliveryCount_other: '{{count}} डिलीवरी',
  ofGradeB: '{{qty}} ग्रेड B',
  whereItWent: 'माल कहाँ गया',
  stillInStore: 'अभी स्टोर में',
  checks: 'गुणवत्ता जाँच',
  noChecks: 'यह आइटम लगने पर जाँचें, और हैंडओवर पर दोबारा।',
  record: 'जाँच दर्ज करें',
  stage: 'चरण',
  stages: {
    installation: 'इंस्टॉलेशन',
    handover: 'हैंडओवर',
  },
  outcome: 'नतीजा',
  outcomes: {
    passed: 'पास',
    failed: 'फ़ेल',
  },
  fault: 'क्या कमी है',
  faultHint: 'इसी विवरण से एक गुणवत्ता नोट खुलेगा।',
  noteOpened: 'गुणवत्ता नोट खोला गया',
  failedNote: {
    installation: '{{item}} की इंस्टॉलेशन जाँच में फ़ेल',
    handover: '{{item}} की हैंडओवर जाँच में फ़ेल',
  },
  problems: {
    faultNotDescribed: 'लिखें कि क्या कमी है।',
    installationNotPassed:
      'हैंडओवर पास होने से पहले आइटम की इंस्टॉलेशन जाँच पास होनी चाहिए।',
  },
};
