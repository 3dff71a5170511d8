import { expect } from '@playwright/test';

export const submitCredentials = async (page, { email, password }) => {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
};

export const signIn = async (page, login) => {
  await page.goto('/');
  await submitCredentials(page, login);
  await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
};

export const openTab = (page, name) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

export const setReachability = (page, isReachable) =>
  page.evaluate(
    value => window.sheafServices.network.setReachability(value),
    isReachable,
  );

/** Both the reachability fake and the blocked requests persist across page.reload(). */
export const enableAirplaneMode = async page => {
  await page.route(
    url => url.pathname.startsWith('/api/'),
    route => route.abort('internetdisconnected'),
  );
  await setReachability(page, false);
};

export const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).click();
