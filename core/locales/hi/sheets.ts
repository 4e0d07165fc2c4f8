import type * as english from '../en';

export const sheets: typeof english.sheets = {
  problems: {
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
      'कई कॉलम का शीर्षक “{{title}}” है। कॉलम {{column}} लिया गया है।',
    decimalMarkGuessed:
      '“{{value}}” दो तरह से पढ़ा जा सकता है और इसे {{reading}} पढ़ा गया है। यह ग़लत हो तो दशमलव चिह्न बदलें।',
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
  problems: {
    rowIsNote: 'बिना मात्रा या दर का पाठ।',
    rowIsNoItem: 'विवरण नहीं है, इसलिए यह मद नहीं है।',
    amountAlone:
      '{{amount, quantity}} की राशि के साथ इकाई, मात्रा या दर नहीं है, इसलिए यह मद नहीं है। एकमुश्त हो तो मात्रा 1 और दर लिखें।',
    amountWithoutPrice:
      'फ़ाइल में राशि {{amount, quantity}} है, पर मात्रा या दर नहीं है। मद बिना मूल्य के रखी गई है।',
    amountDiffers:
      'फ़ाइल में {{amount, quantity}} है, पर मात्रा × दर {{product, quantity}} है। मात्रा और दर रखी गई हैं।',
    descriptionBorrowed:
      'इस मद का विवरण नहीं है, इसलिए ऊपर का पाठ या इसका कोड लिया गया है।',
    textShortened: '{{limit, quantity}} अक्षरों से लंबा पाठ छोटा किया गया है।',
  },
};
