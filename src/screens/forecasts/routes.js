import ForecastDetailScreen from './ForecastDetailScreen';
import ForecastListScreen from './ForecastListScreen';
import TrackRecordScreen from './TrackRecordScreen';

export const routes = [
  { name: 'ForecastList', component: ForecastListScreen },
  { name: 'ForecastDetail', component: ForecastDetailScreen },
  { name: 'TrackRecord', component: TrackRecordScreen },
];
