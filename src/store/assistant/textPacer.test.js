import fc from 'fast-check';
import { createTextPacer, REVEAL_INTERVAL_MS } from './textPacer';

const startPacer = (...deltas) => {
  const emittedTexts = [];
  const pacer = createTextPacer(text => emittedTexts.push(text));
  deltas.forEach(pacer.appendText);
  return { pacer, emittedTexts };
};

beforeEach(() => jest.useFakeTimers());

test('emits any deltas unchanged and in order', () => {
  fc.assert(
    fc.property(
      fc.array(fc.oneof(fc.string(), fc.string({ unit: 'binary' }))),
      deltas => {
        const { emittedTexts } = startPacer(...deltas);
        jest.runAllTimers();
        expect(emittedTexts.join('')).toBe(deltas.join(''));
      },
    ),
    { seed: 1 },
  );
});

test('emits a figure whole', () => {
  const { emittedTexts } = startPacer('to 4,209.09 EUR/t');

  jest.runAllTimers();

  expect(emittedTexts).toEqual(['to ', '4,209.09 ', 'EUR/t']);
});

test('needs fewer than 60 steps for 300 words', () => {
  const { emittedTexts } = startPacer('word '.repeat(300));

  jest.runAllTimers();

  expect(emittedTexts.length).toBeLessThan(60);
});

test('is drained only after the last word', async () => {
  const onDrained = jest.fn();
  startPacer('two words').pacer.waitUntilDrained().then(onDrained);
  await jest.advanceTimersByTimeAsync(REVEAL_INTERVAL_MS);
  expect(onDrained).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(REVEAL_INTERVAL_MS);

  expect(onDrained).toHaveBeenCalledTimes(1);
});

test('emits nothing after its buffer is cleared', () => {
  const { pacer, emittedTexts } = startPacer('two words');

  pacer.clearBuffer();
  jest.runAllTimers();

  expect(emittedTexts).toEqual([]);
});
