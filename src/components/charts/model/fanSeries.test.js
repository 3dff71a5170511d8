import { createLatestForecasts } from '../../../../dev/stub-server/fixtures/forecasts';
import { selectFanPoints } from './fanSeries';

const [forecast] = createLatestForecasts(Date.parse('2027-01-08T12:00:00Z'));

describe('selectFanPoints', () => {
  it.each([
    [4, '2026-10-16', '2027-02-05'],
    [12, '2026-09-04', '2027-04-02'],
    [26, '2026-04-10', '2027-07-09'],
    [undefined, '2026-04-10', '2027-07-09'],
  ])(
    'spans horizonWeeks = %s from %s to %s',
    (horizonWeeks, startDate, endDate) => {
      const { history, median, outerBand } = selectFanPoints(
        forecast,
        horizonWeeks,
      );
      expect([
        history[0].date,
        median.at(-1).date,
        outerBand.at(-1).date,
      ]).toEqual([startDate, endDate, endDate]);
    },
  );

  it('opens the fan at lastPriceDate when that precedes asOfDate', () => {
    const lastPoint = { date: '2026-12-01', value: 210 };
    const fan = selectFanPoints(
      { ...forecast, lastPriceDate: lastPoint.date, lastPrice: 210 },
      4,
    );
    expect(fan.history.at(-1)).toEqual(lastPoint);
    expect(fan.median[0]).toMatchObject(lastPoint);
    expect(fan.innerBand[0]).toMatchObject({
      date: lastPoint.date,
      low: 210,
      high: 210,
    });
  });

  it('takes the bounds of each band from its quantiles', () => {
    const { date, p10, p25, p75, p90 } = forecast.bands[3];
    const { outerBand, innerBand } = selectFanPoints(forecast, 4);
    expect(outerBand.at(-1)).toEqual({ date, low: p10, high: p90 });
    expect(innerBand.at(-1)).toEqual({ date, low: p25, high: p75 });
  });
});
