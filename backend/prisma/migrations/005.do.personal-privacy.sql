ALTER TABLE "Person"
  ADD COLUMN "privateFields" "HideableField"[] NOT NULL DEFAULT '{}',
  ADD COLUMN "unlisted" boolean NOT NULL DEFAULT false;
CREATE INDEX ON "Person" ("anniversary") WHERE "privateFields" @> '{anniversary}';

-- Children start with e-mail and phone private. Twelve hours behind UTC, nobody is 18 too early.
UPDATE "Person" SET "privateFields" = '{email,phone}'
WHERE "birthday" NOT LIKE '--%' AND "birthday" COLLATE "C" >
  to_char(now() AT TIME ZONE 'UTC' - interval '12 hours' - interval '18 years', 'YYYY-MM-DD');

-- The one rule of what a viewer sees of a person. Sync, photos, follows, notices and the printed
-- directory all ask it. It is a single SELECT, so the planner folds it into theirs.
-- "p" is a row of "Person"; naming that type would keep a restore from dropping the table.
CREATE FUNCTION seen_by(church_id text, viewer_role "Role", p anyelement)
RETURNS TABLE ("isShown" boolean, "hiddenFields" "HideableField"[])
LANGUAGE sql STABLE AS $$
  SELECT
    viewer_role = 'admin' OR (p."status" = 'active' AND NOT p."unlisted"),
    CASE
      WHEN viewer_role = 'admin' THEN '{}'
      WHEN p."unlisted" THEN enum_range(NULL::"HideableField")
      ELSE p."privateFields"
        || ARRAY(
          SELECT v."field" FROM "FieldVisibility" v
          WHERE v."churchId" = church_id AND v."role" = 'member' AND NOT v."visible")
        -- A wedding date is two people's, so either can keep it private.
        || CASE WHEN p."anniversary" IS NOT NULL AND EXISTS (
          SELECT FROM "Person" other
          WHERE other."anniversary" = p."anniversary" AND other."privateFields" @> '{anniversary}'
            AND (other."familyId" = p."familyId" OR 'spouse' = (
              SELECT r."kind" FROM "Relation" r
              WHERE r."personId" = p."id" AND r."relatedPersonId" = other."id"))
        ) THEN '{anniversary}'::"HideableField"[] END
    END
$$;

-- A follow lasts while its user sees the birthday, and a notice would give a hidden one away.
-- Archiving keeps follows, since it can be undone.
CREATE FUNCTION drop_unseen_birthdays(church_id text, person_ids text[]) RETURNS void
LANGUAGE plpgsql AS $$
DECLARE unseen text[] := ARRAY(
  SELECT p."id" FROM "Person" p, seen_by(church_id, 'member', p)
  WHERE p."id" = ANY (person_ids) AND 'birthday' = ANY ("hiddenFields"));
BEGIN
  DELETE FROM "BirthdayFollow" f USING "User" u
  WHERE f."personId" = ANY (unseen) AND u."id" = f."userId" AND u."role" = 'member';
  DELETE FROM "Notice" n USING "User" u
  WHERE n."personId" = ANY (unseen) AND u."id" = n."userId" AND u."role" = 'member';
END $$;

CREATE FUNCTION drop_follows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW."birthday" IS NULL THEN
    DELETE FROM "BirthdayFollow" WHERE "personId" = NEW."id";
  END IF;
  PERFORM drop_unseen_birthdays(NEW."churchId", ARRAY[NEW."id"]);
  RETURN NULL;
END $$;

CREATE TRIGGER drop_follows AFTER UPDATE ON "Person" FOR EACH ROW
  WHEN ((OLD."birthday" IS NOT NULL AND NEW."birthday" IS NULL)
    OR (OLD."privateFields", OLD."unlisted") <> (NEW."privateFields", NEW."unlisted"))
  EXECUTE FUNCTION drop_follows();

DELETE FROM "BirthdayFollow" f USING "Person" p WHERE p."id" = f."personId" AND p."birthday" IS NULL;

-- A delta replaces a person, so it takes a private field off a device. It cannot remove a person or
-- a birthday's notices, and it would miss whoever shares a private anniversary.
CREATE TRIGGER reset_on_privacy AFTER UPDATE ON "Person" FOR EACH ROW
  WHEN (OLD."unlisted" <> NEW."unlisted"
    OR (NEW."privateFields" @> '{birthday}' AND NOT OLD."privateFields" @> '{birthday}')
    OR (OLD."privateFields" @> '{anniversary}') <> (NEW."privateFields" @> '{anniversary}')
    OR (NEW."privateFields" @> '{anniversary}'
      AND (OLD."anniversary", OLD."familyId") IS DISTINCT FROM (NEW."anniversary", NEW."familyId")))
  EXECUTE FUNCTION reset_copies();
CREATE TRIGGER reset_on_private_anniversary AFTER INSERT ON "Person" FOR EACH ROW
  WHEN (NEW."privateFields" @> '{anniversary}') EXECUTE FUNCTION reset_copies();

-- Members see a family while they see someone in it. So a family travels when people join it, and
-- copies are reset when the last of those leaves.
CREATE FUNCTION stamp_families() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE "Family" SET "stamp" = "Church"."stamp"
  FROM "Church"
  WHERE "Family"."id" = ANY (ARRAY(SELECT DISTINCT "familyId" FROM added))
    AND "Church"."id" = "Family"."churchId"
    AND "Family"."stamp" <> "Church"."stamp";
  RETURN NULL;
END $$;

CREATE TRIGGER stamp_families AFTER INSERT ON "Person"
  REFERENCING NEW TABLE AS added EXECUTE FUNCTION stamp_families();

CREATE FUNCTION change_family() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE "Family" SET "stamp" = NEW."stamp" WHERE "id" = NEW."familyId" AND "stamp" <> NEW."stamp";
  IF OLD."familyId" IS NOT NULL AND NOT EXISTS (
    SELECT FROM "Person" p, seen_by(OLD."churchId", 'member', p)
    WHERE p."familyId" = OLD."familyId" AND "isShown"
  ) THEN
    UPDATE "Church" SET "resetStamp" = "stamp" WHERE "id" = OLD."churchId" AND "resetStamp" <> "stamp";
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER change_family AFTER UPDATE ON "Person" FOR EACH ROW
  WHEN (OLD."familyId" IS DISTINCT FROM NEW."familyId") EXECUTE FUNCTION change_family();
