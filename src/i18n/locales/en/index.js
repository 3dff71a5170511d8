import assistant from './assistant';
import auth from './auth';
import briefings from './briefings';
import charts from './charts';
import common from './common';
import forecasts from './forecasts';
import lock from './lock';
import more from './more';
import news from './news';
import notifications from './notifications';
import reaction from './reaction';
import seasonal from './seasonal';
import tools from './tools';

export default {
  assistant,
  auth,
  briefings,
  charts,
  common,
  forecasts,
  lock,
  more,
  news,
  notifications,
  reaction,
  seasonal,
  tools,
};
