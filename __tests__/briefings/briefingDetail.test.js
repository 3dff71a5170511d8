import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { pressButton, pressControl } from '../../dev/testing/interactions';
import { publishYearOfContent } from '../../dev/testing/publishYearOfContent';
import { TEST_LOGINS } from '../../dev/testLogins';
import { pullToRefresh, transformResponse } from '../forecasts/forecastSteps';
import { launchOnBriefing } from './briefingSteps';

const getPart = name => screen.getByTestId(`briefing-${name}`);

/** Opens the latest briefing, with the fields that `createFields(briefing)` returns. */
const launchWithFields = createFields =>
  launchOnBriefing({
    prepareServer: server =>
      transformResponse(
        server,
        `GET /briefings/${server.state.briefings[0].id}`,
        briefing => ({ ...briefing, ...createFields(briefing) }),
      ),
  });

const selectCocoa = async () => {
  fireEvent.press(within(getPart('drivers')).getByLabelText(/^Commodity:/));
  await pressControl('radio', /Cocoa/);
};

describe('content', () => {
  test('shows all five parts and the disclaimer', async () => {
    await launchOnBriefing();

    expect(getPart('overview')).toHaveTextContent(
      /Grain markets start.*two large export tenders.*ports are busy/,
    );
    expect(screen.getByTestId('fan-chart')).toBeOnTheScreen();
    expect(screen.getAllByTestId('driver-bar')).toHaveLength(3);
    expect(getPart('dates')).toHaveTextContent(/Wheat export tenderWed 13 Jan/);
    expect(screen.getAllByTestId('news-card')).toHaveLength(3);
    expect(screen.getByText(/not investment advice/)).toBeOnTheScreen();
  });

  test('switches the forecast and the drivers together', async () => {
    const { server } = await launchOnBriefing();
    const { drivers } = server.state.forecasts.find(
      ({ commodityCode }) => commodityCode === 'COCOA',
    );

    await selectCocoa();

    expect(getPart('forecast')).toHaveTextContent(/Cocoa arrivals improve/);
    drivers.forEach(({ name }) =>
      expect(within(getPart('drivers')).getByText(name)).toBeOnTheScreen(),
    );
  });

  test('opens the selected section’s forecast', async () => {
    await launchOnBriefing();
    await selectCocoa();

    await pressButton('Open this forecast');

    expect(screen.getAllByRole('heading')[0]).toHaveTextContent('Cocoa');
  });

  test('offers no commodity switch for a single section', async () => {
    await launchWithFields(({ sections }) => ({ sections: [sections[0]] }));

    expect(screen.queryByLabelText(/^Commodity:/)).toBeNull();
  });

  test('keeps the summary of a section without a forecast', async () => {
    await launchOnBriefing({
      prepareServer: ({ state }) => {
        state.forecasts = [];
      },
    });

    expect(getPart('forecast')).toHaveTextContent(
      /Export tenders lift wheat.*no forecast chart/,
    );
    expect(getPart('drivers')).toHaveTextContent(/No drivers/);
  });

  test('says so if there are no dates and no news', async () => {
    await launchWithFields(() => ({ dates: [], news: [] }));

    expect(getPart('dates')).toHaveTextContent(/No key dates/);
    expect(getPart('news')).toHaveTextContent(/No news/);
  });

  test('truncates a long news list until Show all', async () => {
    await launchWithFields(({ news: [item] }) => ({
      news: Array.from({ length: 9 }, (_, index) => ({
        ...item,
        id: item.id.replace(/\d$/, index),
      })),
    }));
    expect(screen.getAllByTestId('news-card')).toHaveLength(5);

    await pressButton('Show all 9');

    expect(screen.getAllByTestId('news-card')).toHaveLength(9);
  });

  test('opens a link of the overview in the in-app browser', async () => {
    await launchWithFields(() => ({
      generalOverview: 'See [the report](https://ports.example/a?b=1&c=2).',
    }));

    await pressControl('link', 'the report');

    expect(screen.UNSAFE_getByType('iframe').props.src).toBe(
      'https://ports.example/a?b=1&c=2',
    );
  });

  test('pull to refresh shows a correction', async () => {
    const { server } = await launchOnBriefing();
    server.state.briefings[0].overview = 'Corrected text.';

    await pullToRefresh('briefing-detail');

    expect(screen.getByText('Corrected text.')).toBeOnTheScreen();
  });
});

describe('15 sections', () => {
  const queryOverviews = () => screen.queryAllByText(/^Offers firmed/);

  beforeEach(() =>
    launchOnBriefing({
      login: TEST_LOGINS.everything,
      beforeLaunch: publishYearOfContent,
    }),
  );

  test('start collapsed', () => {
    expect(screen.getAllByTestId('commodity-overview')).toHaveLength(15);
    expect(queryOverviews()).toHaveLength(0);
  });

  test('expand individually', async () => {
    await pressButton(/Gouda/);

    expect(queryOverviews()).toHaveLength(1);
  });

  test('expand and collapse together', async () => {
    await pressButton('Expand all');
    expect(queryOverviews()).toHaveLength(15);

    await pressButton('Collapse all');
    expect(queryOverviews()).toHaveLength(0);
  });
});

describe('jump chips', () => {
  const PART_HEIGHTS = {
    overview: 900,
    forecast: 400,
    drivers: 200,
    dates: 150,
    news: 150,
  };
  const MAX_OFFSET = 1200;

  const scrollToOffset = y =>
    fireEvent.scroll(screen.getByTestId('briefing-detail'), {
      nativeEvent: {
        contentOffset: { y },
        contentSize: { height: 1800 },
        layoutMeasurement: { height: 600 },
      },
    });
  const getActiveChip = () => screen.getByRole('button', { selected: true });

  beforeEach(async () => {
    await launchOnBriefing();
    Object.entries(PART_HEIGHTS).forEach(([name, height]) =>
      fireEvent(getPart(name), 'layout', {
        nativeEvent: { layout: { height } },
      }),
    );
  });

  test('scroll to the top of their part', async () => {
    await pressButton('Drivers');

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      y: 1300,
      animated: false,
    });
  });

  test.each([
    [-150, 'Overview'],
    [850, 'Forecast'],
    [MAX_OFFSET, 'News'],
  ])('offset %i activates %s', (offset, expectedLabel) => {
    scrollToOffset(offset);

    expect(getActiveChip()).toHaveTextContent(expectedLabel);
  });

  test('keep a part active that cannot reach the top, until scrolling back', async () => {
    await pressButton('Dates');
    [500, 1000, MAX_OFFSET].forEach(scrollToOffset);
    expect(getActiveChip()).toHaveTextContent('Dates');

    scrollToOffset(1000);
    expect(getActiveChip()).toHaveTextContent('Forecast');
  });
});
