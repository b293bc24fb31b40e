-- Up Migration

CREATE SEQUENCE attempt_resume_order;

CREATE TABLE attempts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  lesson_id uuid NOT NULL REFERENCES lessons,
  status text NOT NULL DEFAULT 'inProgress' CHECK (status IN ('inProgress', 'completed')),
  current_step integer NOT NULL DEFAULT 1 CHECK (current_step >= 1),
  current_step_id uuid,
  correct integer NOT NULL DEFAULT 0 CHECK (correct >= 0),
  total integer NOT NULL DEFAULT 0 CHECK (total >= 0),
  score double precision NOT NULL DEFAULT 0 CHECK (score BETWEEN 0 AND 1),
  minutes integer NOT NULL DEFAULT 0 CHECK (minutes >= 0),
  started_at timestamptz NOT NULL DEFAULT now(),
  finished_at timestamptz,
  resume_order bigint DEFAULT nextval('attempt_resume_order')
) WITH (fillfactor = 85);
CREATE INDEX ON attempts (child_id, started_at, id);
CREATE INDEX attempts_activity_idx ON attempts (child_id, coalesce(finished_at, started_at));
CREATE INDEX attempts_resumable_idx ON attempts (child_id, lesson_id)
  WHERE status = 'inProgress' AND resume_order IS NOT NULL;
CREATE INDEX ON attempts (lesson_id);
COMMENT ON COLUMN attempts.current_step_id IS 'No foreign key: a queued update may name a deleted step.';
COMMENT ON COLUMN attempts.resume_order IS 'Increases with each update; NULL once another attempt at the lesson supersedes it.';

CREATE TABLE step_answers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  attempt_id uuid NOT NULL REFERENCES attempts ON DELETE CASCADE,
  step_id uuid NOT NULL REFERENCES steps,
  answer jsonb NOT NULL,
  is_correct boolean NOT NULL,
  answered_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON step_answers (attempt_id);
CREATE INDEX ON step_answers (step_id);
COMMENT ON COLUMN step_answers.sequence_number IS 'The order in which the server stored the answers.';

CREATE TABLE mastery (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  skill_id uuid NOT NULL REFERENCES skills ON DELETE CASCADE,
  value double precision NOT NULL CHECK (value BETWEEN 0 AND 1),
  last_updated timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (child_id, skill_id)
) WITH (fillfactor = 85);
CREATE INDEX ON mastery (skill_id);

CREATE TABLE lesson_completions (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  lesson_id uuid NOT NULL REFERENCES lessons ON DELETE CASCADE,
  is_passed boolean NOT NULL DEFAULT false,
  PRIMARY KEY (child_id, lesson_id)
);
CREATE INDEX ON lesson_completions (lesson_id);

CREATE TABLE recommendations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  skill_id uuid NOT NULL REFERENCES skills ON DELETE CASCADE,
  lesson_id uuid REFERENCES lessons ON DELETE SET NULL,
  source_lesson_id uuid REFERENCES lessons ON DELETE SET NULL,
  text text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  dismissed boolean NOT NULL DEFAULT false,
  closed_at timestamptz
);
CREATE INDEX ON recommendations (child_id);
CREATE UNIQUE INDEX recommendations_open_key ON recommendations (child_id, skill_id) WHERE closed_at IS NULL;
