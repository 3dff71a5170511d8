import { fireEvent, screen } from '@testing-library/react-native';

import { flushAsyncWork } from '../../dev/testing/flushAsyncWork';
import { pressButton } from '../../dev/testing/interactions';
import { createApiErrorResponse } from '../../dev/testing/responses';
import {
  createNumberedQuestions,
  storeConversation,
} from '../../dev/testing/storeConversation';
import {
  askQuestion,
  getButton,
  getInput,
  getServerUser,
  listAskBodies,
  listQuestions,
  openAssistant,
  queryButton,
  returnToForeground,
} from './assistantSteps';

const LIST_ROUTE = 'GET /assistant/conversations';
const SERVER_ERROR = createApiErrorResponse(500, 'internal');
const DELETED_NOTICE = 'That conversation was deleted, so this is a new one.';

let app;

const openHistory = () => pressButton('Conversation history');

const openConversation = async title => {
  await openHistory();
  await pressButton(new RegExp(`^${title}`));
};

const deleteCornConversation = async () => {
  await pressButton('Delete Corn forecast');
  await pressButton('Delete');
};

const deleteAllOnServer = () => {
  getServerUser(app).conversations = [];
};

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 12, 0) });
  app = await openAssistant();
});

describe('the history', () => {
  test('leads back to the composer when it is empty', async () => {
    await openHistory();

    await pressButton('Ask a question');

    expect(getInput()).toBeOnTheScreen();
  });

  test('lists titles and times under their days', async () => {
    const { messages } = storeConversation(app.server, ['cocoa']);
    messages.at(-1).createdAt = new Date(2027, 0, 5, 9, 30).toISOString();
    await askQuestion();

    await openHistory();

    expect(screen.getByTestId('conversation-list')).toHaveTextContent(
      /Today.*Corn forecast12:00 · Open now.*Tue 5 Jan.*Cocoa forecast09:30/,
    );
  });

  test('includes a conversation that was started since its last visit', async () => {
    await openHistory();
    await pressButton('Back');
    await askQuestion();

    await openHistory();

    expect(screen.getAllByTestId('conversation-row')).toHaveLength(1);
  });

  test('loads the next page at its end', async () => {
    createNumberedQuestions(31).forEach(question =>
      storeConversation(app.server, [question]),
    );
    await openHistory();

    fireEvent(screen.getByTestId('conversation-list'), 'endReached');
    await flushAsyncWork();

    expect(
      screen.getByTestId('conversation-list').props.data[0].data,
    ).toHaveLength(31);
  });

  test('can be retried after a failure', async () => {
    storeConversation(app.server, ['cocoa']);
    const restoreRoute = app.server.overrideRoute(LIST_ROUTE, SERVER_ERROR);
    await openHistory();
    restoreRoute();

    await pressButton('Retry');

    expect(getButton(/^Cocoa forecast/)).toBeOnTheScreen();
  });
});

describe('a stored conversation', () => {
  test('opens with its chart', async () => {
    storeConversation(app.server, ['cocoa']);

    await openConversation('Cocoa forecast');

    expect(listQuestions()).toEqual(['cocoa']);
    expect(screen.getByTestId('answer-chart')).toBeOnTheScreen();
  });

  test('continues without duplicates after a refetch', async () => {
    const { id } = storeConversation(app.server, ['cocoa']);
    await openConversation('Cocoa forecast');

    await pressButton('Why?');
    await returnToForeground(app);

    expect(listAskBodies(app)[0].conversationId).toBe(id);
    expect(listQuestions()).toEqual(['cocoa', 'Why?']);
    expect(screen.getAllByTestId('answer')).toHaveLength(2);
  });

  test('shows a new answer when its earlier messages fail to load', async () => {
    const { id } = storeConversation(app.server, ['cocoa']);
    app.server.overrideRoute(`${LIST_ROUTE}/${id}`, SERVER_ERROR);
    await openConversation('Cocoa forecast');

    await askQuestion();

    expect(screen.getByTestId('answer-chart')).toBeOnTheScreen();
  });

  test('opens at its latest messages, with earlier ones on request', async () => {
    const questions = createNumberedQuestions(7);
    storeConversation(app.server, questions);
    await openConversation('Wheat forecast');
    expect(listQuestions()).toEqual(questions.slice(2));

    await pressButton('Show earlier messages');

    expect(screen.getByTestId('thread').props.data).toHaveLength(14);
    expect(queryButton('Show earlier messages')).toBeNull();
  });
});

describe('deleting the open conversation', () => {
  beforeEach(async () => {
    await askQuestion();
    await openHistory();
  });

  test('removes it from the server and from the thread', async () => {
    await deleteCornConversation();
    await pressButton('Back');

    expect(getServerUser(app).conversations).toEqual([]);
    expect(listQuestions()).toEqual([]);
  });

  test('can be cancelled', async () => {
    await pressButton('Delete Corn forecast');
    await pressButton('Cancel');

    expect(getServerUser(app).conversations).toHaveLength(1);
  });

  test('succeeds if it was already deleted elsewhere', async () => {
    deleteAllOnServer();

    await deleteCornConversation();

    expect(screen.getByText('No conversations yet')).toBeOnTheScreen();
  });

  test('keeps its row and shows the reason if it fails', async () => {
    await app.setAirplaneMode(true);

    await deleteCornConversation();

    expect(screen.getByText(/couldn’t reach Sheaf/)).toBeOnTheScreen();
    expect(screen.getByTestId('conversation-row')).toBeOnTheScreen();
  });
});

describe('a conversation that was deleted elsewhere', () => {
  test('returns the next question to the composer, for a new conversation', async () => {
    await askQuestion();
    deleteAllOnServer();
    await askQuestion('and wheat?');
    expect(screen.getByText(DELETED_NOTICE)).toBeOnTheScreen();

    await pressButton('Send');

    expect(listQuestions()).toEqual(['and wheat?']);
    expect(screen.getByTestId('answer-chart')).toBeOnTheScreen();
    expect(screen.queryByText(DELETED_NOTICE)).toBeNull();
  });

  test('is explained when it is opened', async () => {
    storeConversation(app.server, ['cocoa']);
    await openHistory();
    deleteAllOnServer();

    await pressButton(/^Cocoa forecast/);

    expect(screen.getByText(DELETED_NOTICE)).toBeOnTheScreen();
  });
});
