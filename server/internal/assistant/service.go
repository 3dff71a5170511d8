// Package assistant answers clients' questions, stores their conversations and
// limits the number of questions per hour.
package assistant

import (
	"context"
	"errors"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sheaf/server/internal/account"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/assistant/answer"
	"sheaf/server/internal/assistant/interpret"
	"sheaf/server/internal/calendar"
	"sheaf/server/internal/format"
	"sheaf/server/internal/oapi"
)

// Service is the entry point of the package. It is safe for concurrent use.
type Service struct {
	db      *gorm.DB
	now     func() time.Time
	answers answer.Services
}

// NewService returns a Service that takes its figures from answers.
func NewService(db *gorm.DB, now func() time.Time, answers answer.Services) *Service {
	return &Service{db: db, now: now, answers: answers}
}

// Reply holds the events of one streamed answer.
type Reply struct {
	Start  oapi.AssistantStartEvent
	Deltas []oapi.AssistantDeltaEvent
	Chart  *oapi.ChartSpec
	Done   oapi.AssistantDoneEvent
}

// AskQuestion answers, counts and stores a question. For a repeated requestId it
// returns the stored answer instead, also when the limit is reached.
func (s *Service) AskQuestion(ctx context.Context, principal account.Principal, request oapi.AskRequest) (Reply, error) {
	if strings.TrimSpace(request.Question) == "" {
		return Reply{}, apperror.InvalidField("question", "must not be blank")
	}
	now := s.now().UTC()
	conversation, err := s.resolveConversation(ctx, principal, request)
	if err != nil {
		return Reply{}, err
	}
	question := answer.Question{Text: request.Question, Previous: conversation.Context, Today: calendar.DateOf(now), Formatter: format.English}
	if request.NumberFormat != nil {
		question.Formatter = format.Formatter(*request.NumberFormat)
	}
	composed, err := s.answers.ComposeAnswer(ctx, principal, question)
	if err != nil {
		return Reply{}, err
	}

	isNewConversation := request.ConversationID == nil
	if isNewConversation {
		conversation.Title = composed.Title
	}
	exchange := exchangeRow{
		AnswerID: uuid.New(), RequestID: request.RequestID, ConversationID: conversation.ID,
		Question: request.Question, Answer: composed, CreatedAt: now,
	}
	remainingCount, err := s.storeExchange(ctx, principal, exchange, isNewConversation)
	if errors.Is(err, errExchangeRejected) {
		return s.replayExchange(ctx, principal, request.RequestID, now)
	}
	return newReply(conversation, exchange, remainingCount), err
}

// resolveConversation returns the requested conversation, or a new one that is not stored yet.
func (s *Service) resolveConversation(ctx context.Context, principal account.Principal, request oapi.AskRequest) (conversation conversationRow, err error) {
	if request.ConversationID == nil {
		conversation.ID = uuid.New()
	} else if conversation, err = s.loadConversation(ctx, principal, *request.ConversationID); err != nil {
		return conversationRow{}, err
	}
	if request.ContextCommodityCode != nil && conversation.Context.Intent == "" {
		conversation.Context = interpret.Query{CommodityCodes: []string{*request.ContextCommodityCode}}
	}
	return conversation, nil
}

// replayExchange returns the stored reply to requestID. If there is none, the
// exchange was rejected by the limit.
func (s *Service) replayExchange(ctx context.Context, principal account.Principal, requestID uuid.UUID, now time.Time) (Reply, error) {
	usage, err := s.loadUsage(ctx, principal, now)
	if err != nil {
		return Reply{}, err
	}
	exchanges, err := s.loadExchanges(ctx, principal, "request_id = ?", requestID)
	if err != nil {
		return Reply{}, err
	}
	if len(exchanges) == 0 {
		return Reply{}, apperror.RateLimited(usage.getRetryDelay(now))
	}
	conversation, err := s.loadConversation(ctx, principal, exchanges[0].ConversationID)
	return newReply(conversation, exchanges[0], MaxQuestionsPerHour-usage.QuestionCount), err
}

func newReply(conversation conversationRow, exchange exchangeRow, remainingCount int) Reply {
	const wordsPerDelta = 4
	content := exchange.Answer
	reply := Reply{
		Start: oapi.AssistantStartEvent{
			ConversationID: conversation.ID, ConversationTitle: conversation.Title, MessageID: exchange.AnswerID,
			Interpretation: content.Interpretation, InterpretationLabel: content.Label,
		},
		Chart: content.Chart,
		Done:  oapi.AssistantDoneEvent{Sources: content.Sources, Suggestions: content.Suggestions, RemainingQuestionCount: remainingCount},
	}
	for words := range slices.Chunk(strings.SplitAfter(content.Text, " "), wordsPerDelta) {
		reply.Deltas = append(reply.Deltas, oapi.AssistantDeltaEvent{Text: strings.Join(words, "")})
	}
	return reply
}
