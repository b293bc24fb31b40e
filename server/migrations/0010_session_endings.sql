-- Up Migration

ALTER TABLE sessions ADD COLUMN last_used_at timestamptz NOT NULL DEFAULT now();
CREATE INDEX ON sessions (last_used_at);
COMMENT ON COLUMN sessions.last_used_at IS 'Updated at most once a day.';

-- Tells a device why its token stopped working. Once the account is deleted, a row names nobody.
CREATE TABLE ended_sessions (
  token_hash bytea PRIMARY KEY,
  family_id uuid REFERENCES families ON DELETE SET NULL,
  reason text NOT NULL CHECK (reason IN ('signedOut', 'passwordReset', 'expired', 'accountDeleted')),
  ended_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON ended_sessions (family_id);
CREATE INDEX ON ended_sessions (ended_at);

ALTER TABLE password_resets ADD COLUMN is_redeemed boolean NOT NULL DEFAULT false;
COMMENT ON COLUMN password_resets.is_redeemed IS 'The code now only acknowledges a repeat of the request that used it.';
