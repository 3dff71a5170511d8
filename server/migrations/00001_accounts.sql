-- +goose Up
CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- Trimmed and in lower case.
    email text NOT NULL UNIQUE,
    display_name text NOT NULL,
    company text NOT NULL,
    entitlements text[] NOT NULL,
    -- NULL until an invited user sets a password.
    password_hash bytea,
    is_disabled boolean NOT NULL DEFAULT false,
    deletion_requested_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
);

-- Distinguishes a repeated erasure from the erasure of an unknown id.
CREATE TABLE erased_users (
    id_hash bytea PRIMARY KEY
);

-- One row per sign-in. Logout deletes the row and everything that references
-- it. Revocation only sets revoked_at, so that the conversations remain.
CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- SHA-256 of the id of the most recently used refresh token.
    refresh_token_hash bytea NOT NULL,
    revoked_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);

CREATE TABLE api_keys (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL,
    key_hash bytea NOT NULL UNIQUE,
    created_at timestamptz NOT NULL,
    revoked_at timestamptz
);
CREATE UNIQUE INDEX api_keys_active_name_idx ON api_keys (name) WHERE revoked_at IS NULL;

-- The current password reset or invitation code of a user.
CREATE TABLE password_codes (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    code_hmac bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

-- One row per counted attempt. The email may belong to no user.
CREATE TABLE throttle_events (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    action text NOT NULL,
    email_hmac bytea NOT NULL,
    address_hmac bytea NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX throttle_events_email_idx ON throttle_events (email_hmac, action);
CREATE INDEX throttle_events_address_idx ON throttle_events (address_hmac, action);

-- Mail that has not been sent yet. A row is deleted once it is sent.
CREATE TABLE outbox_messages (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- The user whom the mail concerns, who is not always its recipient.
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    last_error text NOT NULL DEFAULT '',
    next_attempt_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, kind)
);

-- +goose Down
DROP TABLE outbox_messages, throttle_events, password_codes, api_keys, sessions, erased_users, users;
