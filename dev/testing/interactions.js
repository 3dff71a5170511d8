import { fireEvent, screen } from '@testing-library/react-native';

import { flushAsyncWork } from './flushAsyncWork';

/** Presses a control and waits for the requests and renders that follow. */
export const pressControl = async (role, name) => {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushAsyncWork();
};

export const pressButton = name => pressControl('button', name);

/** The name of a tab can end in its unread count. */
export const openTab = name => pressControl('tab', new RegExp(`^${name}`));

export const fillField = async (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushAsyncWork();
};

export const submitCredentials = async ({ email, password }) => {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
};
