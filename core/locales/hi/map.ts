import type * as english from '../en';

export const map: typeof english.map = {
  title: 'नक्शा',
  zoomIn: 'बड़ा करें',
  zoomOut: 'छोटा करें',
  recentre: 'साइट पर लौटें',
  site: 'साइट',
  square: 'हर खाना {{distance}} का है। उत्तर ऊपर है।',
  metres: '{{value}} मी',
  kilometres: '{{value}} किमी',
  group: 'यहाँ {{number}} निशान',
};
