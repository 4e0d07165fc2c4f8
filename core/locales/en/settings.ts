export const settings = {
  title: 'Settings',
  groups: {
    company: 'Company',
    account: 'Account',
  },
  theme: 'Theme',
  themes: {
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
};
