-- Up Migration

CREATE INDEX attempts_test_idx ON attempts (child_id, finished_at) WHERE kind = 'test' AND status = 'completed';

CREATE TABLE step_reports (
  child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
  step_id uuid NOT NULL REFERENCES steps ON DELETE CASCADE,
  reason text NOT NULL CHECK (reason IN ('answer', 'text', 'audio', 'picture', 'textbook')),
  is_from_parent boolean NOT NULL DEFAULT false,
  revision integer,
  reported_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (child_id, step_id, reason)
);
CREATE INDEX ON step_reports (step_id);
COMMENT ON COLUMN step_reports.revision IS 'The number of edits before the reported payload. NULL unless it is a question.';

-- These views show no child or family, so an editor's role can be granted them without their tables.

CREATE VIEW reported_steps AS
SELECT subject_id, lessons.grade, title AS lesson_title, lesson_id, step_id, kind,
  coalesce(payload ->> 'prompt', payload ->> 'instruction', payload ->> 'transcript', payload ->> 'title') AS text,
  reason, count(DISTINCT family_id)::integer AS family_count,
  count(DISTINCT family_id) FILTER (WHERE is_from_parent)::integer AS parent_count,
  max(reported_at) AS last_reported_at,
  coalesce(max(revision) < (SELECT count(*) FROM question_revisions WHERE step_id = step_reports.step_id), false)
    AS is_edited_since
FROM step_reports
  JOIN children ON children.id = child_id
  JOIN steps ON steps.id = step_id
  JOIN lessons ON lessons.id = lesson_id
WHERE archived_at IS NULL
GROUP BY lessons.id, steps.id, step_id, reason;

CREATE VIEW missed_questions AS
WITH first_tries AS (
  SELECT DISTINCT ON (step_id, attempt_id) step_id, answer, is_correct
  FROM step_answers ORDER BY step_id, attempt_id, sequence_number
), totals AS (
  SELECT step_id, count(*)::integer AS answer_count, count(*) FILTER (WHERE NOT is_correct)::integer AS missed_count,
    mode() WITHIN GROUP (ORDER BY answer) FILTER (WHERE NOT is_correct) AS wrong_answer
  FROM first_tries GROUP BY step_id
)
SELECT subject_id, grade, title AS lesson_title, lesson_id, step_id, payload ->> 'prompt' AS prompt,
  answer_count, missed_count, round(100.0 * missed_count / answer_count)::integer AS missed_percent,
  coalesce(
    jsonb_path_query_first(
      payload, '$.options[*] ? (@.id == $id).text', jsonb_build_object('id', wrong_answer -> 'optionId')
    ) #>> '{}',
    wrong_answer ->> 'value',
    wrong_answer::text
  ) AS commonest_wrong_answer
FROM totals JOIN steps ON steps.id = step_id JOIN lessons ON lessons.id = lesson_id
WHERE missed_count > 0 AND archived_at IS NULL;

CREATE VIEW weekly_use AS
WITH activity (child_id, date, minutes, completed_kind) AS (
  SELECT child_id, day.key::date, day.value::integer, NULL
  FROM attempts, jsonb_each_text(minutes_by_date) day
  UNION ALL
  SELECT child_id, (coalesce(finished_at, updated_at, started_at) AT TIME ZONE 'Asia/Hebron')::date,
    CASE WHEN minutes_by_date IS NULL THEN minutes ELSE 0 END, CASE status WHEN 'completed' THEN kind END
  FROM attempts
  UNION ALL
  SELECT child_id, (played_at AT TIME ZONE 'Asia/Hebron')::date, 0, 'floor' FROM game_results
)
SELECT date - (extract(dow FROM date)::integer + 1) % 7 AS week_start, grade,
  count(DISTINCT family_id)::integer AS family_count, count(DISTINCT child_id)::integer AS child_count,
  sum(minutes) AS minutes,
  count(*) FILTER (WHERE completed_kind = 'lesson')::integer AS lesson_count,
  count(*) FILTER (WHERE completed_kind = 'practice')::integer AS practice_count,
  count(*) FILTER (WHERE completed_kind = 'test')::integer AS test_count,
  count(*) FILTER (WHERE completed_kind = 'floor')::integer AS floor_count
FROM activity JOIN children ON children.id = child_id
GROUP BY week_start, grade;
