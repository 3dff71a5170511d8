-- +goose Up
CREATE TABLE devices (
    session_id uuid PRIMARY KEY REFERENCES sessions (id) ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    push_token text NOT NULL,
    platform text NOT NULL CHECK (platform IN ('ios', 'android')),
    registered_at timestamptz NOT NULL
);
CREATE INDEX devices_user_id_idx ON devices (user_id);

-- Revocation keeps the session's row, so the foreign key does not cover it.
-- +goose StatementBegin
CREATE FUNCTION delete_session_device() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM devices WHERE session_id = NEW.id;
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER delete_device_on_revocation AFTER UPDATE OF revoked_at ON sessions
    FOR EACH ROW WHEN (NEW.revoked_at IS NOT NULL) EXECUTE FUNCTION delete_session_device();

CREATE TABLE notifications (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    kind text NOT NULL CHECK (kind IN ('forecast', 'briefing')),
    created_at timestamptz NOT NULL,
    iso_week integer
);

-- item_id is the id of a forecast or a briefing, depending on the kind.
CREATE TABLE notification_subjects (
    notification_id bigint NOT NULL REFERENCES notifications (id) ON DELETE CASCADE,
    commodity_code text NOT NULL REFERENCES commodities (code),
    item_id uuid NOT NULL,
    PRIMARY KEY (notification_id, commodity_code, item_id)
);
CREATE INDEX notification_subjects_item_id_idx ON notification_subjects (item_id);

CREATE TABLE notification_recipients (
    user_id uuid NOT NULL REFERENCES users (id) ON DELETE CASCADE,
    notification_id bigint NOT NULL REFERENCES notifications (id) ON DELETE CASCADE,
    PRIMARY KEY (user_id, notification_id)
);

-- +goose Down
DROP FUNCTION delete_session_device CASCADE;
DROP TABLE notification_recipients, notification_subjects, notifications, devices;
