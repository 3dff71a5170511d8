-- +goose Up
-- A briefing is one row, so that a reader never sees half of a correction.
CREATE TABLE briefings (
    id uuid PRIMARY KEY,
    week_start date NOT NULL UNIQUE CHECK (extract(isodow FROM week_start) = 1),
    -- The time of the first publication; a correction keeps it.
    published_at timestamptz NOT NULL,
    -- Each section shows the latest forecast whose as_of_date is not after this.
    forecast_date date NOT NULL,
    -- The overview, dates, news ids and sections.
    content jsonb NOT NULL,
    -- Derived from content: the codes of the sections, and the latest key date.
    commodity_codes text[] NOT NULL,
    last_key_date date NOT NULL,
    -- The provider's own PDF in the media directory.
    upload jsonb,
    withdrawn_at timestamptz
);
CREATE INDEX briefings_last_key_date_idx ON briefings (last_key_date);

-- +goose Down
DROP TABLE briefings;
