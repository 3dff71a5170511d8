import { screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';

import { renderWithProviders } from '../../../dev/testing/renderWithProviders';
import Markdown from './Markdown';

const renderMarkdown = text => renderWithProviders(<Markdown text={text} />);

const TABLE = '| Port | Price |\n| --- | ---: |\n| Rouen | **€231.50** |';

test('selects bold by font family, without fontWeight', async () => {
  await renderMarkdown('Wheat is **firmer**.');

  expect(screen.getByText('firmer')).toHaveStyle({ fontFamily: 'Inter-Bold' });
  expect(JSON.stringify(screen.toJSON())).not.toContain('fontWeight');
});

test('exposes a heading to screen readers', async () => {
  await renderMarkdown('## Outlook');

  expect(screen.getByRole('header', { name: 'Outlook' })).toBeOnTheScreen();
});

test('numbers an ordered list from its start value', async () => {
  await renderMarkdown('9. Freight\n10. Energy');

  expect(screen.root).toHaveTextContent('9.Freight10.Energy');
});

test('nests a list inside an item', async () => {
  await renderMarkdown('- Ports\n  - Rouen\n- Mills');

  const [firstItem] = screen.getAllByTestId('li');
  expect(within(firstItem).getByText('Rouen')).toBeOnTheScreen();
  expect(screen.getAllByText('•')).toHaveLength(3);
});

test('renders the cells of a table with their inline markup', async () => {
  await renderMarkdown(TABLE);

  expect(screen.getAllByRole('columnheader')).toHaveLength(2);
  expect(screen.getByText('€231.50')).toHaveStyle({ fontFamily: 'Inter-Bold' });
});

test('applies the alignment of a table column', async () => {
  await renderMarkdown(TABLE);

  expect(screen.getByRole('cell', { name: '€231.50' })).toHaveStyle({
    textAlign: 'right',
  });
});

test('keeps the empty and omitted cells of a table', async () => {
  await renderMarkdown('| | B | C |\n| - | - | - |\n| | 2 |\n| 1 | | 3 | 4 |');

  expect(screen.getAllByRole('columnheader')).toHaveLength(3);
  expect(screen.getAllByRole('cell')).toHaveLength(6);
});

test.each([
  '<script>alert(1)</script>',
  'Stocks <b>fell</b> & rose',
  '<img src="https://images.example/a.png">',
  '<a href="tel:1">call</a>',
  '<!-- draft -->',
])('shows the raw HTML %s as text', async text => {
  await renderMarkdown(text);

  expect(screen.root).toHaveTextContent(text);
});

test('replaces an image with its alternative text', async () => {
  await renderMarkdown('![Harvest map](https://images.example/map.png)');

  expect(screen.getByText('Harvest map')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test.each(['tel:123', 'sheaf://forecasts', 'mailto:a@example.com', '/report'])(
  'shows a link to %s as plain text',
  async url => {
    await renderMarkdown(`[the report](${url})`);

    expect(screen.getByText('the report')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  },
);
