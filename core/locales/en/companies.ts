export const companies = {
  problems: {
    unknownCurrency: 'Choose an ISO 4217 currency, such as INR.',
    currencyLocked: 'The currency can’t change once there is a project.',
    oddOvertimeFactor: 'Enter a factor from 1 to 10, such as 1.5.',
    oddDayHours: 'Enter 1 to 24 hours.',
  },
};
