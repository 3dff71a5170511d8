export default {
  assessments: { bullish: 'Bullish', bearish: 'Bearish', neutral: 'Neutral' },
  feed: {
    subject: 'the news',
    subtitle: 'Assessed for your markets',
    empty: {
      title: 'No news yet',
      message:
        'News about your markets appears here. Pull down to check again.',
    },
    noMatch: {
      title: 'No matching news',
      message: 'Try another market or assessment.',
      action: 'Clear filters',
    },
  },
  filters: {
    allCommodities: 'All',
    assessment: 'Filter by assessment',
    allAssessments: 'All assessments',
    clearAssessment: 'Show all',
    meanings: {
      bullish: 'Points to higher prices',
      bearish: 'Points to lower prices',
      neutral: 'Little effect on prices',
    },
    active: {
      bullish: 'Bullish news only',
      bearish: 'Bearish news only',
      neutral: 'Neutral news only',
    },
  },
  article: {
    title: 'Article',
    openExternally: 'Open in browser',
    openExternallyFailed: 'We couldn’t open your browser.',
    returnToArticle: 'Back to the article',
    failed: {
      title: 'This page didn’t load',
      message: 'Try again, or open it in your browser.',
    },
    offline: {
      title: 'You’re offline',
      message: 'Articles need a connection. Reconnect and try again.',
    },
    unsupported: {
      title: 'This link can’t be opened',
      message: 'Sheaf only opens web pages.',
    },
  },
};
