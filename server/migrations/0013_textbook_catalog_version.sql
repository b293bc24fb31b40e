-- The server caches each lesson's fingerprint with the catalog, and it covers the lesson's textbook pages.
CREATE TRIGGER increment_catalog_version BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON textbooks
  FOR EACH STATEMENT EXECUTE FUNCTION increment_catalog_version();
CREATE TRIGGER increment_catalog_version BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON textbook_pages
  FOR EACH STATEMENT EXECUTE FUNCTION increment_catalog_version();
