export const REVEAL_INTERVAL_MS = 25;

/** Each step emits this share of the buffered words, so a long answer is not slow. */
const BUFFER_SHARE_PER_STEP = 1 / 16;

const WORD_PATTERN = /\S+\s*|\s+/g;

/**
 * Spreads text that arrives in bursts over short intervals. It emits whole
 * words, so that it never shows a part of a figure.
 *
 * @param {(text: string) => void} emitText
 */
export const createTextPacer = emitText => {
  const words = [];
  let timer = null;
  let resolveDrained;

  /** Discards the buffered text. */
  const clearBuffer = () => {
    clearInterval(timer);
    timer = null;
    words.length = 0;
    resolveDrained?.();
  };

  const emitWords = wordCount => {
    emitText(words.splice(0, wordCount).join(''));
    if (words.length === 0) {
      clearBuffer();
    }
  };

  const appendText = text => {
    words.push(...(text.match(WORD_PATTERN) ?? []));
    timer ??= setInterval(
      () => emitWords(Math.ceil(words.length * BUFFER_SHARE_PER_STEP)),
      REVEAL_INTERVAL_MS,
    );
  };

  /** Emits the buffered text at once. */
  const flushBuffer = () => emitWords(words.length);

  const waitUntilDrained = () =>
    new Promise(resolve => {
      resolveDrained = resolve;
      if (words.length === 0) {
        resolve();
      }
    });

  return { appendText, flushBuffer, clearBuffer, waitUntilDrained };
};
