-- Up Migration

ALTER TABLE lessons ADD COLUMN listed_page integer CHECK (listed_page > 0);
COMMENT ON COLUMN lessons.listed_page IS 'From textbook:import --page-list. An import prefers it to printed_page.';

-- The key of the hash that names an imported page's file.
CREATE TABLE textbook_secret (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  secret uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO textbook_secret DEFAULT VALUES;
