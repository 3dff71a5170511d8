export default {
  week: 'Week {{isoWeek}}',
  list: {
    subject: 'your briefings',
    unreadCount: '{{count}} unread',
    allRead: 'You’re up to date',
    markAllRead: 'Mark all as read',
    empty: {
      title: 'No briefings yet',
      message:
        'Your provider publishes one each week. Pull down to check again.',
    },
  },
  detail: {
    title: 'Briefing',
    subject: 'this briefing',
    markets_one: 'Your market',
    markets_other: 'Your markets',
    pathChange: '4-week forecast',
    expandAll: 'Expand all',
    collapseAll: 'Collapse all',
    showAll: 'Show all {{count}}',
    commodity: 'Commodity',
    selectedCommodity: 'Commodity: {{name}}',
    forecastCaption: 'in 4 weeks · forecast of {{date}}',
    openForecast: 'Open this forecast',
    noForecast: 'There is no forecast chart for this week.',
    noDrivers: 'No drivers were published for this week.',
    noDates: 'No key dates in this briefing.',
    noNews: 'No news in this briefing.',
  },
  parts: {
    overview: 'Overview',
    forecast: 'Forecast',
    drivers: 'Drivers',
    dates: 'Dates',
    news: 'News',
  },
  share: {
    action: 'Share',
    preparing: 'Preparing PDF…',
    downloading: 'Downloading PDF… {{percent}}',
    title: 'Sheaf briefing, week {{isoWeek}} of {{isoYear}}',
    fileName: 'Sheaf briefing {{isoYear}} week {{isoWeek}}.pdf',
    notDownloaded:
      'You’re offline, and the latest PDF of this briefing isn’t on this phone yet. Reconnect to share it.',
    interrupted:
      'The download didn’t finish. Check your connection and try again.',
  },
};
