-- +goose Up
CREATE TABLE briefings (
    id uuid PRIMARY KEY,
    week_start date NOT NULL UNIQUE CHECK (extract(isodow FROM week_start) = 1),
    -- The time of the first publication; a correction keeps it.
    published_at timestamptz NOT NULL,
    -- Each section shows the latest forecast whose as-of date is not after this.
    forecast_date date NOT NULL,
    -- SHA-256 of the submitted content.
    content_hash text NOT NULL,
    overview text NOT NULL,
    key_dates jsonb NOT NULL,
    -- The latest key date of the briefing and its sections.
    last_key_date date NOT NULL,
    news_ids jsonb NOT NULL,
    -- The provider's own PDF in the media directory.
    upload jsonb,
    withdrawn_at timestamptz
);
CREATE INDEX briefings_last_key_date_idx ON briefings (last_key_date);

CREATE TABLE briefing_sections (
    briefing_id uuid NOT NULL REFERENCES briefings (id) ON DELETE CASCADE,
    commodity_code text NOT NULL REFERENCES commodities (code),
    sort_index integer NOT NULL,
    overview text NOT NULL,
    forecast_summary text NOT NULL,
    -- Plain text for lists, derived at publication.
    summary text NOT NULL,
    key_dates jsonb NOT NULL,
    PRIMARY KEY (briefing_id, commodity_code)
);

-- +goose Down
DROP TABLE briefing_sections, briefings;
