/* Each weight is Inter for Latin and Noto Sans for Devanagari, cut from assets/fonts. A page fetches only what it shows. */

@font-face {
  font-family: Inter-Regular;
  font-display: swap;
  src: url('./fonts/Inter-Regular.woff2');
}

@font-face {
  font-family: Inter-Regular;
  font-display: swap;
  src: url('./fonts/NotoSansDevanagari-Regular.woff2');
  unicode-range: U+0900-097F, U+200C-200D, U+25CC;
}

@font-face {
  font-family: Inter-SemiBold;
  font-display: swap;
  src: url('./fonts/Inter-SemiBold.woff2');
}

@font-face {
  font-family: Inter-SemiBold;
  font-display: swap;
  src: url('./fonts/NotoSansDevanagari-SemiBold.woff2');
  unicode-range: U+0900-097F, U+200C-200D, U+25CC;
}

@font-face {
  font-family: Inter-Bold;
  font-display: swap;
  src: url('./fonts/Inter-Bold.woff2');
}

@font-face {
  font-family: Inter-Bold;
  font-display: swap;
  src: url('./fonts/NotoSansDevanagari-Bold.woff2');
  unicode-range: U+0900-097F, U+200C-200D, U+25CC;
}
