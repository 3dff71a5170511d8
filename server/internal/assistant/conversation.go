package assistant

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sheaf/server/internal/account"
	"sheaf/server/internal/apperror"
	"sheaf/server/internal/assistant/interpret"
	"sheaf/server/internal/oapi"
	"sheaf/server/internal/pagination"
)

// PageSize is the number of conversations on a page of the list.
const PageSize = 30

var errConversationNotFound = apperror.NotFound("conversation")

type conversationRow struct {
	oapi.ConversationSummary
	// Context is what the next question may refer to.
	Context interpret.Query `gorm:"serializer:json"`
}

type conversationCursor struct {
	UpdatedAt time.Time
	ID        uuid.UUID
}

// ListConversations returns one page of the user's conversations, most recently used first.
func (s *Service) ListConversations(ctx context.Context, principal account.Principal, cursor *string) (oapi.ConversationList, error) {
	key, err := pagination.DecodeCursor[conversationCursor](cursor)
	if err != nil {
		return oapi.ConversationList{}, err
	}
	query := s.queryConversations(ctx, principal).Select("id, title, created_at, updated_at").Order("updated_at DESC, id DESC").Limit(PageSize + 1)
	if key != nil {
		query = query.Where("(updated_at, id) < (?, ?)", key.UpdatedAt, key.ID)
	}
	summaries := []oapi.ConversationSummary{}
	if err := query.Find(&summaries).Error; err != nil {
		return oapi.ConversationList{}, fmt.Errorf("list conversations: %w", err)
	}
	summaries, nextCursor, err := pagination.TrimPage(summaries, PageSize, func(summary oapi.ConversationSummary) conversationCursor {
		return conversationCursor{summary.UpdatedAt, summary.ID}
	})
	return oapi.ConversationList{Items: summaries, NextCursor: nextCursor}, err
}

// GetConversation returns one of the user's conversations with all its messages.
func (s *Service) GetConversation(ctx context.Context, principal account.Principal, id uuid.UUID) (oapi.Conversation, error) {
	row, err := s.loadConversation(ctx, principal, id)
	if err != nil {
		return oapi.Conversation{}, err
	}
	exchanges, err := s.loadExchanges(ctx, principal, "conversation_id = ?", id)
	messages := make([]oapi.Message, 0, 2*len(exchanges))
	for _, exchange := range exchanges {
		messages = append(messages, oapi.Message{
			ID: exchange.RequestID, Role: oapi.MessageRoleUser, Status: oapi.MessageStatusDone, CreatedAt: exchange.CreatedAt,
			Text: exchange.Question, Sources: []oapi.AnswerSource{}, Suggestions: []string{},
		}, oapi.Message{
			ID: exchange.AnswerID, Role: oapi.MessageRoleAssistant, Status: oapi.MessageStatusDone, CreatedAt: exchange.CreatedAt,
			Text: exchange.Answer.Text, Chart: exchange.Answer.Chart, InterpretationLabel: &exchange.Answer.Label,
			Sources: exchange.Answer.Sources, Suggestions: exchange.Answer.Suggestions,
		})
	}
	return oapi.Conversation{ID: row.ID, Title: row.Title, CreatedAt: row.CreatedAt, Messages: messages}, err
}

// DeleteConversation deletes one of the user's conversations. Its questions
// still count toward the hourly limit.
func (s *Service) DeleteConversation(ctx context.Context, principal account.Principal, id uuid.UUID) error {
	result := s.queryConversations(ctx, principal).Where("id = ?", id).Delete(&conversationRow{})
	if result.Error != nil {
		return fmt.Errorf("delete conversation %s: %w", id, result.Error)
	}
	if result.RowsAffected == 0 {
		return errConversationNotFound
	}
	return nil
}

func (s *Service) loadConversation(ctx context.Context, principal account.Principal, id uuid.UUID) (conversationRow, error) {
	var row conversationRow
	err := s.queryConversations(ctx, principal).Where("id = ?", id).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return conversationRow{}, errConversationNotFound
	}
	if err != nil {
		return conversationRow{}, fmt.Errorf("load conversation %s: %w", id, err)
	}
	return row, nil
}

func (s *Service) queryConversations(ctx context.Context, principal account.Principal) *gorm.DB {
	return s.db.WithContext(ctx).Table("conversations").Where("user_id = ?", principal.UserID)
}
