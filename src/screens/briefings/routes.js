import BriefingDetailScreen from './BriefingDetailScreen';
import BriefingListScreen from './BriefingListScreen';

export const routes = [
  { name: 'BriefingList', component: BriefingListScreen },
  { name: 'BriefingDetail', component: BriefingDetailScreen },
];
