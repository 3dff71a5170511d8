import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../dev/testing/interactions';
import {
  getResult,
  launchTool,
  listRequestBodies,
  openTool,
  selectCommodity,
  startDrag,
  startSliderDrag,
} from './toolSteps';

let app;

const getLegend = () => screen.getByTestId('chart-legend');
const getReadout = () => screen.getByTestId('seasonal-readout');
const queryLine = id => screen.queryByTestId(`chart-line-${id}`);

const selectYearCount = async yearCount => {
  const releaseDrag = await startSliderDrag(
    'years-slider',
    (yearCount - 3) / 12,
  );
  await releaseDrag();
};

beforeEach(async () => {
  app = await launchTool('Seasonal Analysis');
});

describe('chart', () => {
  it('draws the average, the band and the current year', () => {
    expect(queryLine('average')).toBeOnTheScreen();
    expect(queryLine('current')).toBeOnTheScreen();
    expect(screen.getByTestId('chart-band-range')).toBeOnTheScreen();
    expect(queryLine('pastYear')).toBeNull();
  });

  it('reads out the latest week, and then the crosshair’s', async () => {
    expect(getReadout()).toHaveTextContent(
      /^Week 20 · 17 May.*91\.3–111\.0.*96\.1.*101\.1$/,
    );

    await startDrag('seasonal-chart', 0);

    expect(getReadout()).toHaveTextContent(/^Week 1 · 4 Jan/);
  });

  it('labels the price view as rebased', async () => {
    await pressButton('2024');
    await pressControl('radio', 'Prices');

    expect(
      screen.getByText(/rebased to last December’s [\d.]+ EUR\/t/),
    ).toBeVisible();
    expect(getLegend()).toHaveTextContent(/2024, rebased/);
  });

  it('toggles the trend', async () => {
    await pressButton('Trend');
    expect(queryLine('trend')).toBeOnTheScreen();

    await pressButton('Trend');
    expect(queryLine('trend')).toBeNull();
  });

  it('draws one past year at a time', async () => {
    await pressButton('2024');
    await pressButton('2019');

    expect(getLegend()).toHaveTextContent(/2019/);
    expect(getLegend()).not.toHaveTextContent(/2024/);
  });

  it('turns last year on early in the year, until it is turned off', async () => {
    await selectCommodity('Corn');
    expect(getLegend()).toHaveTextContent(/2026/);

    await pressButton('2026');
    expect(queryLine('pastYear')).toBeNull();
  });

  it('says that the current year has no price yet', async () => {
    await selectCommodity('Raw milk');

    expect(screen.getByText(/There is no price for 2027 yet/)).toBeVisible();
    expect(queryLine('current')).toBeNull();
  });

  it('falls back to the index, with the reason, without last December’s prices', async () => {
    await pressControl('radio', 'Prices');
    await selectCommodity('Oats');

    expect(
      screen.getByText(/^No 2027 line and no price view: .*December 2026/),
    ).toBeVisible();
    expect(screen.getByText('December before = 100.')).toBeVisible();
    expect(screen.queryByRole('radio', { name: 'Prices' })).toBeNull();
  });
});

describe('headline', () => {
  it('names the usual low and high, with the evidence', () => {
    expect(
      screen.getByText('Usually lowest in August, highest in March'),
    ).toBeVisible();
    expect(
      screen.getByText(/Trend aside.*9\.5%.*in 10 of 10 years/),
    ).toBeVisible();
    expect(screen.queryByText(/years available/)).toBeNull();
  });

  it('names no month without a clear pattern', async () => {
    await selectCommodity('Milk powder');

    expect(screen.getByText('No clear seasonal pattern')).toBeVisible();
    expect(queryLine('extremes')).toBeNull();
  });

  it('counts the available years of a short history', async () => {
    await selectCommodity('Rapeseed');

    expect(screen.getByText('7 of 10 years available')).toBeVisible();
    expect(screen.getByText('2020–2026')).toBeVisible();
    expect(getLegend()).toHaveTextContent(/7-year average/);
  });

  it('has a caution below 5 years', async () => {
    await selectYearCount(5);
    expect(screen.queryByText(/^Based on only/)).toBeNull();

    await selectYearCount(4);
    expect(screen.getByText(/^Based on only 4 years/)).toBeVisible();
  });
});

describe('month strip', () => {
  it('shows the mean change of a tapped month', async () => {
    await pressButton('July, Rose in 2 of 10 years');

    expect(screen.getByTestId('month-detail')).toHaveTextContent(
      /^July.*−2\.4%/,
    );
  });

  it('shows no figure for a month without prices', async () => {
    await selectCommodity('Rice');
    await pressButton('October, No prices to compare');

    expect(screen.getByTestId('month-detail')).not.toHaveTextContent(/\d/);
  });
});

it('dims the result while the slider shows other years', async () => {
  await startSliderDrag('years-slider', 0);

  expect(getResult()).toBeBusy();
});

it('offers the longest window if there is too little history', async () => {
  await selectCommodity('Mozzarella');
  expect(screen.getByText('Too little history')).toBeVisible();
  expect(screen.queryByText('2017–2026')).toBeNull();

  await pressButton('Try 15 years');

  expect(listRequestBodies(app, '/seasonal').at(-1)).toEqual({
    commodityCode: 'MOZZARELLA',
    years: 15,
  });
  expect(
    screen.getByText(/last 15 years\. Choose another commodity\.$/),
  ).toBeVisible();
});

it('remembers the years, the scale and the trend across a relaunch', async () => {
  await selectYearCount(6);
  await pressButton('Trend');
  await pressControl('radio', 'Prices');

  await app.relaunch();
  await openTool('Seasonal Analysis');

  expect(getLegend()).toHaveTextContent(/6-year average.*Trend/);
  expect(screen.getByRole('radio', { name: 'Prices' })).toBeChecked();
});
