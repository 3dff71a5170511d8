-- +goose Up
CREATE TABLE news_items (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    url text NOT NULL UNIQUE,
    headline text NOT NULL,
    source text NOT NULL,
    published_at timestamptz NOT NULL,
    commodity_codes text[] NOT NULL,
    assessment text NOT NULL CHECK (assessment IN ('bullish', 'bearish', 'neutral')),
    rationale text NOT NULL,
    withdrawn_at timestamptz
);
CREATE INDEX news_items_published_at_idx ON news_items (published_at, id) WHERE withdrawn_at IS NULL;

-- One row per commodity of each item that is not withdrawn. A page of the feed
-- is one bounded index scan per commodity, for any filter and table size.
CREATE TABLE news_feed_entries (
    news_item_id uuid NOT NULL REFERENCES news_items (id) ON DELETE CASCADE,
    commodity_code text NOT NULL REFERENCES commodities (code),
    assessment text NOT NULL,
    published_at timestamptz NOT NULL,
    PRIMARY KEY (news_item_id, commodity_code)
);
CREATE INDEX news_feed_entries_commodity_idx
    ON news_feed_entries (commodity_code, published_at, news_item_id);
CREATE INDEX news_feed_entries_assessment_idx
    ON news_feed_entries (commodity_code, assessment, published_at, news_item_id);

-- +goose Down
DROP TABLE news_feed_entries, news_items;
