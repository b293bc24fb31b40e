-- Up Migration

CREATE TABLE families (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  parent_user_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  display_name text NOT NULL,
  pin_hash text,
  language text NOT NULL DEFAULT 'ar' CHECK (language IN ('ar', 'en')),
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE parent_users (
  id uuid PRIMARY KEY REFERENCES families (parent_user_id) ON DELETE CASCADE,
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  password_hash text NOT NULL
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (family_id);

CREATE TABLE password_resets (
  parent_user_id uuid PRIMARY KEY REFERENCES parent_users ON DELETE CASCADE,
  code_hash text NOT NULL,
  guess_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE children (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  family_id uuid NOT NULL REFERENCES families ON DELETE CASCADE,
  first_name text NOT NULL CHECK (char_length(first_name) BETWEEN 1 AND 30),
  grade integer NOT NULL CHECK (grade BETWEEN 1 AND 6),
  nickname text NOT NULL UNIQUE CHECK (char_length(nickname) BETWEEN 3 AND 16),
  normalized_nickname text,
  avatar_id text NOT NULL,
  points integer NOT NULL DEFAULT 0 CHECK (points >= 0),
  progress_version integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
) WITH (fillfactor = 85);
CREATE INDEX ON children (family_id);
CREATE UNIQUE INDEX children_normalized_nickname_key ON children (coalesce(normalized_nickname, lower(nickname)));
COMMENT ON COLUMN children.progress_version IS 'The optimistic lock of every write to the child''s progress.';

-- The schema of rate-limiter-flexible's PostgreSQL store.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- The schema of @socket.io/postgres-adapter, for packets above the size limit of NOTIFY.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
