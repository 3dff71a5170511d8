-- +goose Up
CREATE TABLE commodities (
    code            text PRIMARY KEY,
    name            text NOT NULL,
    unit            text NOT NULL,
    currency        text NOT NULL,
    category        text NOT NULL,
    price_decimals  integer NOT NULL,
    benchmark       text NOT NULL DEFAULT '',
    display_order   bigint GENERATED ALWAYS AS IDENTITY,
    -- Replaced by every change to the commodity, its prices or its forecasts.
    -- It is random, so a restored database never reuses a cached version.
    content_version uuid NOT NULL DEFAULT gen_random_uuid()
);

INSERT INTO commodities (code, name, unit, currency, category, price_decimals) VALUES
    ('WHEAT',         'Wheat',         't',     'EUR', 'grains',   2),
    ('CORN',          'Corn',          't',     'EUR', 'grains',   2),
    ('OATS',          'Oats',          't',     'EUR', 'grains',   2),
    ('RICE',          'Rice',          't',     'EUR', 'grains',   2),
    ('SOYBEAN_MEAL',  'Soybean meal',  't',     'EUR', 'oilseeds', 2),
    ('RAPESEED',      'Rapeseed',      't',     'EUR', 'oilseeds', 2),
    ('RAPESEED_MEAL', 'Rapeseed meal', 't',     'EUR', 'oilseeds', 2),
    ('RAW_MILK',      'Raw milk',      '100kg', 'EUR', 'dairy',    2),
    ('MOZZARELLA',    'Mozzarella',    't',     'EUR', 'dairy',    0),
    ('GOUDA',         'Gouda',         't',     'EUR', 'dairy',    0),
    ('MILK_POWDER',   'Milk powder',   't',     'EUR', 'dairy',    0),
    ('CREAM',         'Cream',         't',     'EUR', 'dairy',    0),
    ('PORK',          'Pork',          'kg',    'EUR', 'meat',     2),
    ('BEEF',          'Beef',          '100kg', 'EUR', 'meat',     2),
    ('COCOA',         'Cocoa',         't',     'GBP', 'softs',    0);

CREATE TABLE prices (
    commodity_code text NOT NULL REFERENCES commodities (code),
    date           date NOT NULL,
    value          double precision NOT NULL CHECK (value > 0),
    PRIMARY KEY (commodity_code, date)
);

CREATE TABLE forecasts (
    id                 uuid PRIMARY KEY,
    commodity_code     text NOT NULL REFERENCES commodities (code),
    as_of              timestamptz NOT NULL,
    -- The date of as_of in the submitted UTC offset.
    as_of_date         date NOT NULL,
    -- Orders the forecasts that share as_of, independently of server clocks.
    publication_number bigint GENERATED ALWAYS AS IDENTITY,
    published_at       timestamptz NOT NULL,
    withdrawn_at       timestamptz,
    content_hash       text NOT NULL,
    last_price         double precision NOT NULL CHECK (last_price > 0),
    last_price_date    date NOT NULL,
    horizons           jsonb NOT NULL,
    path               jsonb NOT NULL,
    bands              jsonb NOT NULL,
    drivers            jsonb NOT NULL,
    history            jsonb NOT NULL,
    analyst_note       text
);

-- The only index that matches the client queries, so the planner chooses it even
-- right after a bulk import, when the table has no statistics.
CREATE INDEX forecasts_published_idx ON forecasts (commodity_code, as_of, publication_number)
    WHERE withdrawn_at IS NULL;
CREATE INDEX forecasts_withdrawn_idx ON forecasts (commodity_code) WHERE withdrawn_at IS NOT NULL;

CREATE TABLE budgets (
    user_id        uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    commodity_code text NOT NULL REFERENCES commodities (code),
    price          double precision NOT NULL CHECK (price > 0),
    PRIMARY KEY (user_id, commodity_code)
);

-- +goose Down
DROP TABLE budgets;
DROP TABLE forecasts;
DROP TABLE prices;
DROP TABLE commodities;
