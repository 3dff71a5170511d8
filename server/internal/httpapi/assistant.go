package httpapi

import (
	"context"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"

	"sheaf/server/internal/assistant"
	"sheaf/server/internal/oapi/ginserver"
)

func (h *handler) AskAssistant(ctx context.Context, request ginserver.AskAssistantRequestObject) (ginserver.AskAssistantResponseObject, error) {
	reply, err := h.Assistant.AskQuestion(ctx, getPrincipal(ctx), *request.Body)
	return answerStreamResponse{getGinContext(ctx), reply}, err
}

func (h *handler) ListConversations(ctx context.Context, request ginserver.ListConversationsRequestObject) (ginserver.ListConversationsResponseObject, error) {
	list, err := h.Assistant.ListConversations(ctx, getPrincipal(ctx), request.Params.Cursor)
	return ginserver.ListConversations200JSONResponse(list), err
}

func (h *handler) GetConversation(ctx context.Context, request ginserver.GetConversationRequestObject) (ginserver.GetConversationResponseObject, error) {
	conversation, err := h.Assistant.GetConversation(ctx, getPrincipal(ctx), request.ID)
	return ginserver.GetConversation200JSONResponse(conversation), err
}

func (h *handler) DeleteConversation(ctx context.Context, request ginserver.DeleteConversationRequestObject) (ginserver.DeleteConversationResponseObject, error) {
	return ginserver.DeleteConversation204Response{}, h.Assistant.DeleteConversation(ctx, getPrincipal(ctx), request.ID)
}

type answerStreamResponse struct {
	ginContext *gin.Context
	reply      assistant.Reply
}

func (r answerStreamResponse) VisitAskAssistantResponse(http.ResponseWriter) error {
	type event struct {
		name string
		data any
	}
	events := []event{{"start", r.reply.Start}}
	for _, delta := range r.reply.Deltas {
		events = append(events, event{"delta", delta})
	}
	if r.reply.Chart != nil {
		events = append(events, event{"chart", r.reply.Chart})
	}
	events = append(events, event{"done", r.reply.Done})

	setEventStreamHeaders(r.ginContext)
	r.ginContext.Stream(func(io.Writer) bool {
		r.ginContext.SSEvent(events[0].name, events[0].data)
		events = events[1:]
		return len(events) > 0
	})
	return nil
}

func setEventStreamHeaders(c *gin.Context) {
	c.Header("Content-Type", "text/event-stream")
	// Reverse proxies would otherwise buffer the events.
	c.Header("X-Accel-Buffering", "no")
}
