export default {
  title: 'Assistant',
  subtitle: 'From your provider’s data',
  newConversation: 'New conversation',
  openHistory: 'Conversation history',
  welcome: {
    title: 'Ask about your markets',
    commodityTitle: 'Ask about {{name}}',
    message:
      'Forecasts, drivers, comparisons and news, with a chart where it helps.',
  },
  starters: {
    forecast: 'Chart {{name}} path',
    ranking: 'Which market rises most?',
    comparison: 'Compare {{name}} and {{otherName}}',
    drivers: 'What drives {{name}}?',
    revision: 'What changed for {{name}}?',
    reaction: '{{driver}} +10% for {{name}}',
    seasonal: 'Seasonal pattern of {{name}}',
    keyDates: 'What’s due this week?',
    news: 'Any news on {{name}}?',
  },
  resetReasons: {
    accessChanged:
      'Your access changed, so this is a new conversation. Earlier ones are in your history.',
    deleted: 'That conversation was deleted, so this is a new one.',
  },
  thread: {
    subject: 'this conversation',
    questionPrefix: 'You asked:',
    showEarlier: 'Show earlier messages',
    scrollToEnd: 'Scroll to the end',
  },
  answer: {
    pending: 'Preparing the answer',
    interpretation: 'Understood as: {{label}}',
    stopped: 'You stopped this answer.',
    errors: {
      interrupted: 'The connection dropped before the answer was complete.',
      invalid_request: 'We couldn’t read that question. Try typing it again.',
      not_found: 'This question wasn’t answered.',
      rate_limited: 'Question limit reached.',
    },
  },
  chart: {
    level: 'Level',
    titleWithUnit: '{{title}}, {{unit}}',
    summary:
      '{{title}}: a line chart of {{names}} from {{startDate}} to {{endDate}}.',
  },
  composer: {
    label: 'Your question',
    send: 'Send',
    stop: 'Stop',
    offline: 'Offline – the assistant needs a connection.',
    limitReached: 'Question limit reached. Ask again at {{time}}.',
    noQuestionsLeft: 'That was your last question for now',
    questionsLeft_one: '{{count}} question left this hour',
    questionsLeft_other: '{{count}} questions left this hour',
    length: '{{length}} / {{maxLength}}',
    tooLong: 'Shorten your question to send it.',
  },
  history: {
    title: 'Conversations',
    subject: 'your conversations',
    current: '{{time}} · Open now',
    delete: 'Delete {{title}}',
    empty: {
      title: 'No conversations yet',
      message:
        'Your questions and their answers are kept here until you sign out.',
      action: 'Ask a question',
    },
    deleteDialog: {
      title: 'Delete this conversation?',
      message: '“{{title}}” and its answers will be deleted for good.',
      confirm: 'Delete',
    },
  },
};
