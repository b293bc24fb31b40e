-- Up Migration

ALTER TABLE attempts
  ADD COLUMN kind text NOT NULL DEFAULT 'lesson' CHECK (kind IN ('lesson', 'practice', 'test')),
  ADD COLUMN step_ids uuid[],
  ADD COLUMN has_own_list boolean NOT NULL DEFAULT false,
  ADD COLUMN minutes_by_date jsonb,
  ADD COLUMN updated_at timestamptz;
COMMENT ON COLUMN attempts.step_ids IS 'The steps to play, in order. NULL stands for the current sequence of the lesson.';
COMMENT ON COLUMN attempts.has_own_list IS 'False if the attempt came without a list and was given the sequence.';
COMMENT ON COLUMN attempts.minutes_by_date IS 'By date in Asia/Hebron. If NULL, all minutes belong to the latest activity.';

DROP INDEX attempts_child_id_started_at_id_idx, attempts_activity_idx;

-- A completed attempt that answered its `total` does not get the questions that were added afterwards.
UPDATE attempts SET step_ids = (
  SELECT coalesce(array_agg(steps.id ORDER BY sort_order, steps.id), '{}')
  FROM steps, (SELECT ARRAY(SELECT DISTINCT step_id FROM step_answers WHERE attempt_id = attempts.id) AS ids) answered
  WHERE steps.lesson_id = attempts.lesson_id AND (
    steps.id = ANY(answered.ids)
    OR archived_at IS NULL AND NOT is_bank_question
      AND (status = 'inProgress' OR steps.kind <> 'question' OR total > cardinality(answered.ids))
  )
);

CREATE INDEX attempts_activity_idx ON attempts (child_id, coalesce(finished_at, updated_at, started_at), id);

ALTER TABLE step_answers ADD COLUMN revision integer;
COMMENT ON COLUMN step_answers.revision IS
  'The number of edits before the payload that graded the answer. If NULL, it follows from answered_at.';

ALTER TABLE mastery ADD COLUMN mastered_at timestamptz;
COMMENT ON COLUMN mastery.mastered_at IS 'When the value first reached 0.8. It stays if the value falls.';
UPDATE mastery SET mastered_at = last_updated WHERE value >= 0.8;

ALTER TABLE recommendations ADD COLUMN previous_lesson_id uuid REFERENCES lessons ON DELETE SET NULL;
COMMENT ON COLUMN recommendations.previous_lesson_id IS 'The prerequisite lesson, after lesson_id has moved on.';

ALTER TABLE children ADD COLUMN active_dates date[] NOT NULL DEFAULT '{}';
COMMENT ON COLUMN children.active_dates IS 'The latest 14 dates with an answer or a completed attempt.';
UPDATE children SET active_dates = ARRAY(
  SELECT date FROM (
    SELECT DISTINCT (time AT TIME ZONE 'Asia/Hebron')::date AS date
    FROM attempts LEFT JOIN step_answers ON attempt_id = attempts.id, unnest(ARRAY[answered_at, finished_at]) time
    WHERE child_id = children.id AND time IS NOT NULL ORDER BY date DESC LIMIT 14
  ) latest ORDER BY date
);

CREATE TABLE class_positions (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  subject_id text NOT NULL REFERENCES subjects ON DELETE CASCADE,
  lesson_id uuid REFERENCES lessons ON DELETE SET NULL,
  changed_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (child_id, subject_id)
);
CREATE INDEX ON class_positions (lesson_id);
COMMENT ON COLUMN class_positions.lesson_id IS 'NULL once cleared. The row stays, so that an older queued change loses.';

CREATE TABLE question_histories (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  lesson_id uuid NOT NULL REFERENCES lessons ON DELETE CASCADE,
  seen text NOT NULL,
  missed text NOT NULL,
  updated_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (child_id, lesson_id)
) WITH (fillfactor = 85);
COMMENT ON TABLE question_histories IS
  'Derived from first tries. seen and missed concatenate the last 6 characters of step ids, oldest first.';

WITH first_tries AS (
  SELECT DISTINCT ON (attempt_id, step_id) attempt_id, step_id, is_correct, answered_at, sequence_number
  FROM step_answers ORDER BY attempt_id, step_id, sequence_number
), latest_tries AS (
  SELECT DISTINCT ON (child_id, step_id) child_id, first_tries.*, right(step_id::text, 6) AS key
  FROM first_tries JOIN attempts ON attempts.id = attempt_id ORDER BY child_id, step_id, sequence_number DESC
)
INSERT INTO question_histories (child_id, lesson_id, seen, missed, updated_at)
SELECT child_id, lesson_id, string_agg(key, '' ORDER BY sequence_number),
  coalesce(string_agg(key, '' ORDER BY sequence_number) FILTER (WHERE NOT is_correct), ''), max(answered_at)
FROM latest_tries JOIN steps ON steps.id = step_id GROUP BY child_id, lesson_id;

CREATE TABLE unlocked_lessons (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  lesson_id uuid NOT NULL REFERENCES lessons ON DELETE CASCADE,
  PRIMARY KEY (child_id, lesson_id)
);
COMMENT ON TABLE unlocked_lessons IS 'Lessons that stay open, whatever is published before them.';

WITH listed AS (
  SELECT id, grade,
    lag(id) OVER (PARTITION BY subject_id, grade, semester ORDER BY unit, sort_order, id) AS previous_id
  FROM lessons WHERE published
)
INSERT INTO unlocked_lessons (child_id, lesson_id)
SELECT child_id, lesson_id FROM attempts
UNION SELECT child_id, listed.id FROM listed JOIN lesson_completions ON lesson_id = previous_id WHERE is_passed
UNION SELECT children.id, listed.id FROM listed JOIN children USING (grade) WHERE previous_id IS NULL;
