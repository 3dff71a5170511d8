package assistant

import (
	"context"
	"database/sql"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sheaf/server/internal/account"
	"sheaf/server/internal/assistant/answer"
)

// MaxQuestionsPerHour is the number of questions that a user may ask in any hour.
const MaxQuestionsPerHour = 30

var errExchangeRejected = errors.New("the requestId is already stored, or the hourly limit is reached")

// exchangeRow is a question with its answer. RequestID is the question's message id.
type exchangeRow struct {
	AnswerID       uuid.UUID
	RequestID      uuid.UUID
	ConversationID uuid.UUID
	Question       string
	Answer         answer.Answer `gorm:"serializer:json"`
	CreatedAt      time.Time
}

func (exchangeRow) TableName() string { return "exchanges" }

// storeExchangeSQL counts and stores a question in one statement. The upsert
// locks the user's row and evaluates its WHERE on the latest version, so the
// limit is exact across processes. A repeated request_id violates a unique
// constraint, which also rolls back the count.
const storeExchangeSQL = `
	WITH counted AS (
		INSERT INTO question_usage AS usage (user_id, asked_at) VALUES (@userID, ARRAY[CAST(@now AS timestamptz)])
		ON CONFLICT (user_id) DO UPDATE
			SET asked_at = ARRAY(SELECT t FROM unnest(usage.asked_at) t WHERE t > @windowStart) || excluded.asked_at
			WHERE (SELECT count(*) FROM unnest(usage.asked_at) t WHERE t > @windowStart) < @maxCount
		RETURNING cardinality(asked_at) AS question_count
	), created AS (
		INSERT INTO conversations (id, user_id, session_id, title, context, created_at, updated_at)
		SELECT @conversationID, @userID, @sessionID, @title, @context, @now, @now FROM counted WHERE @isNew
	), continued AS (
		UPDATE conversations SET context = @context, updated_at = @now FROM counted WHERE id = @conversationID
	), stored AS (
		INSERT INTO exchanges (user_id, request_id, answer_id, conversation_id, question, answer, created_at)
		SELECT @userID, @requestID, @answerID, @conversationID, @question, @answer, @now FROM counted
	)
	SELECT question_count FROM counted`

// storeExchange returns the number of questions that remain in the current hour.
func (s *Service) storeExchange(ctx context.Context, principal account.Principal, exchange exchangeRow, isNewConversation bool) (int, error) {
	answerJSON, answerErr := json.Marshal(exchange.Answer)
	contextJSON, contextErr := json.Marshal(exchange.Answer.Context)
	if err := errors.Join(answerErr, contextErr); err != nil {
		return 0, fmt.Errorf("encode answer: %w", err)
	}
	var questionCounts []int
	err := s.db.WithContext(ctx).Raw(storeExchangeSQL, map[string]any{
		"userID": principal.UserID, "sessionID": principal.SessionID,
		"now": exchange.CreatedAt, "windowStart": exchange.CreatedAt.Add(-time.Hour), "maxCount": MaxQuestionsPerHour,
		"conversationID": exchange.ConversationID, "isNew": isNewConversation, "title": exchange.Answer.Title, "context": string(contextJSON),
		"requestID": exchange.RequestID, "answerID": exchange.AnswerID, "question": exchange.Question, "answer": string(answerJSON),
	}).Find(&questionCounts).Error
	switch {
	case errors.Is(err, gorm.ErrDuplicatedKey), err == nil && len(questionCounts) == 0:
		return 0, errExchangeRejected
	case errors.Is(err, gorm.ErrForeignKeyViolated):
		return 0, errConversationNotFound // It was deleted, or its session ended, during the request.
	case err != nil:
		return 0, fmt.Errorf("store exchange: %w", err)
	default:
		return MaxQuestionsPerHour - questionCounts[0], nil
	}
}

// loadExchanges returns the user's exchanges that meet condition, oldest first.
// An answer that needs a revoked entitlement is withheld.
func (s *Service) loadExchanges(ctx context.Context, principal account.Principal, condition string, id uuid.UUID) ([]exchangeRow, error) {
	var rows []exchangeRow
	if err := s.db.WithContext(ctx).Where("user_id = ?", principal.UserID).Where(condition, id).Order("id").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("load exchanges: %w", err)
	}
	for index := range rows {
		rows[index].Answer = rows[index].Answer.RestrictTo(principal)
	}
	return rows, nil
}

// usage describes a user's questions of the last hour.
type usage struct {
	QuestionCount int
	OldestAskedAt sql.NullTime
}

// getRetryDelay returns the time until the oldest question stops counting.
func (u usage) getRetryDelay(now time.Time) time.Duration {
	return max(u.OldestAskedAt.Time.Add(time.Hour).Sub(now), time.Second)
}

func (s *Service) loadUsage(ctx context.Context, principal account.Principal, now time.Time) (usage, error) {
	var result usage
	err := s.db.WithContext(ctx).Raw(`
		SELECT count(*) AS question_count, min(t) AS oldest_asked_at
		FROM question_usage, unnest(asked_at) t WHERE user_id = ? AND t > ?`,
		principal.UserID, now.Add(-time.Hour)).Find(&result).Error
	if err != nil {
		return usage{}, fmt.Errorf("load question usage: %w", err)
	}
	return result, nil
}
