export default {
  commodity: 'Commodity',
  selectedCommodity: 'Commodity, {{name}}',
  method: 'How it works',
  offline:
    'This tool needs a connection to calculate. It continues with your inputs as soon as you’re back online.',
  commoditiesSubject: 'your commodities',
  resultSubject: 'the result',
};
