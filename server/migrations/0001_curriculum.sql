-- Up Migration

CREATE TABLE subjects (
  id text PRIMARY KEY,
  name_ar text NOT NULL,
  name_en text NOT NULL,
  colour text NOT NULL CHECK (colour ~ '^#[0-9A-Fa-f]{6}$'),
  min_grade integer NOT NULL CHECK (min_grade BETWEEN 1 AND 6),
  max_grade integer NOT NULL CHECK (max_grade BETWEEN min_grade AND 6),
  sort_order integer NOT NULL DEFAULT 100
);

-- White text has a contrast ratio of at least 4.5 on each colour.
INSERT INTO subjects (id, name_ar, name_en, colour, min_grade, max_grade, sort_order) VALUES
  ('arabic', 'اللغة العربية', 'Arabic', '#B45A00', 1, 6, 1),
  ('mathematics', 'الرياضيات', 'Mathematics', '#1565C0', 1, 6, 2),
  ('english', 'اللغة الإنجليزية', 'English', '#6F47B8', 1, 6, 3),
  ('islamic', 'التربية الإسلامية', 'Islamic Education', '#00796B', 1, 6, 4),
  ('science', 'العلوم', 'Science', '#AD1457', 3, 6, 5),
  ('social', 'الدراسات الاجتماعية', 'Social Studies', '#6D4C41', 5, 6, 6);

CREATE TABLE skills (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  subject_id text NOT NULL REFERENCES subjects,
  grade integer NOT NULL CHECK (grade BETWEEN 1 AND 6),
  code text NOT NULL,
  title text NOT NULL,
  prerequisite_skill_id uuid REFERENCES skills ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
  parent_tip text,
  UNIQUE (subject_id, grade, code)
);
CREATE INDEX ON skills (prerequisite_skill_id);

CREATE TABLE lessons (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  subject_id text NOT NULL REFERENCES subjects,
  grade integer NOT NULL CHECK (grade BETWEEN 1 AND 6),
  semester integer NOT NULL DEFAULT 1 CHECK (semester IN (1, 2)),
  unit integer NOT NULL,
  unit_title text,
  sort_order integer NOT NULL,
  title text NOT NULL CHECK (btrim(title) <> ''),
  image_url text,
  printed_page integer,
  textbook_page_image text,
  published boolean NOT NULL DEFAULT false,
  source_key text UNIQUE,
  source_hash text
);
CREATE INDEX ON lessons (subject_id, grade, semester, unit, sort_order);
COMMENT ON COLUMN lessons.source_key IS 'The lesson file of a starter lesson; NULL for an editor''s lesson.';
COMMENT ON COLUMN lessons.source_hash IS 'The hash of the rows that content:load last wrote.';

CREATE TABLE steps (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  lesson_id uuid NOT NULL REFERENCES lessons ON DELETE CASCADE,
  sort_order integer NOT NULL,
  kind text NOT NULL CHECK (kind IN ('narration', 'video', 'listening', 'question', 'simulation', 'homeTask')),
  narration_audio text,
  media_url text,
  language text CHECK (language IN ('ar', 'en')),
  payload jsonb NOT NULL DEFAULT '{}' CHECK (jsonb_typeof(payload) = 'object'),
  skill_id uuid REFERENCES skills,
  archived_at timestamptz
);
CREATE INDEX ON steps (lesson_id, sort_order);
CREATE INDEX ON steps (skill_id);

CREATE TABLE textbooks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  subject_id text NOT NULL REFERENCES subjects,
  grade integer NOT NULL CHECK (grade BETWEEN 1 AND 6),
  semester integer NOT NULL CHECK (semester IN (1, 2)),
  title text NOT NULL,
  source_hash text,
  UNIQUE (subject_id, grade, semester)
);

CREATE TABLE textbook_pages (
  image_url text PRIMARY KEY,
  textbook_id uuid REFERENCES textbooks ON DELETE CASCADE,
  page_index integer CHECK (page_index >= 0),
  printed_page integer,
  width integer NOT NULL CHECK (width > 0),
  height integer NOT NULL CHECK (height > 0),
  placeholder text NOT NULL,
  CHECK (textbook_id IS NULL OR page_index IS NOT NULL),
  UNIQUE (textbook_id, page_index)
);
COMMENT ON COLUMN textbook_pages.textbook_id IS 'NULL for a sample page.';

-- Every write to a cached table increments the version, which each request compares with its
-- server's cache.
CREATE TABLE catalog_version (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  version integer NOT NULL DEFAULT 0
);
INSERT INTO catalog_version DEFAULT VALUES;

-- SECURITY DEFINER: an editor's role needs privileges on the curriculum tables only.
CREATE FUNCTION increment_catalog_version() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE catalog_version SET version = version + 1;
  RETURN NULL;
END $$;

CREATE TRIGGER increment_catalog_version BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON skills
  FOR EACH STATEMENT EXECUTE FUNCTION increment_catalog_version();
CREATE TRIGGER increment_catalog_version BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON lessons
  FOR EACH STATEMENT EXECUTE FUNCTION increment_catalog_version();
CREATE TRIGGER increment_catalog_version BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON steps
  FOR EACH STATEMENT EXECUTE FUNCTION increment_catalog_version();
