import { i18n } from '../../i18n';

const t = i18n.getFixedT(null, 'notifications');

const createText = ({ kind, commodityNames, isoWeek }) => {
  const commodityList = commodityNames.join(', ');
  if (kind === 'briefing') {
    return { title: t('briefingTitle', { isoWeek }), body: commodityList };
  }
  return {
    title: t('forecastTitle', { count: commodityNames.length }),
    body: commodityList,
  };
};

/** Creates what the notifier displays. It has no prices: a locked phone shows it. */
export const createNotificationContent = notification => ({
  ...createText(notification),
  id: String(notification.id),
  timestamp: Date.parse(notification.createdAt),
  channelName: t('channelName'),
  payload: notification,
});
