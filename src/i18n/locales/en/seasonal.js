export default {
  title: 'Seasonal Analysis',
  years: {
    label: 'Years of history',
    value: '{{count}} years',
    available: '{{count}} of {{requestedCount}} years available',
    caution:
      'Based on only {{count}} years. One unusual year can shape the whole curve.',
  },
  insufficientHistory: {
    title: 'Too little history',
    reason:
      '{{name}} has enough prices in fewer than {{minCount}} of the last {{count}} years.',
    extend: 'Look further back, or choose another commodity.',
    change: 'Choose another commodity.',
    action: 'Try {{count}} years',
  },
  headline: {
    clear: 'Usually lowest in {{lowMonth}},\nhighest in {{highMonth}}',
    unclear: 'No clear seasonal pattern',
    evidence:
      'Trend aside, the high averages {{amplitude}} above the low. It was above it in {{consistentYearCount}} of {{comparedYearCount}} years.',
  },
  chart: {
    average: '{{count}}-year average',
    averageShort: 'Average',
    range: 'Min–max',
    trend: 'Trend',
    extremes: 'Usual low and high',
    rebasedYear: '{{year}}, rebased',
    week: 'Week {{week}} · {{date}}',
    summary:
      'The {{count}}-year average of {{name}} week by week, with the range from its lowest to its highest year.',
  },
  scale: {
    label: 'Scale',
    index: 'Index',
    prices: 'Prices',
  },
  notes: {
    index: 'December before = 100.',
    prices:
      'Every year is rebased to last December’s {{price}} {{unit}}. This is not a forecast.',
    up: 'This year is above the average in week {{week}}.',
    down: 'This year is below the average in week {{week}}.',
    neutral: 'This year is level with the average in week {{week}}.',
    noPrice: 'There is no price for {{year}} yet.',
    noBase:
      'No {{year}} line and no price view: both start from December {{previousYear}}, which has no prices.',
  },
  months: {
    title: 'Month by month',
    legend: 'Years with a rise',
    legendWithCount: 'Years with a rise, of {{count}}',
    rises_one: 'Rose in {{riseCount}} of {{count}} year',
    rises_other: 'Rose in {{riseCount}} of {{count}} years',
    noData: 'No prices to compare',
    meanChange: 'Average change',
  },
  method: {
    index: {
      title: 'Every year starts at 100',
      text: 'Each week’s price is compared with the last four weeks of the year before, so cheap and expensive years count equally. The price view multiplies this index by last December’s price.',
    },
    average: {
      title: 'Average and band',
      text: 'The line is the average of the past years, and the band runs from the lowest to the highest of them. The current year is drawn on top and is part of neither.',
    },
    gaps: {
      title: 'Missing prices',
      text: 'A price stands for up to 31 days. A year counts if it has prices for 40 weeks, its own December and the one before. A week with fewer than 3 years stays a gap.',
    },
    pattern: {
      title: 'Usual low and high',
      text: 'The long-term trend is removed first, or rising prices would make every December a high. A pattern is clear if the high is at least 5% above the low, and was really above it in at least 8 of 10 years.',
    },
    months: {
      title: 'Month by month',
      text: 'Counts the years in which a month’s average price was above that of the month before, with the trend left in. Past patterns need not repeat.',
    },
  },
};
