import { routes as assistantRoutes } from '../screens/assistant/routes';
import { routes as briefingRoutes } from '../screens/briefings/routes';
import { routes as forecastRoutes } from '../screens/forecasts/routes';
import { routes as moreRoutes } from '../screens/more/routes';
import { routes as newsRoutes } from '../screens/news/routes';
import { routes as reactionRoutes } from '../screens/reaction/routes';
import { routes as seasonalRoutes } from '../screens/seasonal/routes';

const ROUTES = [
  ...forecastRoutes,
  ...briefingRoutes,
  ...newsRoutes,
  ...assistantRoutes,
  ...reactionRoutes,
  ...seasonalRoutes,
  ...moreRoutes,
];

const TAB_DEFINITIONS = [
  {
    name: 'ForecastsTab',
    rootRouteName: 'ForecastList',
    labelKey: 'tabs.forecasts',
    icon: 'chart-timeline-variant',
    selectedIcon: 'chart-timeline-variant',
  },
  {
    name: 'BriefingsTab',
    rootRouteName: 'BriefingList',
    labelKey: 'tabs.briefings',
    icon: 'file-document-outline',
    selectedIcon: 'file-document',
  },
  {
    name: 'NewsTab',
    rootRouteName: 'NewsFeed',
    labelKey: 'tabs.news',
    icon: 'newspaper-variant-outline',
    selectedIcon: 'newspaper-variant',
  },
  {
    name: 'AssistantTab',
    rootRouteName: 'Assistant',
    labelKey: 'tabs.assistant',
    icon: 'message-text-outline',
    selectedIcon: 'message-text',
  },
  {
    name: 'MoreTab',
    rootRouteName: 'More',
    labelKey: 'tabs.more',
    icon: 'dots-horizontal-circle-outline',
    selectedIcon: 'dots-horizontal-circle',
  },
];

export const TABS = TAB_DEFINITIONS.map(tab => ({
  ...tab,
  rootRoute: ROUTES.find(route => route.name === tab.rootRouteName),
}));

/** Every tab's stack has these routes, so Back returns to the screen that opened one. */
export const DETAIL_ROUTES = ROUTES.filter(route =>
  TABS.every(tab => tab.rootRoute !== route),
);
