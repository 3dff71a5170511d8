-- +goose Up
CREATE TABLE conversations (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The sign-in that started the conversation. Its logout deletes it.
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    title text NOT NULL,
    -- The interpreted query that the next question may refer to.
    context json NOT NULL,
    created_at timestamptz NOT NULL,
    updated_at timestamptz NOT NULL
);
CREATE INDEX conversations_user_id_idx ON conversations (user_id, updated_at, id);
CREATE INDEX conversations_session_id_idx ON conversations (session_id);

-- One row per question with its answer.
CREATE TABLE exchanges (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    request_id uuid NOT NULL,
    answer_id uuid NOT NULL,
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    question text NOT NULL,
    answer json NOT NULL,
    created_at timestamptz NOT NULL,
    UNIQUE (user_id, request_id)
);
CREATE INDEX exchanges_conversation_id_idx ON exchanges (conversation_id);

-- The times of a user's recent questions. They are kept apart from the
-- conversations, so that neither a deletion nor a logout resets the limit.
CREATE TABLE question_usage (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    asked_at timestamptz[] NOT NULL
);

-- +goose Down
DROP TABLE question_usage, exchanges, conversations;
