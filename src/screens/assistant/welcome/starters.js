import { formatInlineName } from '../../../format';

const MAX_STARTER_COUNT = 4;

const findComparable = (commodity, commodities) => {
  const others = commodities.filter(({ code }) => code !== commodity.code);
  return (
    others.find(({ category }) => category === commodity.category) ?? others[0]
  );
};

const findShockableDriver = forecast =>
  forecast?.drivers.find(
    ({ elasticity, halfLifeWeeks }) => elasticity && halfLifeWeeks,
  );

/**
 * Selects starter questions that the user's access can answer. Each is
 * `{key, icon, values}`, where `key` and `values` are for `starters` in the
 * assistant namespace.
 *
 * @param {object} options
 * @param {{commodity: object, forecast?: object}} [options.subject] The market that the questions name.
 * @param {object[]} options.commodities The entitled commodities that have a forecast.
 * @param {boolean} options.isSubjectOnly Omits the questions about all markets.
 */
export const selectStarters = ({
  subject,
  commodities,
  isSubjectOnly,
  hasReactionLab,
  hasSeasonal,
}) => {
  const keyDates = { key: 'keyDates', icon: 'calendar' };
  if (!subject) {
    return [keyDates];
  }

  const other = findComparable(subject.commodity, commodities);
  const driver = hasReactionLab
    ? findShockableDriver(subject.forecast)
    : undefined;
  const values = {
    name: formatInlineName(subject.commodity),
    otherName: other && formatInlineName(other),
    driver: driver?.name,
  };
  const createStarter = (key, icon) => ({ key, icon, values });

  const forecast = createStarter('forecast', 'chart-line');
  const drivers = createStarter('drivers', 'swap-vertical');
  const revision = createStarter('revision', 'update');
  const seasonal =
    hasSeasonal && createStarter('seasonal', 'calendar-sync-outline');
  const candidates = isSubjectOnly
    ? [
        forecast,
        drivers,
        driver && createStarter('reaction', 'flask-outline'),
        seasonal,
        revision,
        createStarter('news', 'newspaper-variant-outline'),
      ]
    : [
        forecast,
        other && createStarter('ranking', 'podium'),
        other && createStarter('comparison', 'compare-horizontal'),
        seasonal,
        keyDates,
        drivers,
        revision,
      ];
  return candidates.filter(Boolean).slice(0, MAX_STARTER_COUNT);
};
