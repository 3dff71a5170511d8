import { addWeeks } from '../dates';
import { createId } from '../stub-server/fixtures/ids';

const WEEK_COUNT = 52;
const SECTION_OVERVIEW = 'Offers firmed by €2 on steady export demand. '.repeat(
  20,
);

/** Gives the stub 52 briefings on all commodities, and a news item per section. */
export const publishYearOfContent = ({ server: { state } }) => {
  const [briefing] = state.briefings;
  const [newsItem] = state.news;
  const codes = state.commodities.map(({ code }) => code);

  state.briefings = Array.from({ length: WEEK_COUNT }, (_, index) => ({
    ...briefing,
    id: createId('briefing', index),
    weekStart: addWeeks(briefing.weekStart, -index),
    sections: codes.map(commodityCode => ({
      ...briefing.sections[0],
      commodityCode,
      overview: SECTION_OVERVIEW,
    })),
  }));
  state.news = Array.from(
    { length: WEEK_COUNT * codes.length },
    (_, index) => ({
      ...newsItem,
      id: createId('news', index),
      commodityCodes: [codes[index % codes.length]],
    }),
  );
};
