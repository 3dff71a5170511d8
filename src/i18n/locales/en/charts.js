export default {
  empty: 'There are no prices to draw yet.',
  series: {
    history: 'History',
    median: 'Median',
    innerBand: 'P25–P75',
    outerBand: 'P10–P90',
    previousMedian: 'Previous median',
    actuals: 'Actual price',
    budget: 'Budget',
  },
  fanSummary:
    '{{name}} is forecast to go from {{lastPrice}} to {{median}} {{unit}} by {{date}}, with 8 in 10 outcomes between {{low}} and {{high}}.',
  driver: {
    up: '{{name}} pushes the price up, {{contribution}}',
    down: '{{name}} pushes the price down, {{contribution}}',
  },
};
