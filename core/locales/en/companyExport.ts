export const companyExport = {
  title: 'Export all data',
  holds: 'What the archive holds',
  records:
    'Every record of every project, as CSV files that a spreadsheet opens, and every photo.',
  leftOut: 'Passwords, PINs and bank account numbers are left out.',
  warning:
    'The file is not encrypted, and shows wages and ledgers. Keep it somewhere safe.',
  confirm: 'Continue',
  download: 'Download the archive',
  ready:
    'Start the download within {{minutes}} minutes. With many photos it can be large, so use Wi-Fi.',
  started: 'Your browser is downloading the archive',
  problems: {
    exportLinkSpent:
      'This download link has been used or has expired. Start the export again in Settings.',
  },
};
