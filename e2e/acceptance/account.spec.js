import { TEST_LOGINS } from '../../dev/testLogins.js';
import { openTab, signIn, submitCredentials } from '../support/app.js';
import { callProvider, createUser, listMail } from '../support/backend.js';
import { expect, test } from '../support/fixtures.js';

const NEW_PASSWORD = 'a new password';

const getButton = (page, name) => page.getByRole('button', { name });

const submitMailedCode = async (page, email) => {
  await expect.poll(() => listMail(email)).toHaveLength(1);
  const [{ text }] = await listMail(email);
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(text.match(/\b\d{4} ?\d{4}\b(?!@)/)[0]);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').click();
};

test('acceptance check 9: locked tools are gated', async ({ page }) => {
  await signIn(page, await createUser(TEST_LOGINS.noSeasonal));

  await openTab(page, 'More');

  await expect(getButton(page, 'Seasonal Analysis')).toContainText('Locked');
  await expect(getButton(page, 'Reaction Lab')).not.toContainText('Locked');
  await expect(page.getByText('Not included in your access.')).toBeVisible();
});

test('acceptance check 10: wrong password is rejected', async ({ page }) => {
  const { email } = await createUser(TEST_LOGINS.everything);
  await page.goto('/');

  await submitCredentials(page, { email, password: 'wrong-password' });

  await expect(page.getByText('Email or password incorrect.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('acceptance check 11: deletion request is recorded', async ({
  page,
  timezoneId,
}) => {
  const user = await createUser(TEST_LOGINS.wheatAndCocoa);
  await signIn(page, user);
  await openTab(page, 'More');

  await getButton(page, 'Request data deletion').click();
  await getButton(page, /^Request$/).click();

  await expect(page.getByText('Requested on')).toBeVisible();
  const { items } = await callProvider('GET', '/users');
  const { deletionRequestedAt } = items.find(({ id }) => id === user.id);
  const expectedDate = new Date(deletionRequestedAt).toLocaleDateString(
    'en-GB',
    { dateStyle: 'long', timeZone: timezoneId },
  );
  await expect(page.getByText(`Requested on ${expectedDate}.`)).toBeVisible();
  await expect(getButton(page, 'Request data deletion')).toBeDisabled();
});

test('a mailed code resets a forgotten password', async ({ page }) => {
  const { email } = await createUser(TEST_LOGINS.wheatAndCocoa);
  await page.goto('/');
  await getButton(page, 'Forgot password').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Send code').click();

  await submitMailedCode(page, email);

  await expect(page.getByRole('tablist')).toBeVisible();
});

test('an invitation code sets the first password', async ({ page }) => {
  const { email } = await createUser({
    ...TEST_LOGINS.wheatAndCocoa,
    password: undefined,
  });
  await page.goto('/');
  await getButton(page, 'I have an invitation code').click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);

  await submitMailedCode(page, email);

  await expect(page.getByRole('tablist')).toBeVisible();
});
