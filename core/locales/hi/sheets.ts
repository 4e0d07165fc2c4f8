import type * as english from '../en';

export const sheets: typeof english.sheets = {
  chooseFile: 'फ़ाइल चुनें',
  anotherFile: 'दूसरी फ़ाइल',
  pickTitle: 'Excel या CSV, जैसी है वैसी',
  sheet: 'शीट',
  adjust: 'कॉलम बदलें',
  layout: 'शीर्षक पंक्ति {{row}} में',
  noHeader: 'शीर्षक पंक्ति नहीं है',
  headerRow: 'शीर्षक पंक्ति',
  headerRowHint: 'वह पंक्ति जिसमें कॉलम के शीर्षक हैं; न हो तो 0।',
  notInFile: 'इस फ़ाइल में नहीं',
  addedHint: 'जोड़ने के लिए एक से ज़्यादा चुनें।',
  decimalMark: 'दशमलव चिह्न',
  point: 'बिंदु: 1,234.50',
  comma: 'कॉमा: 1.234,50',
  dateOrder: 'तारीख़ का क्रम',
  dayFirst: 'पहले दिन: 31/12',
  monthFirst: 'पहले महीना: 12/31',
  readAgain: 'फिर पढ़ें',
  show: 'दिखाई जाने वाली पंक्तियाँ',
  views: {
    items: 'इम्पोर्ट होंगी',
    skipped: 'छूटेंगी',
    doubtful: 'जाँचें',
    ignored: 'शामिल नहीं',
  },
  row: 'पंक्ति {{row}}',
  wholeSheet: 'यह शीट',
  firstOnly:
    '{{count, quantity}} में से पहली {{shown, quantity}} दिख रही हैं। इम्पोर्ट सभी होंगी।',
  nothingFound: 'अभी इम्पोर्ट करने को कुछ नहीं',
  nothingFoundHint: 'दूसरी शीट चुनें, या बताएँ कि कौन से कॉलम पढ़ने हैं।',
  skipped_one: '{{count, quantity}} पंक्ति पढ़ी नहीं जा सकती और छूट जाएगी।',
  skipped_other: '{{count, quantity}} पंक्तियाँ पढ़ी नहीं जा सकतीं और छूट जाएँगी।',
  skipTitle: 'इनके बिना इम्पोर्ट करें?',
  skipConfirm: 'छोड़कर इम्पोर्ट करें',
  duplicate:
    'यह शीट {{when}} को इम्पोर्ट हो चुकी है। फिर इम्पोर्ट करने पर इसकी पंक्तियाँ दोबारा जुड़ेंगी।',
  duplicateTitle: 'फिर इम्पोर्ट करें?',
  duplicateConfirm: 'फिर इम्पोर्ट करें',
  commit_one: '{{count, quantity}} पंक्ति इम्पोर्ट करें',
  commit_other: '{{count, quantity}} पंक्तियाँ इम्पोर्ट करें',
  done_one: '{{count, quantity}} पंक्ति इम्पोर्ट हुई',
  done_other: '{{count, quantity}} पंक्तियाँ इम्पोर्ट हुईं',
  problems: {
    nothingToImport: 'इस शीट में इम्पोर्ट करने लायक़ कोई पंक्ति नहीं है।',
    importSkipsRows:
      'न पढ़ी जा सकने वाली पंक्तियाँ: {{rows}}। उन्हें फ़ाइल में सुधारें या छोड़ने की सहमति दें।',
    importedBefore:
      'यह शीट पहले इम्पोर्ट हो चुकी है। पंक्तियाँ दोबारा जोड़ने के लिए पुष्टि करें।',
    previewCommitted: 'यह इम्पोर्ट हो चुका है। कुछ भी दोबारा नहीं जोड़ा गया।',
    notASheet:
      'यह फ़ाइल तालिका की तरह नहीं पढ़ी जा सकती। इसे Excel वर्कबुक (.xlsx) या CSV में सहेजकर फिर कोशिश करें।',
    oldOrLockedWorkbook:
      'यह पुरानी Excel फ़ाइल (.xls) है या इस पर पासवर्ड है। इसे बिना पासवर्ड के .xlsx में सहेजकर फिर कोशिश करें।',
    emptyFile: 'यह फ़ाइल खाली है।',
    brokenQuotes:
      'पंक्ति {{row}} में उद्धरण चिह्न ठीक से बंद नहीं है। उसे सुधारें या फ़ाइल को .xlsx में सहेजें।',
    tooLargeUnpacked:
      'यह वर्कबुक बहुत बड़ी है। खुलने पर सीमा {{megabytes}} MB है। शीट को नई वर्कबुक में कॉपी करें।',
    tooManySheetRows:
      'इस फ़ाइल की एक शीट बहुत लंबी है। सीमा {{limit, quantity}} पंक्तियाँ है। उसे बाँटकर हर हिस्सा इम्पोर्ट करें।',
    tooManyCells:
      'इस वर्कबुक में बहुत ज़्यादा सेल हैं। सीमा {{limit, quantity}} है। तालिका को नई वर्कबुक में कॉपी करें।',
    sheetNotFound:
      '“{{sheet}}” नाम की कोई भरी हुई शीट नहीं है। इनमें से चुनें: {{sheets}}।',
    notAColumn: 'कॉलम का अक्षर लिखें, जैसे E, या दो को जोड़ने के लिए E+F।',
    unknownColumnKey: 'इस इम्पोर्ट में “{{key}}” कॉलम नहीं है। इसमें ये हैं: {{keys}}।',
    onlyNumbersAdd: 'सिर्फ़ संख्याओं वाले कॉलम जोड़े जा सकते हैं।',
    columnNotFound: '“{{title}}” कॉलम नहीं मिला। शीट, शीर्षक पंक्ति या कॉलम चुनें।',
    columnGuessed:
      'कॉलम {{column}} शीर्षक से नहीं, उसमें लिखी चीज़ों से चुना गया है। कॉलम जाँच लें।',
    columnRepeated:
      'कई कॉलम का शीर्षक “{{title}}” जैसा है। कॉलम {{column}} लिया गया है।',
    decimalMarkGuessed:
      '“{{value}}” दो तरह से पढ़ा जा सकता है और इसे {{reading}} पढ़ा गया है। यह गलत हो तो दशमलव चिह्न बदलें।',
    cellError: 'कॉलम {{column}} में स्प्रेडशीट की त्रुटि {{value}} है।',
    cellNotCalculated:
      'कॉलम {{column}} के फ़ॉर्मूले का नतीजा नहीं है। फ़ाइल को स्प्रेडशीट में खोलकर फिर सहेजें।',
    cellNotANumber:
      'कॉलम {{column}} का “{{value}}” संख्या की तरह नहीं पढ़ा जा सकता।',
    cellNegative: 'कॉलम {{column}} का {{value}} शून्य से कम है।',
    cellTooLarge: 'कॉलम {{column}} का {{value}} बहुत बड़ा है। सीमा 15 अंक है।',
    cellTooLong: 'कॉलम {{column}} का पाठ {{limit, quantity}} अक्षरों से लंबा है।',
    cellNotADate:
      'कॉलम {{column}} का “{{value}}” तारीख़ की तरह नहीं पढ़ा जा सकता।',
    cellAmbiguousDate:
      'कॉलम {{column}} के “{{value}}” में पहले दिन भी हो सकता है और महीना भी। तारीख़ का क्रम चुनें।',
    cellBlank: 'कॉलम {{column}} खाली है।',
    rowTooWide:
      'इस पंक्ति में शीर्षक से ज़्यादा सेल हैं। जिस मान में विभाजक हो, उसे उद्धरण चिह्नों में रखें।',
    rowIsTotal: 'यह योग है।',
  },
};

