export const budget = {
  title: 'Budget',
  figures: {
    budget: 'Budget',
    committed: 'Committed',
    spent: 'Spent',
    paid: 'Paid',
    projectedCost: 'Projected cost',
  },
  received: 'Received',
  paid: 'Paid',
  ofBudget: '{{pct}} of budget',
  uncommitted: '{{amount}} uncommitted',
  over: '{{amount}} over budget',
  under: '{{amount}} under budget',
  onBudget: 'Same as the budget',
  noBudget: 'No budget is set',
  byCategory: 'Budget vs projected cost',
  category: 'Category',
  categories: {
    contracts: 'Contractors',
    materials: 'Materials',
    labour: 'Labour',
    other: 'Reserve and fees',
  },
  noCosts: 'Costs appear with the first order, delivery or wage.',
  split: 'Split the budget',
  splitHint: 'Split the budget to see which category is running over.',
  splitOutgrown:
    'The categories add up to more than the budget. Split it again.',
  parts: {
    posted: 'Bills and payroll',
    unbilledReceipts: 'Unbilled deliveries',
    unbilledOrders: 'Unbilled orders',
    unbilledWork: 'Unbilled work',
    unrunWages: 'Wages not yet run',
    stockOnHand: 'Stock on hand',
    costOfWorkDone: 'Cost of work done',
    earnedValue: 'Budget for that work',
    paidOut: 'Payouts and advances',
    payouts: 'Payouts',
    advances: 'Advances',
    fees: 'Payout fees',
  },
  how: {
    budget:
      'What you plan to spend on the whole project. It is set with the project, and can be split by category.',
    committed: 'What is spent, and what open work orders still bind you to.',
    spent:
      'What the project has cost so far, paid or not. Lump sums count and tax does not; penalties and debit notes are taken off.',
    paid: 'Money that has left the company. Payouts still on their way are not counted.',
  },
  bases: {
    performance:
      'If the rest of the work costs what the work so far has: the cost of work done, times the budget, over the budget for that work. It is never below what is committed.',
    tooEarly:
      'Under 10% of the work is done, which is too little to project from. Until then this is the larger of the budget and what is committed.',
    noCost:
      'The work done has no cost on record yet. Until it has, this is the larger of the budget and what is committed.',
  },
  shortBases: {
    tooEarly: 'Too early to project',
    noCost: 'No cost of work yet',
  },
  problems: {
    splitAboveBudget: 'These add up to {{amount, money}} more than the budget.',
  },
};
