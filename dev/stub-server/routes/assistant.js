import { createId } from '../fixtures/ids.js';
import {
  NO_CONTENT,
  createEventStreamResponse,
  createJsonResponse,
  requireEntity,
} from '../responses.js';
import { getLatestForecast } from './market.js';

const PARTIAL_EVENT_COUNT = 3;
const PAGE_SIZE = 30;

const createChart = (title, unit, forecast) => {
  const createBand = (name, lowKey, highKey) => ({
    name,
    points: forecast.bands.map(band => ({
      x: band.date,
      low: band[lowKey],
      high: band[highKey],
    })),
  });
  return {
    type: 'line',
    title,
    unit,
    valueDecimals: 2,
    dividerDate: forecast.asOfDate,
    series: [
      {
        name: 'History',
        role: 'history',
        points: forecast.history
          .slice(-27)
          .map(({ date, value }) => ({ x: date, y: value })),
      },
      {
        name: 'Median',
        role: 'median',
        points: forecast.path.map(({ date, p50 }) => ({ x: date, y: p50 })),
      },
    ],
    bands: [
      createBand('P10–P90', 'p10', 'p90'),
      createBand('P25–P75', 'p25', 'p75'),
    ],
  };
};

/** Every question gets the forecast of the commodity that it names, of its context, or of the first entitled one. */
const createAnswer = request => {
  const commodities = request.state.commodities.filter(({ code }) =>
    request.user.entitlements.includes(code),
  );
  const question = request.body.question.toLowerCase();
  const { code, name, currency, unit } =
    commodities.find(commodity =>
      question.includes(commodity.name.toLowerCase()),
    ) ??
    commodities.find(
      commodity => commodity.code === request.body.contextCommodityCode,
    ) ??
    commodities[0];
  const forecast = getLatestForecast(request, code);
  const { p10, p50, p90 } = forecast.horizonPoints.at(-1);
  return {
    deltas: [
      `${name} is forecast `,
      `at **${p50} ${currency}/${unit}** `,
      'in 26 weeks, ',
      `with an 80% range of ${p10} to ${p90}. `,
      'Export demand pushes it up most.',
    ],
    interpretation: {
      intent: 'forecast',
      commodityCodes: [code],
      horizonWeeks: 26,
    },
    interpretationLabel: `${name} · Forecast · 26 weeks`,
    chart: createChart(`${name} forecast`, `${currency}/${unit}`, forecast),
    sources: [
      {
        kind: 'forecast',
        label: `Latest ${name.toLowerCase()} forecast`,
        id: forecast.id,
        commodityCode: code,
      },
    ],
    suggestions: ['Why?', 'What changed?', 'How accurate is it?'],
  };
};

const getConversation = (user, id) =>
  requireEntity(
    user.conversations.find(conversation => conversation.id === id),
  );

const createEntity = (state, kind, fields) => {
  state.createdEntityCount += 1;
  return {
    id: createId(kind, state.createdEntityCount),
    createdAt: new Date().toISOString(),
    ...fields,
  };
};

const storeExchange = ({ state, user, body }, answer) => {
  const { deltas, chart, sources, suggestions, interpretationLabel } = answer;
  const conversation = body.conversationId
    ? getConversation(user, body.conversationId)
    : createEntity(state, 'conversation', { title: chart.title, messages: [] });
  const question = createEntity(state, 'message', {
    id: body.requestId,
    role: 'user',
    status: 'done',
    text: body.question,
    chart: null,
    sources: [],
    suggestions: [],
  });
  const reply = createEntity(state, 'message', {
    role: 'assistant',
    status: 'done',
    text: deltas.join(''),
    chart,
    sources,
    suggestions,
    interpretationLabel,
  });
  conversation.messages.push(question, reply);
  user.conversations = [
    conversation,
    ...user.conversations.filter(other => other !== conversation),
  ];
  return {
    conversationId: conversation.id,
    conversationTitle: conversation.title,
    messageId: reply.id,
  };
};

export const assistantRoutes = {
  'POST /assistant/ask': request => {
    const { state, body, faults } = request;
    const answer = createAnswer(request);
    const { interpretation, interpretationLabel, sources, suggestions } =
      answer;
    state.exchanges[body.requestId] ??= storeExchange(request, answer);
    const events = [
      [
        'start',
        {
          ...state.exchanges[body.requestId],
          interpretation,
          interpretationLabel,
        },
      ],
      ...answer.deltas.map(text => ['delta', { text }]),
      ['chart', faults.invalidChart ? { type: 'pie' } : answer.chart],
      ['done', { sources, suggestions, remainingQuestionCount: 29 }],
    ];
    if (faults.stalledStream || faults.cutStream) {
      return createEventStreamResponse(
        events.slice(0, PARTIAL_EVENT_COUNT),
        faults.cutStream ? 'cut' : 'stall',
      );
    }
    return createEventStreamResponse(events);
  },

  'GET /assistant/conversations': ({ user, query }) => {
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + PAGE_SIZE;
    return createJsonResponse({
      nextCursor:
        endIndex < user.conversations.length ? String(endIndex) : undefined,
      items: user.conversations
        .slice(startIndex, endIndex)
        .map(({ id, title, createdAt, messages }) => ({
          id,
          title,
          createdAt,
          updatedAt: messages.at(-1).createdAt,
        })),
    });
  },

  'GET /assistant/conversations/:id': ({ user, id }) =>
    createJsonResponse(getConversation(user, id)),

  'DELETE /assistant/conversations/:id': ({ user, id }) => {
    const conversation = getConversation(user, id);
    user.conversations = user.conversations.filter(
      other => other !== conversation,
    );
    return NO_CONTENT;
  },
};
