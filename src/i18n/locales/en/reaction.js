export default {
  title: 'Reaction Lab',
  subtitle: 'Forecast of {{date}}',
  unavailableDrivers_one:
    '{{names}} is unavailable: your provider hasn’t published its sensitivity and lag.',
  unavailableDrivers_other:
    '{{names}} are unavailable: your provider hasn’t published their sensitivity and lag.',
  shock: {
    label: 'Shock',
    field: 'Shock in percent',
    switchSign: 'Switch between rise and fall',
    invalid: 'Enter a number from {{min}} to {{max}}.',
    lastValid: 'The result below is still for {{shock}}.',
  },
  noForecast: {
    title: 'No forecast yet',
    message:
      'There is no {{name}} forecast to test a shock against. Choose another commodity, or come back when your provider has published one.',
  },
  noDriver: {
    title: 'No driver to shock',
    message:
      'This {{name}} forecast has no driver with a sensitivity and a lag. Choose another commodity, or ask your provider to add them.',
  },
  forecastSubject: 'the forecast',
  chart: {
    shifted: 'With shock',
    baseline: 'Baseline',
    band: 'Baseline P25–P75',
    readout: 'With this shock, {{date}}',
    effect: '{{effect}} vs baseline',
    baselineReadout: 'Baseline {{price}}',
    bandReadout: 'P25–P75 {{low}}–{{high}}',
    summary:
      'With {{driver}} at {{shock}}, {{name}} is {{shifted}} {{unit}} on {{date}}, against a baseline of {{baseline}}.',
  },
  difference: 'Difference',
  sensitivity: {
    up: '{{driver}}: each 1% rise lifts the {{name}} price by about {{elasticity}}%, and half of that arrives within {{halfLife}}.',
    down: '{{driver}}: each 1% rise lowers the {{name}} price by about {{elasticity}}%, and half of that arrives within {{halfLife}}.',
    neutral: '{{driver}}: the {{name}} price does not respond.',
    halfLife_one: '{{weeks}} week',
    halfLife_other: '{{weeks}} weeks',
    fullEffect: 'A {{shock}} shock moves the price {{effect}} in the long run',
    noShock: 'With no shock, the path is the baseline',
  },
  horizonDate: 'On {{date}}',
  comparison: {
    title: 'All drivers compared',
    riseEffectPct: 'Price effect if the driver rises {{shock}}%',
    fallEffectPct: 'Price effect if the driver falls {{shock}}%',
    noShock: 'Set a shock to see which driver moves the price most.',
  },
  cost: {
    title: 'Cost impact',
    volume: 'Volume',
    placeholder: 'e.g. 500',
    hint: 'Enter a volume to see this shock in money.',
    invalid: 'Enter a volume above 0 and up to {{max}}.',
    amount: '{{amount}} {{currency}}',
    up: '{{volume}} of {{name}} costs more with this shock',
    down: '{{volume}} of {{name}} costs less with this shock',
    neutral: '{{volume}} of {{name}} costs the same',
  },
  method: {
    shock: {
      title: 'One lasting shock',
      text: 'One driver moves by your percentage on the forecast’s date and stays there. All else is unchanged, although real drivers often move together.',
    },
    sensitivity: {
      title: 'Sensitivity',
      text: 'Your provider estimates how far the price follows each driver. At 0.5, a 1% rise adds about 0.5% to the price. The effect compounds, so a rise and a fall of the same size are not mirror images.',
    },
    lag: {
      title: 'Lag',
      text: 'The price adjusts gradually. With a lag of 4 weeks, about half of the move has arrived after 4 weeks and three quarters after 8.',
    },
    baseline: {
      title: 'Baseline and band',
      text: 'The baseline is the median of the latest forecast. Without a shock, 5 in 10 outcomes are expected inside the band. A path that stays inside it is within ordinary uncertainty.',
    },
    cost: {
      title: 'Cost impact',
      text: 'Your whole volume is priced on the horizon’s date, with and without the shock. Freight, premiums and hedges are not included. Costs use unrounded prices, so they can differ from the table’s difference times your volume.',
    },
  },
};
