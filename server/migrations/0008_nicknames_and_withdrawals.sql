-- Up Migration

-- The API counts visible characters, and each can carry three vowel marks.
ALTER TABLE children
  DROP CONSTRAINT children_first_name_check,
  ADD CHECK (char_length(first_name) BETWEEN 1 AND 120),
  DROP CONSTRAINT children_nickname_check,
  ADD CHECK (char_length(nickname) BETWEEN 3 AND 64),
  ADD COLUMN nickname_alias text;
COMMENT ON COLUMN children.nickname_alias IS
  'Shown on leaderboards in place of a nickname that the rules reject; npm run migrate maintains it.';

ALTER TABLE challenge_entries ADD COLUMN is_withdrawn boolean NOT NULL DEFAULT false;
COMMENT ON COLUMN challenge_entries.is_withdrawn IS 'The child left the grade while the challenge was open.';
DROP INDEX challenge_entries_challenge_id_points_child_id_idx;
CREATE INDEX ON challenge_entries (challenge_id, is_withdrawn, points DESC, child_id);
