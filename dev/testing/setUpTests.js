/* eslint-env jest */
import { format } from 'node:util';
import { configure } from '@testing-library/react-native';
import { closeAllConnections } from './FakeXMLHttpRequest';

configure({ asyncUtilTimeout: 10_000 });

const consoleMessages = [];

// A test that expects a message replaces the method with `jest.spyOn`.
['warn', 'error'].forEach(method => {
  console[method] = (...args) => {
    consoleMessages.push(`console.${method}: ${format(...args)}`);
  };
});

afterEach(() => {
  closeAllConnections();
  jest.clearAllTimers();
  if (consoleMessages.length > 0) {
    throw new Error(consoleMessages.splice(0).join('\n\n'));
  }
});
