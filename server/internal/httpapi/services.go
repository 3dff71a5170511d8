package httpapi

import (
	"time"

	"gorm.io/gorm"

	"sheaf/server/internal/account"
	"sheaf/server/internal/assistant"
	"sheaf/server/internal/assistant/answer"
	"sheaf/server/internal/briefing"
	"sheaf/server/internal/mail"
	"sheaf/server/internal/market"
	"sheaf/server/internal/news"
	"sheaf/server/internal/notification"
)

// Settings configures the services.
type Settings struct {
	Account        account.Settings
	MediaDirectory string
}

// Services holds the domain services of one server process.
type Services struct {
	db *gorm.DB

	Accounts      *account.Service
	APIKeys       *account.APIKeyService
	Outbox        *mail.Outbox
	Market        *market.Service
	News          *news.Service
	Briefings     *briefing.Service
	Notifications *notification.Service
	Assistant     *assistant.Service
}

// NewServices constructs all services on db, with now as their clock.
func NewServices(db *gorm.DB, now func() time.Time, settings Settings) (*Services, error) {
	outbox := mail.NewOutbox(db, now)
	accounts, err := account.NewService(db, now, outbox, settings.Account)
	if err != nil {
		return nil, err
	}
	services := &Services{db: db, Accounts: accounts, Outbox: outbox}
	services.APIKeys = account.NewAPIKeyService(db, now)
	services.Market = market.NewService(db, now)
	services.News = news.NewService(db, now)
	services.Briefings = briefing.NewService(db, now, services.Market, services.News, settings.MediaDirectory)
	services.Notifications = notification.NewService(db, now)
	services.Assistant = assistant.NewService(db, now, answer.Services{Market: services.Market, News: services.News, Briefings: services.Briefings})
	return services, nil
}
