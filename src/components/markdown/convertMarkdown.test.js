import fc from 'fast-check';

import { convertMarkdown } from './convertMarkdown';

const ALLOWED_TAG_PATTERN =
  /^<(\/?(p|h[1-6]|strong|em|del|code|pre|blockquote|hr|br|ul|ol|li|table|thead|tbody|tr|th|td)|\/a|a href="https?:\/\/[^"]*"( title="[^"]*")?|code class="[^"]*"|ol start="\d+")>$/;

const FRAGMENTS = [
  ...['<img src=x>', '<pre>', '<kbd>', '</code>', '<div', '<!--', '<', '>'],
  ...['[', '![', '](', ')', 'https://news.example/a', 'tel:1', '[a]: '],
  ...[
    '\n',
    '\n\n',
    ' ',
    '"',
    '`',
    '```',
    '**',
    '- [ ] ',
    '# ',
    '|',
    '|-|',
    'a',
  ],
];

test('emits only text elements and http(s) anchors for any input', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...FRAGMENTS), { maxLength: 16 }),
      fragments => {
        const tags = convertMarkdown(fragments.join('')).match(/<[^>]*>?/g);

        expect(
          (tags ?? []).filter(tag => !ALLOWED_TAG_PATTERN.test(tag)),
        ).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});

// Fails if Babel rewrites the `u` flag of marked's regular expressions.
test('closes bold after a character outside the Basic Multilingual Plane', () => {
  expect(convertMarkdown('**Firmer 📈**')).toBe(
    '<p><strong>Firmer 📈</strong></p>\n',
  );
});
