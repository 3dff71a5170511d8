import { TEST_LOGINS } from '../../dev/testLogins.js';
import { signIn } from '../support/app.js';
import { createUser } from '../support/backend.js';
import { expect, test } from '../support/fixtures.js';
import {
  dragHorizontally,
  openTool,
  selectCommodity,
  submitField,
  waitForResult,
} from '../support/tools.js';

const openToolAs = async (page, login, name) => {
  await signIn(page, await createUser(login));
  await openTool(page, name);
};

/** Returns a list that receives the body of each later request to `path`. */
const recordRequestBodies = (page, path) => {
  const bodies = [];
  page.on('request', request => {
    if (request.url().endsWith(path)) {
      bodies.push(request.postDataJSON());
    }
  });
  return bodies;
};

const readNumber = async (locator, pattern) => {
  const [text] = (await locator.textContent()).match(pattern);
  return Number(text.replace('−', '-').replaceAll(',', ''));
};

test('acceptance check 8: Reaction Lab validates input', async ({ page }) => {
  await openToolAs(page, TEST_LOGINS.noSeasonal, 'Reaction Lab');
  await waitForResult(page);
  const bodies = recordRequestBodies(page, '/api/reaction');

  await submitField(page, 'Shock in percent', '70');
  await expect(page.getByRole('alert')).toContainText(
    'Enter a number from −50 to +50.',
  );

  await submitField(page, 'Shock in percent', '-12,5');
  await expect(page.getByText(/^A −12\.5% shock/)).toBeVisible();
  expect(bodies.map(({ shockPct }) => shockPct)).toEqual([-12.5]);
});

test('acceptance check 9: the screen of a locked tool is gated', async ({
  page,
}) => {
  const bodies = recordRequestBodies(page, '/api/seasonal');

  await openToolAs(page, TEST_LOGINS.noSeasonal, 'Seasonal Analysis');

  await expect(
    page.getByRole('heading', { name: 'Not included in your access.' }),
  ).toBeVisible();
  expect(bodies).toEqual([]);
});

test('the cost impact is the price difference times the volume in each unit', async ({
  page,
}) => {
  await openToolAs(page, TEST_LOGINS.everything, 'Reaction Lab');

  for (const [name, unitsPerTonne] of [
    ['Wheat', 1],
    ['Raw milk', 10],
    ['Pork', 1000],
  ]) {
    await selectCommodity(page, name);
    await waitForResult(page);
    const responsePromise = page.waitForResponse('**/api/reaction');
    await submitField(page, 'Volume', '200');
    const result = await (await responsePromise).json();

    const cost = await readNumber(
      page.getByTestId('cost-result'),
      /^[+−][\d,]+/,
    );
    const { date } = result.horizons.find(item => item.horizonWeeks === 12);
    const computeCost = path =>
      Math.round(
        path.find(point => point.date === date).p50 * 200 * unitsPerTonne,
      );
    expect(cost).toBe(
      computeCost(result.shifted) - computeCost(result.baseline),
    );
  }
});

test('the years slider submits once, on release', async ({ page }) => {
  await openToolAs(page, TEST_LOGINS.everything, 'Seasonal Analysis');
  await waitForResult(page);
  const bodies = recordRequestBodies(page, '/api/seasonal');

  await dragHorizontally(page, 'years-slider', 0);
  await expect(page.getByText('3 years', { exact: true })).toBeVisible();
  expect(bodies).toEqual([]);
  await page.mouse.up();

  await expect(page.getByText('3-year average')).toBeVisible();
  expect(bodies).toEqual([{ commodityCode: 'WHEAT', years: 3 }]);
});
