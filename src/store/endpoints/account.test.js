import { launchStore } from '../../../dev/testing/launchStore';
import { TEST_LOGINS } from '../../../dev/testLogins';
import { selectCurrentUser } from '../slices/sessionSlice';

const login = TEST_LOGINS.everything;

describe('requestDeletion', () => {
  test('updates the current user', async () => {
    const app = await launchStore();

    await app.runMutation('requestDeletion');

    expect(app.select(selectCurrentUser).deletionRequestedAt).toEqual(
      expect.any(String),
    );
  });

  test('loads the date of a request from another device after a 409', async () => {
    const app = await launchStore();
    app.server.getUser(login).deletionRequestedAt = '2026-03-29T10:00:00Z';

    const { error } = await app.runMutation('requestDeletion');

    expect(error.kind).toBe('conflict');
    expect(app.select(selectCurrentUser).deletionRequestedAt).toBe(
      '2026-03-29T10:00:00Z',
    );
  });
});

describe('password reset', () => {
  test('is requested without a session', async () => {
    const app = await launchStore({ login: null });

    const { error } = await app.runMutation('requestPasswordReset', {
      email: login.email,
    });

    expect(error).toBeUndefined();
    expect(app.server.getRequests()).toMatchObject([
      { route: 'POST /auth/password-reset', body: { email: login.email } },
    ]);
  });

  test('reports a wrong code on its field', async () => {
    const app = await launchStore({ login: null });

    const { error } = await app.runMutation('confirmPasswordReset', {
      email: login.email,
      code: '0',
      password: 'a new password',
    });

    expect(error.details).toMatchObject([{ field: 'code' }]);
  });
});
