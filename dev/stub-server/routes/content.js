import { BLANK_PDF, composeBriefing } from '../fixtures/content.js';
import {
  NO_CONTENT,
  StubError,
  createEventStreamResponse,
  createJsonResponse,
  filterEntitled,
  requireEntitlement,
  requireEntity,
} from '../responses.js';

const PAGE_SIZE = 20;

/** `cursor` is the id of the previous page's last item. */
const createPageResponse = (items, cursor) => {
  const startIndex = items.findIndex(({ id }) => id === cursor) + 1;
  const endIndex = startIndex + PAGE_SIZE;
  return createJsonResponse({
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? items[endIndex - 1].id : undefined,
  });
};

const listNews = ({ state, user }) =>
  state.news
    .map(item => ({
      ...item,
      commodityCodes: item.commodityCodes.filter(code =>
        user.entitlements.includes(code),
      ),
    }))
    .filter(item => item.commodityCodes.length > 0);

const listBriefings = request =>
  request.state.briefings
    .map(published =>
      composeBriefing(published, {
        sections: filterEntitled(request.user, published.sections),
        forecasts: request.state.forecasts,
        news: listNews(request).slice(0, 3),
      }),
    )
    .filter(briefing => briefing.sections.length > 0);

const getBriefing = request => {
  const hasRequestedId = ({ id }) => id === request.id;
  requireEntity(request.state.briefings.find(hasRequestedId));
  const briefing = listBriefings(request).find(hasRequestedId);
  if (!briefing) {
    throw new StubError(
      403,
      'not_entitled',
      'briefing has no entitled section',
    );
  }
  return briefing;
};

const listNotifications = (state, afterId) =>
  state.notifications.filter(({ id }) => id > Number(afterId));

export const contentRoutes = {
  'GET /news': request => {
    const { commodity, assessment, cursor } = request.query;
    if (commodity) {
      requireEntitlement(request.user, commodity);
    }
    const items = listNews(request)
      .filter(item => !commodity || item.commodityCodes.includes(commodity))
      .filter(item => !assessment || item.assessment === assessment);
    return createPageResponse(items, cursor);
  },

  'GET /briefings': request =>
    createPageResponse(
      listBriefings(request).map(briefing => ({
        ...briefing,
        sections: undefined,
        news: undefined,
      })),
      request.query.cursor,
    ),

  'GET /briefings/:id': request => createJsonResponse(getBriefing(request)),

  'GET /briefings/:id/pdf': request => {
    getBriefing(request);
    return {
      status: 200,
      headers: {
        'content-type': 'application/pdf',
        'content-length': String(BLANK_PDF.length),
      },
      chunks: [BLANK_PDF],
    };
  },

  'GET /key-dates': request =>
    createJsonResponse({ items: listBriefings(request)[0]?.dates ?? [] }),

  'PUT /devices': ({ user, body }) => {
    user.device = { userId: user.id, ...body };
    return createJsonResponse(user.device);
  },

  'DELETE /devices': ({ user }) => {
    user.device = null;
    return NO_CONTENT;
  },

  'GET /notifications': ({ state, query }) =>
    createJsonResponse({
      items: listNotifications(state, query.afterId ?? 0),
      latestId: state.notifications.at(-1)?.id ?? 0,
    }),

  'GET /notifications/stream': ({ state, query }) =>
    createEventStreamResponse(
      listNotifications(state, query.afterId ?? Infinity).map(item => [
        'notification',
        item,
      ]),
      'stall',
    ),
};
