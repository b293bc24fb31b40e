-- Up Migration

CREATE TABLE game_results (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  game_id text NOT NULL,
  floor integer NOT NULL CHECK (floor >= 1),
  stars integer NOT NULL CHECK (stars BETWEEN 0 AND 3),
  score integer NOT NULL CHECK (score >= 0),
  played_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON game_results (child_id, game_id, floor);

CREATE TABLE challenges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  grade integer NOT NULL CHECK (grade BETWEEN 1 AND 6),
  subject_id text REFERENCES subjects,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  status text NOT NULL DEFAULT 'upcoming' CHECK (status IN ('upcoming', 'active', 'closed')),
  is_weekly boolean NOT NULL DEFAULT false,
  CHECK (starts_at < ends_at AND isfinite(starts_at) AND isfinite(ends_at))
);
CREATE INDEX ON challenges (grade, ends_at);
CREATE UNIQUE INDEX challenges_weekly_key ON challenges (grade, starts_at) WHERE is_weekly;
COMMENT ON COLUMN challenges.status IS 'Derived from the clock; the server overwrites it.';

CREATE TABLE challenge_entries (
  challenge_id uuid NOT NULL REFERENCES challenges ON DELETE CASCADE,
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  points integer NOT NULL DEFAULT 0 CHECK (points >= 0),
  PRIMARY KEY (child_id, challenge_id)
);
CREATE INDEX ON challenge_entries (challenge_id, points DESC, child_id);

-- The steps whose points an entry already includes.
CREATE TABLE challenge_credits (
  child_id uuid NOT NULL,
  challenge_id uuid NOT NULL,
  lesson_id uuid NOT NULL,
  step_ids uuid[] NOT NULL,
  PRIMARY KEY (child_id, challenge_id, lesson_id),
  FOREIGN KEY (child_id, challenge_id) REFERENCES challenge_entries ON DELETE CASCADE
) WITH (fillfactor = 85);

CREATE TABLE home_task_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  step_id uuid NOT NULL REFERENCES steps,
  note text CHECK (char_length(note) <= 300),
  state text NOT NULL DEFAULT 'todo' CHECK (state IN ('todo', 'done', 'confirmed')),
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (child_id, step_id)
);
CREATE INDEX ON home_task_entries (step_id);

-- DELETE archives a step that pupils have used. When its lesson is being deleted too, the foreign
-- keys reject the statement instead.
CREATE FUNCTION archive_used_step() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF EXISTS (SELECT FROM lessons WHERE id = OLD.lesson_id)
    AND (EXISTS (SELECT FROM step_answers WHERE step_id = OLD.id)
      OR EXISTS (SELECT FROM home_task_entries WHERE step_id = OLD.id))
  THEN
    UPDATE steps SET archived_at = now() WHERE id = OLD.id AND archived_at IS NULL;
    RAISE NOTICE 'Step % has answers or home task entries: archived instead of deleted', OLD.id;
    RETURN NULL;
  END IF;
  RETURN OLD;
END $$;

CREATE TRIGGER archive_used_step BEFORE DELETE ON steps FOR EACH ROW EXECUTE FUNCTION archive_used_step();
