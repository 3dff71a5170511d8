package providerclient

import (
	"context"
	"fmt"
	"iter"
	"strings"

	"github.com/google/uuid"

	"sheaf/server/internal/calendar"
	"sheaf/server/internal/oapi"
)

// FindUser returns the user whose email or id is reference.
func (c *Client) FindUser(ctx context.Context, reference string) (oapi.User, error) {
	users, err := Decode[oapi.UserList](c.ListUsers(ctx))
	if err != nil {
		return oapi.User{}, err
	}
	reference = strings.TrimSpace(reference)
	for _, user := range users.Items {
		if strings.EqualFold(user.Email, reference) || strings.EqualFold(user.ID.String(), reference) {
			return user, nil
		}
	}
	return oapi.User{}, fmt.Errorf("no user has the email or id %q", reference)
}

// FindBriefingID returns the id of the briefing whose week contains date.
func (c *Client) FindBriefingID(ctx context.Context, date calendar.Date) (oapi.ID, error) {
	briefings, err := Decode[oapi.BriefingPublicationList](c.ListBriefingPublications(ctx))
	if err != nil {
		return oapi.ID{}, err
	}
	for _, briefing := range briefings.Items {
		if briefing.WeekStart == date.WeekStart() {
			return briefing.ID, nil
		}
	}
	return oapi.ID{}, fmt.Errorf("no briefing is published for the week of %s", date.WeekStart())
}

// FindNewsID returns the id of the news item whose URL or id is reference.
func (c *Client) FindNewsID(ctx context.Context, reference string) (oapi.ID, error) {
	if id, err := uuid.Parse(reference); err == nil {
		return id, nil
	}
	for item, err := range c.IterateNews(ctx) {
		if err != nil || item.URL == reference {
			return item.ID, err
		}
	}
	return oapi.ID{}, fmt.Errorf("no published news item has the URL %q", reference)
}

// IterateNews yields the published news, newest first.
func (c *Client) IterateNews(ctx context.Context) iter.Seq2[oapi.NewsItem, error] {
	return iteratePages(func(cursor *string) ([]oapi.NewsItem, *string, error) {
		page, err := Decode[oapi.NewsList](c.ListAllNews(ctx, &oapi.ListAllNewsParams{Cursor: cursor}))
		return page.Items, page.NextCursor, err
	})
}

// IterateForecasts yields the forecasts of commodityCode, or all if it is empty, newest first.
func (c *Client) IterateForecasts(ctx context.Context, commodityCode string) iter.Seq2[oapi.ForecastPublication, error] {
	return iteratePages(func(cursor *string) ([]oapi.ForecastPublication, *string, error) {
		params := &oapi.ListForecastPublicationsParams{Commodity: &commodityCode, Cursor: cursor}
		page, err := Decode[oapi.ForecastPublicationList](c.ListForecastPublications(ctx, params))
		return page.Items, page.NextCursor, err
	})
}

// iteratePages fetches each page on demand, and ends after an error.
func iteratePages[Item any](fetchPage func(cursor *string) ([]Item, *string, error)) iter.Seq2[Item, error] {
	return func(yield func(Item, error) bool) {
		var cursor *string
		for {
			items, nextCursor, err := fetchPage(cursor)
			if err != nil {
				var zero Item
				yield(zero, err)
				return
			}
			for _, item := range items {
				if !yield(item, nil) {
					return
				}
			}
			if cursor = nextCursor; cursor == nil {
				return
			}
		}
	}
}
