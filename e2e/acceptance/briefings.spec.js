import { execFileSync } from 'node:child_process';
import { SAMPLE_COMMODITIES } from '../../dev/sample-data/commodities.js';
import { TEST_LOGINS } from '../../dev/testLogins.js';
import {
  enableAirplaneMode,
  openTab,
  pressButton,
  signIn,
} from '../support/app.js';
import { callProvider, createUser } from '../support/backend.js';
import { openBriefing } from '../support/content.js';
import { expect, test } from '../support/fixtures.js';

const OTHER_COMMODITY_PATTERN = new RegExp(
  SAMPLE_COMMODITIES.filter(({ code }) => !['WHEAT', 'COCOA'].includes(code))
    .map(({ name }) => `\\b${name}\\b`)
    .join('|'),
  'i',
);

// The PDF breaks lines, and the screen has non-breaking spaces in dates and prices.
const normalizeWhitespace = text => text.replace(/\s+/g, ' ');

const openLatestBriefing = async page => {
  const user = await createUser(TEST_LOGINS.wheatAndCocoa);
  await signIn(page, user);
  await openTab(page, 'Briefings');
  await openBriefing(page);
  return user;
};

/** Presses Share, and returns the shared file with its text. */
const sharePdf = async page => {
  const listSharedFiles = () =>
    page.evaluate(() => window.sheafServices.share.getSharedFiles());
  const { length: fileCount } = await listSharedFiles();
  await pressButton(page, 'Share');
  await expect.poll(listSharedFiles).toHaveLength(fileCount + 1);

  const file = (await listSharedFiles()).at(-1);
  const base64 = await page.evaluate(path => {
    const bytes = window.sheafServices.files.readBytes(path);
    return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
  }, file.path);
  // pdftotext exits with an error unless its input is a valid PDF.
  const text = execFileSync('pdftotext', ['-', '-'], {
    input: Buffer.from(base64, 'base64'),
    encoding: 'utf8',
  });
  return { ...file, text: normalizeWhitespace(text) };
};

test('acceptance check 4: briefing shares as PDF', async ({ page }) => {
  await openLatestBriefing(page);

  const { path, mimeType, text } = await sharePdf(page);

  expect(mimeType).toBe('application/pdf');
  expect(path).toMatch(/\/Sheaf briefing \d{4} week \d+\.pdf$/);
  const sections = page.getByTestId('commodity-overview');
  await expect(sections).toHaveCount(2);
  for (const section of await sections.all()) {
    const paragraph = await section.getByTestId('p').first().innerText();
    expect(text).toContain(normalizeWhitespace(paragraph));
  }
  expect(text).toContain('not investment advice');
  expect(text).not.toMatch(OTHER_COMMODITY_PATTERN);
});

test('a downloaded PDF shares offline after a relaunch', async ({ page }) => {
  await openLatestBriefing(page);
  const onlineFile = await sharePdf(page);

  await enableAirplaneMode(page);
  await page.reload();
  await openTab(page, 'Briefings');
  await openBriefing(page);

  expect(await sharePdf(page)).toEqual(onlineFile);
});

test('a changed briefing is downloaded again', async ({ page }) => {
  const { id } = await openLatestBriefing(page);
  await sharePdf(page);

  await callProvider('PATCH', `/users/${id}`, {
    entitlements: ['WHEAT', 'COCOA', 'GOUDA'],
  });

  expect((await sharePdf(page)).text).toContain('Gouda');
});

test('the chips jump to a part and follow the scroll position', async ({
  page,
}) => {
  await openLatestBriefing(page);

  await pressButton(page, 'Dates');
  await expect(page.getByRole('heading', { name: 'Dates' })).toBeInViewport();
  await page.getByRole('heading', { name: 'Dates' }).hover();
  await page.mouse.wheel(0, -5000);

  await expect(page.getByRole('button', { name: 'Overview' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});
