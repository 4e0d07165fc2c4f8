import type * as english from '../en';

export const advances: typeof english.advances = {
  title: 'एडवांस',
  one: 'एडवांस',
  give: 'एडवांस दें',
  worker: 'मज़दूर',
  given: 'दिया गया',
  givenBy: 'देने वाले',
  givenTo: 'किसे दिया',
  recovered: 'वसूल हुआ',
  outstanding: 'वसूली बाकी',
  left: '{{amount}} वसूलना बाकी',
  note: 'टिप्पणी',
  recovery: 'वसूली',
  recoveryPct: 'किस्तों में वसूली',
  recoveryHint:
    'हर बिल या पेरोल का वह हिस्सा जो इस एडवांस में कटेगा। खाली छोड़ने पर यह जल्द से जल्द वसूला जाएगा।',
  byInstalments: 'हर बिल या पेरोल का {{pct}}',
  atOnce: 'अगले बिल या पेरोल से',
  amountHint: 'जो पैसा दिया जा चुका है। यह तुरंत {{project}} के खाते में दर्ज होता है।',
  mistakeHint: 'गलती से दिया? एडमिन इसकी एंट्री उलट सकते हैं।',
  emptyTitle: 'अभी कोई एडवांस नहीं',
  emptyHint:
    'काम से पहले दिया गया पैसा दर्ज करें। यह अगले बिल या पेरोल से अपने आप कट जाता है।',
  problems: {
    advanceToOtherSite:
      'यह मज़दूर दूसरे प्रोजेक्ट पर है। एडवांस वहीं दें, ताकि पेरोल से वसूल हो सके।',
  },
};
