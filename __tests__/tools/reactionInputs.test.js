import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { fillField, pressButton } from '../../dev/testing/interactions';
import {
  getResult,
  launchTool,
  listRequestBodies,
  openTool,
  selectCommodity,
  SHOCK_LABEL,
  startSliderDrag,
  submitField,
} from './toolSteps';

let app;

const getShockField = () => screen.getByLabelText(SHOCK_LABEL);
const listBodies = () => listRequestBodies(app, '/reaction');
const listShocks = () => listBodies().map(({ shockPct }) => shockPct);
const switchSign = () => pressButton('Switch between rise and fall');

beforeEach(async () => {
  app = await launchTool('Reaction Lab');
  app.server.clearRequests();
});

describe('typed shock', () => {
  it.each([
    ['-12,5', -12.5, '−12.5'],
    ['50', 50, '+50'],
    ['-50', -50, '−50'],
  ])('submits "%s" as %d', async (text, expectedPct, expectedText) => {
    await submitField(SHOCK_LABEL, text);

    expect(listShocks()).toEqual([expectedPct]);
    expect(getShockField()).toHaveDisplayValue(expectedText);
    expect(getResult()).not.toBeBusy();
  });

  it.each(['50.1', '-51', 'abc', ''])(
    'rejects "%s" and marks the result as outdated',
    async text => {
      await submitField(SHOCK_LABEL, text);

      expect(screen.getByRole('alert')).toBeVisible();
      expect(listShocks()).toEqual([]);
      expect(getResult()).toBeBusy();
      expect(
        screen.getByText('The result below is still for +20%.'),
      ).toBeVisible();
    },
  );

  it('sends nothing during typing', async () => {
    await fillField(SHOCK_LABEL, '3');

    expect(listShocks()).toEqual([]);
    expect(getResult()).toBeBusy();
  });

  it('reports a value out of range during typing, but not an incomplete one', async () => {
    await fillField(SHOCK_LABEL, '70');
    expect(screen.getByRole('alert')).toBeVisible();

    await fillField(SHOCK_LABEL, '-');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('submits on blur', async () => {
    await submitField(SHOCK_LABEL, '7', 'blur');

    expect(listShocks()).toEqual([7]);
  });

  it('submits when the keyboard hides without a blur', async () => {
    await fillField(SHOCK_LABEL, '7');
    await flushAsyncWork(() => DeviceEventEmitter.emit('keyboardDidHide'));

    expect(listShocks()).toEqual([7]);
  });
});

describe('sign control', () => {
  it('inverts and submits the typed value', async () => {
    await fillField(SHOCK_LABEL, '15');
    await switchSign();
    await switchSign();

    expect(listShocks()).toEqual([-15, 15]);
  });

  it('starts a negative number in an empty field', async () => {
    await fillField(SHOCK_LABEL, '');
    await switchSign();

    expect(getShockField()).toHaveDisplayValue('−');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('shock slider', () => {
  it('shows its value during a drag and submits on release', async () => {
    const releaseDrag = await startSliderDrag('shock-slider', 0.2);
    expect(getShockField()).toHaveDisplayValue('−30');
    expect(getResult()).toBeBusy();
    expect(listShocks()).toEqual([]);

    await releaseDrag();
    expect(listShocks()).toEqual([-30]);
    expect(getResult()).not.toBeBusy();
  });

  it('replaces invalid text, also when released on the current value', async () => {
    await submitField(SHOCK_LABEL, '70');

    const releaseDrag = await startSliderDrag('shock-slider', 0.7);
    await releaseDrag();

    expect(getShockField()).toHaveDisplayValue('+20');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('volume', () => {
  it.each(['0', '-5', 'many', '100000001'])(
    'rejects "%s" and dims the previous cost',
    async text => {
      await submitField('Volume', '500');
      await submitField('Volume', text);

      expect(screen.getByRole('alert')).toHaveTextContent(
        /Enter a volume above 0/,
      );
      expect(screen.getByTestId('cost-result')).toBeBusy();
      expect(listBodies()).toMatchObject([{ volume: 500 }]);
    },
  );

  it('removes the cost when it is cleared', async () => {
    await submitField('Volume', '500');
    await submitField('Volume', '');

    expect(screen.queryByTestId('cost-result')).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('belongs to one commodity', async () => {
    await submitField('Volume', '1500');

    await selectCommodity('Pork');
    expect(screen.getByLabelText('Volume')).toHaveDisplayValue('');

    await selectCommodity('Wheat');
    expect(screen.getByLabelText('Volume')).toHaveDisplayValue('1,500');
  });
});

it('remembers all inputs across a relaunch', async () => {
  await selectCommodity('Pork');
  await pressButton('Stocks');
  await submitField(SHOCK_LABEL, '-7.5');
  await submitField('Volume', '40');

  app = await app.relaunch();
  app.server.clearRequests();
  await openTool('Reaction Lab');

  expect(listBodies()).toEqual([
    { commodityCode: 'PORK', driver: 'Stocks', shockPct: -7.5, volume: 40 },
  ]);
});
