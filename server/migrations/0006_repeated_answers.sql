-- Up Migration

ALTER TABLE step_answers ADD COLUMN is_repeat boolean NOT NULL DEFAULT false;
COMMENT ON COLUMN step_answers.is_repeat IS
  'An earlier answer of the attempt has the same step_id and is_correct, so grading skips this row. False is always safe.';

DROP INDEX step_answers_attempt_id_idx;
CREATE INDEX ON step_answers (attempt_id, is_repeat);
