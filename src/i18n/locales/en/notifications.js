export default {
  channelName: 'Forecasts and briefings',
  briefingTitle: 'New briefing for week {{isoWeek}}',
  forecastTitle_one: 'New forecast',
  forecastTitle_other: '{{count}} new forecasts',
  invalidLink: 'We couldn’t open that link. Check that it’s complete.',
  prompt: {
    title: 'Know when it’s published',
    message:
      'Get a notification for new briefings and forecasts in your markets.',
    accept: 'Notify me',
    decline: 'Not now',
  },
  setting: {
    description: 'New forecasts and briefings',
    denied: 'Allow notifications in your phone’s settings',
  },
};
