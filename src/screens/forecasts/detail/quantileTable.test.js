import { createQuantileCsv } from './quantileTable';

const forecast = {
  asOfDate: '2027-01-08',
  path: [{ date: '2027-01-15', p50: 4200 }],
  bands: [
    { date: '2027-01-15', p10: 3900.005, p25: 4100, p75: 4300.5, p90: 10500 },
  ],
};
const commodity = {
  name: 'Cocoa',
  benchmark: 'London, "front" month',
  currency: 'GBP',
  unit: 't',
  priceDecimals: 2,
};

const createCsv = options =>
  createQuantileCsv({ commodity, forecast, decimalSeparator: '.', ...options });

describe('createQuantileCsv', () => {
  it('writes benchmark, unit, date, disclaimer and ungrouped prices', () => {
    expect(createCsv().split('\r\n')).toEqual([
      '\uFEFF"Cocoa price forecast"',
      '"Benchmark: London, ""front"" month"',
      '"Unit: GBP/t"',
      '"Forecast date: 2027-01-08"',
      '"Market analysis, not investment advice."',
      '',
      'Date,P10,P25,Median,P75,P90',
      '2027-01-15,3900.01,4100.00,4200.00,4300.50,10500.00',
      '',
    ]);
  });

  it('delimits with semicolons if decimalSeparator is a comma', () => {
    expect(createCsv({ decimalSeparator: ',' })).toContain(
      '2027-01-15;3900,01;4100,00;4200,00;4300,50;10500,00',
    );
  });

  it('marks a superseded forecast', () => {
    expect(
      createCsv({ forecast: { ...forecast, isSuperseded: true } }),
    ).toContain('2027-01-08 (superseded)');
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1\n+1'])(
    'keeps the name %j from becoming a formula',
    name => {
      expect(createCsv({ commodity: { ...commodity, name } })).toContain(
        `"'${name} price forecast"`,
      );
    },
  );
});
