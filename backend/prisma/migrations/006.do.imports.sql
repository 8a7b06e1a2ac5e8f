-- A preview is a plan in the terms of the release that made it.
DELETE FROM "ImportPreview";

-- An import that was committed. "added" holds ids only, so erasure has nothing to take from it.
CREATE TABLE "Import" (
  "id" text PRIMARY KEY,
  "churchId" text NOT NULL REFERENCES "Church",
  "idempotencyKey" text,
  "counts" json NOT NULL,
  "added" json NOT NULL,
  "undone" json,
  "stamp" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Import" ("churchId");

-- What an import replaced in a person's record, for undoing it.
CREATE TABLE "ImportChange" (
  "churchId" text NOT NULL,
  "personId" text PRIMARY KEY,
  "before" json NOT NULL,
  FOREIGN KEY ("personId", "churchId") REFERENCES "Person" ("id", "churchId") ON DELETE CASCADE
);
CREATE INDEX ON "ImportChange" ("churchId");

-- What is remembered for the next file with the same headers.
CREATE TABLE "ImportLayout" (
  "churchId" text NOT NULL REFERENCES "Church",
  "headersHash" text NOT NULL,
  "memory" json NOT NULL,
  PRIMARY KEY ("churchId", "headersHash")
);

-- A hash of an erased person's name, so short that countless other names share it.
CREATE TABLE "ErasedName" (
  "churchId" text NOT NULL REFERENCES "Church",
  "mark" text NOT NULL,
  PRIMARY KEY ("churchId", "mark")
);

-- What a person's record said, at "version", until it was changed in the app. A list that still
-- says so is out of date, and an import does not bring the value back.
CREATE TABLE "FormerValue" (
  "churchId" text NOT NULL,
  "personId" text NOT NULL,
  "field" text NOT NULL,
  "value" text NOT NULL,
  "version" integer NOT NULL,
  PRIMARY KEY ("personId", "field", "value"),
  FOREIGN KEY ("personId", "churchId") REFERENCES "Person" ("id", "churchId") ON DELETE CASCADE
);
CREATE INDEX ON "FormerValue" ("churchId");

CREATE FUNCTION keep_former(person_id text, field_name text, former text) RETURNS void
LANGUAGE sql AS $$
  INSERT INTO "FormerValue"
  SELECT "churchId", "id", field_name, former, "version" FROM "Person"
  WHERE "id" = person_id AND former IS NOT NULL
  ON CONFLICT ("personId", "field", "value") DO UPDATE SET "version" = excluded."version"
$$;

CREATE FUNCTION keep_former_details() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE present jsonb := to_jsonb(NEW);
BEGIN
  INSERT INTO "FormerValue"
  SELECT OLD."churchId", OLD."id", was.key, coalesce(was.value, ''), OLD."version"
  FROM jsonb_each_text(to_jsonb(OLD) - '{stamp,version,updatedAt,photoId}'::text[]) was
  WHERE was.value IS DISTINCT FROM present ->> was.key
    AND EXISTS (SELECT FROM "Person" WHERE "id" = OLD."id")
  ON CONFLICT ("personId", "field", "value") DO UPDATE SET "version" = excluded."version";
  RETURN NULL;
END $$;

CREATE FUNCTION keep_former_links() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  CASE TG_TABLE_NAME
    WHEN 'Relation' THEN
      PERFORM keep_former(OLD."personId", 'relatives', "id") FROM "Person" WHERE "id" = OLD."relatedPersonId";
    WHEN 'GroupMember' THEN
      PERFORM keep_former(OLD."personId", 'groups', "name") FROM "Group" WHERE "id" = OLD."groupId";
    WHEN 'Group' THEN
      PERFORM keep_former("personId", 'groups', OLD."name") FROM "GroupMember" WHERE "groupId" = OLD."id";
    WHEN 'Family' THEN
      PERFORM keep_former("id", 'family', OLD."name") FROM "Person" WHERE "familyId" = OLD."id";
  END CASE;
  RETURN OLD;
END $$;

-- An import and its undoing set this for their transaction: what a list changes, a list may change back.
CREATE FUNCTION is_importing() RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT coalesce(current_setting('directory.importing', true), '') = 'on'
$$;

CREATE TRIGGER keep_former AFTER UPDATE ON "Person"
  FOR EACH ROW WHEN (NOT is_importing()) EXECUTE FUNCTION keep_former_details();
CREATE TRIGGER keep_former AFTER DELETE ON "Relation"
  FOR EACH ROW WHEN (NOT is_importing()) EXECUTE FUNCTION keep_former_links();
CREATE TRIGGER keep_former AFTER DELETE ON "GroupMember"
  FOR EACH ROW WHEN (NOT is_importing()) EXECUTE FUNCTION keep_former_links();
CREATE TRIGGER keep_former_lead AFTER UPDATE ON "GroupMember" FOR EACH ROW
  WHEN (OLD."isLeader" AND NOT NEW."isLeader" AND NOT is_importing()) EXECUTE FUNCTION keep_former_links();
CREATE TRIGGER keep_former BEFORE DELETE ON "Group"
  FOR EACH ROW WHEN (NOT is_importing()) EXECUTE FUNCTION keep_former_links();
CREATE TRIGGER keep_former_name AFTER UPDATE ON "Group"
  FOR EACH ROW WHEN (OLD."name" <> NEW."name") EXECUTE FUNCTION keep_former_links();
CREATE TRIGGER keep_former_name AFTER UPDATE ON "Family"
  FOR EACH ROW WHEN (OLD."name" <> NEW."name") EXECUTE FUNCTION keep_former_links();

-- For earlier changes there is only the log. Those that an import made are told by their time.
INSERT INTO "FormerValue"
SELECT DISTINCT p."churchId", p."id", was.key, coalesce(was.value, ''), 0
FROM "ActionLog" entry
JOIN "Person" p ON p."id" = CASE entry."entity" WHEN 'person' THEN entry."entityId" ELSE entry."about"[2] END
CROSS JOIN jsonb_each_text(
  CASE entry."action" WHEN 'archive' THEN '{"status": "active"}' ELSE entry."before" END) was
WHERE (entry."entity", entry."action") IN (('person', 'update'), ('person', 'archive'), ('changeRequest', 'approve'))
  AND was.key IN ('firstName', 'lastName', 'email', 'phone', 'address', 'birthday', 'anniversary',
    'baptismDate', 'joinDate', 'status')
  AND (entry."churchId", entry."at") NOT IN (SELECT "churchId", "at" FROM "ActionLog" WHERE "action" = 'import');
