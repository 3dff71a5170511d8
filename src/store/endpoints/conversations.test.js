import { addConversation } from '../../../dev/testing/addConversation';
import { launchStore } from '../../../dev/testing/launchStore';
import { flattenPages } from '../pagination';

test('an invalid chart becomes null and its text is kept', async () => {
  const app = await launchStore();
  const { id } = addConversation(app.server, { chart: { type: 'pie' } });

  const { data } = await app.fetchQuery('getConversation', id);

  expect(data.messages).toMatchObject([
    { text: 'Cocoa is forecast lower.', chart: null },
  ]);
});

test('deleting a conversation removes it from the cache', async () => {
  const app = await launchStore();
  const { id } = addConversation(app.server);
  await app.fetchQuery('listConversations');
  await app.fetchQuery('getConversation', id);

  await app.runMutation('deleteConversation', id);

  expect(flattenPages(app.getQuery('listConversations').data)).toEqual([]);
  expect(app.getQuery('getConversation', id).data).toBeUndefined();
});
