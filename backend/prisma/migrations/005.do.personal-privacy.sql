ALTER TABLE "Person"
  ADD COLUMN "privateFields" "HideableField"[] NOT NULL DEFAULT '{}',
  ADD COLUMN "unlisted" boolean NOT NULL DEFAULT false;

-- Children start with e-mail and phone private. Twelve hours behind UTC, nobody is 18 too early.
UPDATE "Person" SET "privateFields" = '{email,phone}'
WHERE "birthday" NOT LIKE '--%' AND "birthday" COLLATE "C" >
  to_char(now() AT TIME ZONE 'UTC' - interval '12 hours' - interval '18 years', 'YYYY-MM-DD');

CREATE TRIGGER reset_on_listing AFTER UPDATE ON "Person"
  FOR EACH ROW WHEN (OLD."unlisted" <> NEW."unlisted") EXECUTE FUNCTION reset_copies();
