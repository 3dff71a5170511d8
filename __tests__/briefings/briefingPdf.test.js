import { screen } from '@testing-library/react-native';

import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { openTab, pressButton } from '../../dev/testing/interactions';
import { createApiErrorResponse } from '../../dev/testing/responses';
import { pullToRefresh } from '../forecasts/forecastSteps';
import { launchWithLock, suspendApp } from '../lock/lockSteps';
import { launchOnBriefing, openLatestBriefing } from './briefingSteps';

const CUT_RESPONSE = { status: 200, chunks: ['%PDF-1.4'], ending: 'cut' };

let app;

const getBriefing = () => app.server.state.briefings[0];
const getBriefingRoute = () => `GET /briefings/${getBriefing().id}`;
const getPdfRoute = () => `${getBriefingRoute()}/pdf`;
const getSharedFiles = () => app.services.share.getSharedFiles();
const pressShare = () => pressButton('Share');

describe('sharing a briefing', () => {
  beforeEach(async () => {
    app = await launchOnBriefing();
  });

  test('shows the progress of the download', async () => {
    app.services.files.download = ({ onProgress }) =>
      new Promise(() => onProgress(0.42));

    await pressShare();

    expect(screen.getByText('Downloading PDF… 42%')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
      now: 42,
    });
  });

  test('ignores a second press during the download', async () => {
    const releaseResponse = app.server.delayRoute(getPdfRoute());
    await pressShare();
    await pressShare();

    await flushAsyncWork(releaseResponse);

    expect(getSharedFiles()).toHaveLength(1);
  });

  test('downloads an unchanged briefing once', async () => {
    await pressShare();
    await pressShare();

    expect(getSharedFiles()).toHaveLength(2);
    expect(app.server.getRequests(getPdfRoute())).toHaveLength(1);
  });

  test('replaces the file of a briefing that was corrected while open', async () => {
    await pressShare();
    getBriefing().contentVersion = 'b2';

    await pressShare();

    const { path } = getSharedFiles()[1];
    expect(path).toContain('/b2/');
    expect(await app.services.files.list()).toEqual([path]);
  });

  test('names the file by the ISO year of the week', async () => {
    getBriefing().weekStart = '2025-12-29';
    await pullToRefresh('briefing-detail');

    await pressShare();

    expect(getSharedFiles()[0].path).toMatch(/2026 week 1\.pdf$/);
  });

  test('does not share the file of a withdrawn briefing', async () => {
    await pressShare();
    app.server.state.briefings.shift();

    await pressShare();

    expect(getSharedFiles()).toHaveLength(1);
    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });

  test('shares a downloaded file offline, after a relaunch', async () => {
    await pressShare();
    await app.setAirplaneMode(true);
    app = await app.relaunch();
    await openTab('Briefings');
    await openLatestBriefing();

    await pressShare();

    expect(getSharedFiles()).toHaveLength(1);
  });

  test('shares a downloaded file while the server fails', async () => {
    await pressShare();
    app.server.overrideRoute(
      getBriefingRoute(),
      createApiErrorResponse(500, 'internal'),
    );

    await pressShare();

    expect(getSharedFiles()).toHaveLength(2);
  });

  test('says why it fails offline without a download', async () => {
    await app.setAirplaneMode(true);

    await pressShare();

    expect(screen.getByText(/isn’t on this phone yet/)).toBeOnTheScreen();
    expect(getSharedFiles()).toEqual([]);
  });

  test('refreshes a token that expires just before the download', async () => {
    app.server.overrideRoute(getBriefingRoute(), (_request, callStub) => {
      const response = callStub();
      app.server.state.accessTokens.clear();
      return response;
    });

    await pressShare();

    expect(app.server.getRequests(getPdfRoute())).toHaveLength(2);
    expect(getSharedFiles()).toHaveLength(1);
  });

  test.each([
    ['a 404', createApiErrorResponse(404, 'not_found'), /no longer available/],
    ['a cut download', CUT_RESPONSE, /download didn’t finish/],
  ])('reports %s, and downloads again', async (_name, response, message) => {
    const restoreRoute = app.server.overrideRoute(getPdfRoute(), response);
    await pressShare();
    expect(screen.getByText(message)).toBeOnTheScreen();

    restoreRoute();
    await pressShare();

    expect(app.server.getRequests(getPdfRoute())).toHaveLength(2);
    expect(getSharedFiles()).toHaveLength(1);
  });

  test('treats a closed share sheet as no error', async () => {
    app.services.share.setOutcome('dismissed');

    await pressShare();

    expect(screen.queryByRole('alert')).toBeNull();
    expect(app.services.crashReporter.getErrors()).toEqual([]);
  });

  test('reports a share sheet that fails to open', async () => {
    app.services.share.setOutcome('failed');

    await pressShare();

    expect(screen.getByRole('alert')).toHaveTextContent(/went wrong/);
    expect(app.services.crashReporter.getErrors()).toHaveLength(1);
  });

  test.each([
    ['going back', () => pressButton('Back')],
    ['switching tabs', () => openTab('News')],
    ['leaving the app', () => app.setAppState('background')],
  ])('opens no share sheet after %s', async (_name, leaveScreen) => {
    const releaseResponse = app.server.delayRoute(getPdfRoute());
    await pressShare();

    await leaveScreen();
    await flushAsyncWork(releaseResponse);

    expect(await app.services.files.list()).toHaveLength(1);
    expect(getSharedFiles()).toEqual([]);
  });
});

test('no share sheet opens over the lock screen', async () => {
  app = await launchWithLock();
  await openTab('Briefings');
  await openLatestBriefing();
  const releaseResponse = app.server.delayRoute(getPdfRoute());
  await pressShare();

  await suspendApp(app, 61_000);
  await flushAsyncWork(releaseResponse);

  expect(await app.services.files.list()).toHaveLength(1);
  expect(getSharedFiles()).toEqual([]);
});