export const boqImport: typeof english.boqImport = {
  title: 'BOQ इम्पोर्ट करें',
  hint: 'मात्रा का बिल चुनें। {{project}} में कुछ भी जुड़ने से पहले आपको उसके आइटम और योग दिखेंगे।',
  priced: '{{priced, quantity}} मूल्य सहित · {{unpriced, quantity}} बिना मूल्य',
  problems: {
    rowIsNote: 'बिना मात्रा या दर का पाठ।',
    rowIsNoItem: 'विवरण नहीं है, इसलिए यह आइटम नहीं है।',
    amountAlone:
      '{{amount, quantity}} की रकम के साथ मात्रा या दर नहीं है, और यह नीचे के आइटम का जोड़ भी नहीं है। यह योग में शामिल नहीं है। एकमुश्त हो तो मात्रा 1 और दर लिखें।',
    amountWithoutPrice:
      'फ़ाइल में रकम {{amount, quantity}} है, पर मात्रा या दर नहीं है। आइटम बिना मूल्य के रखा गया है।',
    amountDiffers:
      'फ़ाइल में {{amount, quantity}} है, पर मात्रा × दर {{product, quantity}} है। मात्रा और दर रखी गई हैं।',
    descriptionBorrowed:
      'इस आइटम का विवरण नहीं है, इसलिए ऊपर का पाठ या इसका कोड लिया गया है।',
    textShortened: '{{limit, quantity}} अक्षरों से लंबा पाठ छोटा किया गया है।',
  },
};
