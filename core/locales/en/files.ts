export const files = {
  locale: 'en',
  page: 'Page',
  madeAt: 'Made with Plinthbook on {{time}}',
};
