import { parseAnswer } from './answerMarkup';

const getVisibleText = (text, options) =>
  parseAnswer(text, options)
    .flatMap(({ spans }) => spans.map(span => span.text))
    .join('');

test('splits paragraphs, list items and bold spans', () => {
  expect(parseAnswer('Risers:\n\n• Corn: **+2.4%**')).toEqual([
    { isListItem: false, spans: [{ text: 'Risers:', isBold: false }] },
    {
      isListItem: true,
      spans: [
        { text: 'Corn: ', isBold: false },
        { text: '+2.4%', isBold: true },
      ],
    },
  ]);
});

test('every prefix of an answer shows a prefix of its final text', () => {
  const answer = 'Up **2.4%** to **€209.09**.';
  const expectedText = 'Up 2.4% to €209.09.';

  Array.from(answer).forEach((_character, index) => {
    const text = getVisibleText(answer.slice(0, index), { isPartial: true });
    expect(text).toBe(expectedText.slice(0, text.length));
  });
});

test('keeps other markup and a final asterisk as text', () => {
  const answer = '<b>Stocks</b> _fall_ [more](https://example.com) 5*';

  expect(getVisibleText(answer)).toBe(answer);
});

test('prevents a line break inside a price or a date', () => {
  expect(getVisibleText('210 EUR/t by 9 July')).toBe(
    '210\u00A0EUR/t by 9\u00A0July',
  );
});
