export default {
  appName: 'Sheaf',
  disclaimer: 'Market analysis, not investment advice.',
  loading: 'Loading',
  locked: 'Locked',
  unread: 'Unread',
  notEntitled: 'Not included in your access.',
  offlineBanner: 'Offline – data as of {{time}}.',
  refreshFailedBanner: 'Couldn’t refresh – data as of {{time}}.',
  actions: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    retry: 'Retry',
    save: 'Save',
    signOut: 'Sign out',
  },
  tabs: {
    forecasts: 'Forecasts',
    briefings: 'Briefings',
    news: 'News',
    assistant: 'Assistant',
    more: 'More',
    withUnreadCount: '{{label}}, {{count}} unread',
  },
  nextPage: {
    offline: 'Reconnect to load older items.',
    failed: 'We couldn’t load older items.',
  },
  signOutDialog: {
    title: 'Sign out?',
    message:
      'Your assistant conversations from this sign-in will be deleted, and saved content will be removed from this phone.',
  },
  errors: {
    defaultSubject: 'this page',
    offline: {
      title: 'You’re offline',
      message: 'We couldn’t load {{subject}}. Reconnect and try again.',
      action: 'We couldn’t reach Sheaf. Check your connection and try again.',
    },
    timeout: {
      title: 'This is taking too long',
      message:
        'We couldn’t load {{subject}}. Check your connection and try again.',
      action: 'This is taking too long. Check your connection and try again.',
    },
    notEntitled: {
      title: '$t(common:notEntitled)',
      message: 'Contact your provider to add it.',
      action: '$t(common:notEntitled)',
    },
    notFound: {
      title: 'No longer available',
      message: 'Your provider may have withdrawn it.',
      action: 'This is no longer available.',
    },
    rateLimited: {
      title: 'Too many requests',
      message: 'Wait a moment, then try again.',
      action: 'Too many attempts. Wait a few minutes, then try again.',
      actionWithTime: 'Too many attempts. Try again from {{time}}.',
    },
    unexpected: {
      title: 'Something went wrong',
      message: 'We couldn’t load {{subject}}. Try again in a moment.',
      action: 'Something went wrong. Try again in a moment.',
    },
  },
  units: {
    t: 't',
    '100kg': '100 kg',
    kg: 'kg',
    lb: 'lb',
    cwt: 'cwt',
    short_ton: 'short ton',
    bu: 'bu',
  },
  time: {
    justNow: 'just now',
    minutesAgo: '{{count}} min ago',
    hoursAgo: '{{count}} h ago',
    today: 'Today',
    yesterday: 'Yesterday',
  },
  weeks_one: '{{count}} week',
  weeks_other: '{{count}} weeks',
};
