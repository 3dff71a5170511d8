import { SAMPLE_COMMODITIES } from './sample-data/commodities.js';

const COMMODITY_CODES = SAMPLE_COMMODITIES.map(({ code }) => code);

const createLogin = (mailbox, displayName, entitlements) => ({
  email: `${mailbox}@example.com`,
  password: 'sheaf-dev-password',
  displayName,
  company: 'Example Foods',
  entitlements,
});

export const TEST_LOGINS = {
  everything: createLogin('everything', 'Demo Client', [
    ...COMMODITY_CODES,
    'reaction_lab',
    'seasonal',
  ]),
  wheatAndCocoa: createLogin('wheat-cocoa', 'Bakery Buyer', ['WHEAT', 'COCOA']),
  noSeasonal: createLogin('no-seasonal', 'Category Manager', [
    ...COMMODITY_CODES,
    'reaction_lab',
  ]),
  noAccess: createLogin('no-access', 'Former Client', []),
};
