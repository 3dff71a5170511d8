// Phrases for a driver that rises, falls or is steady. # stands for a percentage.
const VOLUME_PREDICATES = {
  rises: [
    'up #% on the week',
    'running #% ahead of last year',
    'above trade estimates',
    'higher for a third week',
    'at a six-month high',
  ],
  falls: [
    'down #% on the week',
    'running #% behind last year',
    'short of trade estimates',
    'lower for a third week',
    'at a six-month low',
  ],
  steady: [
    'in line with expectations',
    'little changed on the week',
    'close to the five-year average',
  ],
};

const PRICE_PREDICATES = {
  rises: [
    'climb #% in a week',
    'reach a three-month high',
    'extend their rally',
    'firm on tight supply',
    'rebound from recent lows',
  ],
  falls: [
    'drop #% in a week',
    'touch a three-month low',
    'extend their slide',
    'ease in thin trade',
    'give back recent gains',
  ],
  steady: ['hold in a narrow range', 'end the week flat', 'lack direction'],
};

export const NEWS_PHRASES = {
  demand: {
    predicates: VOLUME_PREDICATES,
    rationales: {
      rises: [
        'Stronger buying leaves less for the spot market.',
        'Sellers are well sold and can hold out for more.',
      ],
      falls: [
        'Weaker buying leaves sellers with volume to place.',
        'Buyers are covered and can wait for lower offers.',
      ],
    },
  },
  supply: {
    predicates: VOLUME_PREDICATES,
    rationales: {
      rises: [
        'More supply is competing for the same buyers.',
        'Ample availability caps any rally.',
      ],
      falls: [
        'Buyers are competing for less supply.',
        'Tighter availability supports nearby prices.',
      ],
    },
  },
  crop: {
    predicates: {
      rises: [
        'raised by #%',
        'lifted after new survey',
        'tops trade expectations',
        'revised up again',
        'moves above the five-year average',
      ],
      falls: [
        'cut by #%',
        'lowered after new survey',
        'misses trade expectations',
        'revised down again',
        'slips below the five-year average',
      ],
      steady: [
        'left unchanged',
        'matches expectations',
        'confirmed by new survey',
      ],
    },
    rationales: {
      rises: [
        'A larger harvest eases the supply balance.',
        'Ending stocks look more comfortable.',
      ],
      falls: [
        'A smaller harvest tightens the supply balance.',
        'There is less of a buffer until the next harvest.',
      ],
    },
  },
  cost: {
    predicates: PRICE_PREDICATES,
    rationales: {
      rises: ['Producers will pass higher costs on over the coming months.'],
      falls: ['Lower costs give producers room to accept less.'],
    },
  },
  linked: {
    predicates: PRICE_PREDICATES,
    rationales: {
      rises: ['This market usually follows upward within two weeks.'],
      falls: ['This market usually follows downward within two weeks.'],
    },
  },
  currency: {
    predicates: {
      rises: [
        'gain against the dollar',
        'reach a three-month high',
        'extend its rise',
        'firm on rate outlook',
        'recover lost ground',
      ],
      falls: [
        'slip against the dollar',
        'touch a three-month low',
        'extend its slide',
        'weaken on rate outlook',
        'give back its gains',
      ],
      steady: ['hold steady', 'end the week flat', 'stay in its range'],
    },
    rationales: {
      rises: ['A stronger euro lowers world prices in euro terms.'],
      falls: ['A weaker euro lifts world prices in euro terms.'],
    },
  },
};

export const NEUTRAL_RATIONALES = [
  'Already reflected in prices.',
  'Too small a change to move the market.',
];
