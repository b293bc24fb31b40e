-- Up Migration

ALTER TABLE steps
  ADD COLUMN is_bank_question boolean NOT NULL DEFAULT false,
  ADD COLUMN template_key text,
  ADD CONSTRAINT bank_step_is_question CHECK (kind = 'question' OR NOT is_bank_question);
COMMENT ON COLUMN steps.is_bank_question IS 'The question is outside the sequence of its lesson.';
COMMENT ON COLUMN steps.template_key IS 'Shared by the variants of one question within a lesson.';
