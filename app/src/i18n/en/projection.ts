export const projection = {
  statuses: { reached: 'Reached', onTrack: 'On track', behind: 'Behind' },
  range: '{{low}} to {{high}}',
  rangeCaption: 'Estimate for {{date}}, in today’s dollars',
  salaryUnknown: 'We don’t have your salary, so this leaves out payroll contributions.',
  showAssumptions: 'How we estimate',
  assumptions: 'Our assumptions',
  disclaimer: 'These yearly rates are estimates, not a promise. Your actual returns will differ.',
  inflation: 'Inflation',
  assetClasses: {
    shortTerm: 'Short-term investments',
    fixedIncome: 'Bonds',
    canadianEquity: 'Canadian stocks',
    usEquity: 'U.S. stocks',
    otherDevelopedEquity: 'Other developed markets',
    emergingEquity: 'Emerging markets',
  },
  expectedReturn: 'Your mix, after fund fees',
  method:
    'The range allows for a yearly return {{margin}} lower or higher. We assume that your pay follows inflation, that your rate and your employer’s match stay the same, and that you spend each goal on its date. Amounts are before tax.',
  source: 'Source: 2026 Projection Assumption Guidelines, FP Canada and the Institute of Financial Planning.',
};
