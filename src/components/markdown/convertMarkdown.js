import { Marked } from 'marked';

import { insertNonBreakingSpaces } from '../../format';

import { isWebUrl } from '../../format';

/** An override that returns false defers to marked's implementation. */
const USE_DEFAULT = false;

const marked = new Marked({
  // Without its HTML tokenizers, marked escapes tags like any other text.
  tokenizer: { html: () => undefined, tag: () => undefined },
  walkTokens(token) {
    if (token.type === 'text') {
      token.text = insertNonBreakingSpaces(token.text);
    }
  },
  renderer: {
    link({ href, tokens }) {
      return isWebUrl(href) ? USE_DEFAULT : this.parser.parseInline(tokens);
    },
    image({ tokens }) {
      return this.parser.parseInline(tokens);
    },
    checkbox: ({ checked }) => (checked ? '[x] ' : '[ ] '),
  },
});

/**
 * Converts `markdown` to HTML in which raw HTML is text, an image is its
 * alternative text, and only http(s) links are anchors.
 */
export const convertMarkdown = markdown => marked.parse(markdown);
