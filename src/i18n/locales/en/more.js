export default {
  sections: {
    tools: 'Tools',
    account: 'Account',
    settings: 'Settings',
    privacy: 'Privacy and legal',
  },
  tools: {
    reaction_lab: {
      title: 'Reaction Lab',
      description: 'Test a shock against the forecast',
    },
    seasonal: {
      title: 'Seasonal Analysis',
      description: 'See when prices usually rise and fall',
    },
  },
  access: {
    title: 'Your access',
    marketCount_one: '{{count}} market',
    marketCount_other: '{{count}} markets',
    toolCount_zero: 'no tools',
    toolCount_one: '{{count}} tool',
    toolCount_other: '{{count}} tools',
    markets: 'Markets',
    note: 'Your provider sets your access. Contact them to add a market or a tool.',
  },
  email: 'Signed in as',
  appLock: 'App lock',
  notifications: 'Notifications',
  appearance: {
    title: 'Appearance',
    system: 'Same as phone',
    light: 'Light',
    dark: 'Dark',
  },
  disclaimer: {
    title: 'Disclaimer',
    scope:
      'Forecasts, briefings, news assessments, tools and assistant answers are for information. Nothing in Sheaf is a recommendation to buy, sell or hedge.',
    uncertainty:
      'Forecasts are estimates. Prices can end outside the ranges shown, and past accuracy is no guarantee for the future.',
    responsibility:
      'Prices are your provider’s benchmarks on the date shown, not live quotes. Check current prices before you fix a contract.',
  },
  deletion: {
    title: 'Request data deletion',
    requested: 'Requested on {{date}}.',
    dialogTitle: 'Request data deletion?',
    dialogMessage:
      'Your provider will delete your account and its data. You can request this once.',
    confirm: 'Request',
  },
  version: 'Sheaf {{version}}',
};
