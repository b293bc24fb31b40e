-- Up Migration

-- A device can hold queued answers to a question as it was before an edit, for example to a removed option.
CREATE TABLE question_revisions (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  step_id uuid NOT NULL REFERENCES steps ON DELETE CASCADE,
  payload jsonb NOT NULL,
  replaced_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON question_revisions (step_id, id);

CREATE FUNCTION record_question_revision() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  INSERT INTO question_revisions (step_id, payload) VALUES (NEW.id, OLD.payload);
  RETURN NULL;
END $$;

CREATE TRIGGER record_question_revision AFTER UPDATE OF payload ON steps FOR EACH ROW
  WHEN (OLD.kind = 'question' AND OLD.payload <> NEW.payload) EXECUTE FUNCTION record_question_revision();
