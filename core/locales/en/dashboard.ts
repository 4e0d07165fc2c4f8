export const dashboard = {
  overview: 'Overview',
  complete: 'Complete',
  valueOfPlan: '{{installed}} of {{planned}} installed',
  capped: '{{pct}} with each item capped at its plan',
  noPricedWork: 'Add priced BOQ items to measure progress.',
  productionRate: 'Production rate',
  perDay: 'A day, over the last 14 days',
  estimatedCompletion: 'Estimated completion',
  plannedFor: 'Planned for {{date}}',
  installedValue: 'Value installed',
  average: '14-day average',
  outlooks: {
    notEnoughData: 'Not enough data',
    noRecentProgress: 'No progress in 14 days',
    tooSlow: 'Too slow to estimate',
    complete: 'Complete',
  },
};
