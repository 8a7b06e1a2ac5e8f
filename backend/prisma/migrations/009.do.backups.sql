CREATE TABLE "LastBackup" ("madeAt" timestamptz(3) PRIMARY KEY);

-- Who may see or do what, as of each row's latest change, so that restoring an older backup can
-- withdraw again what was withdrawn since. Triggers write it, so that no feature can forget to.
-- "revision" is a time in milliseconds that only rises: of two records of a row, the later one holds.
CREATE TABLE "AccessChange" (
  "source" text NOT NULL,
  "key" text NOT NULL,
  "values" jsonb NOT NULL,
  "revision" bigint NOT NULL,
  PRIMARY KEY ("source", "key")
);

CREATE FUNCTION store_access(source text, key text, new_values jsonb) RETURNS void LANGUAGE sql AS $$
  INSERT INTO "AccessChange" AS known
  VALUES (source, key, new_values, extract(epoch FROM clock_timestamp()) * 1000)
  ON CONFLICT ("source", "key") DO UPDATE
  SET "values" = excluded."values", "revision" = greatest(excluded."revision", known."revision" + 1)
$$;

-- A restore repeats old changes, and must not pass them off as new.
CREATE FUNCTION is_restoring() RETURNS boolean LANGUAGE sql STABLE AS $$
  SELECT coalesce(current_setting('church_directory.restoring', true) = 'on', false)
$$;

-- Its arguments are the columns of the row's key, and the other columns to record.
CREATE FUNCTION record_access() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE item jsonb := to_jsonb(NEW);
BEGIN
  IF is_restoring() THEN RETURN NULL; END IF;
  PERFORM store_access(
    TG_TABLE_NAME,
    (SELECT string_agg(item ->> name, ' ') FROM unnest(TG_ARGV[0]::text[]) name),
    (SELECT jsonb_object_agg(name, item -> name) FROM unnest(TG_ARGV[0]::text[] || TG_ARGV[1]::text[]) name));
  RETURN NULL;
END $$;

CREATE TRIGGER record_access AFTER UPDATE ON "Church" FOR EACH ROW
  WHEN (OLD."joinCode" <> NEW."joinCode")
  EXECUTE FUNCTION record_access('{id}', '{joinCode}');

CREATE TRIGGER record_access AFTER INSERT OR UPDATE ON "FieldVisibility" FOR EACH ROW
  EXECUTE FUNCTION record_access('{churchId,field,role}', '{visible}');

CREATE TRIGGER record_access AFTER UPDATE ON "Person" FOR EACH ROW
  WHEN ((OLD."status", OLD."privateFields", OLD."unlisted") <> (NEW."status", NEW."privateFields", NEW."unlisted"))
  EXECUTE FUNCTION record_access('{id}', '{status,privateFields,unlisted}');

-- Joining as a member withdraws nothing. Admins are recorded, since a church must keep one.
CREATE TRIGGER record_access AFTER UPDATE ON "User" FOR EACH ROW
  WHEN ((OLD."email", OLD."role", OLD."announcementEmails", OLD."requestEmails")
      <> (NEW."email", NEW."role", NEW."announcementEmails", NEW."requestEmails")
    OR OLD."status" <> 'applicant' AND (OLD."status", OLD."personId") IS DISTINCT FROM (NEW."status", NEW."personId"))
  EXECUTE FUNCTION record_access('{id}', '{email,churchId,role,status,personId,announcementEmails,requestEmails}');
CREATE TRIGGER record_admin AFTER INSERT ON "User" FOR EACH ROW
  WHEN (NEW."role" = 'admin')
  EXECUTE FUNCTION record_access('{id}', '{email,churchId,role,status,personId,announcementEmails,requestEmails}');

CREATE TRIGGER record_access AFTER INSERT ON "Erasure" FOR EACH ROW
  EXECUTE FUNCTION record_access('{id}', '{churchId,userId,personId,at}');

-- An address is the one personal detail recorded. A blank record also replaces any copy of the old
-- one. The same address may be on record for an earlier account, which a restore lost.
CREATE FUNCTION forget_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM store_access('User', "key", '{}') FROM (
    SELECT OLD."id" AS "key"
    UNION SELECT "key" FROM "AccessChange"
    WHERE "source" = 'User' AND "values" ->> 'email' = OLD."email" AND NOT is_restoring()
  ) accounts;
  RETURN NULL;
END $$;

CREATE TRIGGER forget AFTER DELETE ON "User" FOR EACH ROW EXECUTE FUNCTION forget_user();

CREATE FUNCTION record_ended_invitation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM store_access('Invitation', OLD."personId",
    jsonb_build_object('personId', OLD."personId", 'invitedAt', OLD."invitedAt"));
  RETURN NULL;
END $$;

CREATE TRIGGER record_end AFTER DELETE ON "Invitation" FOR EACH ROW
  EXECUTE FUNCTION record_ended_invitation();
CREATE TRIGGER record_replacement AFTER UPDATE ON "Invitation" FOR EACH ROW
  WHEN (OLD."email" <> NEW."email") EXECUTE FUNCTION record_ended_invitation();

CREATE TRIGGER record_access AFTER INSERT ON "DeletionRequest" FOR EACH ROW
  WHEN (NEW."userId" IS NOT NULL)
  EXECUTE FUNCTION record_access('{userId}', '{id,churchId,status,createdAt}');

-- A request that is withdrawn or declined is deleted, and leaves a record without an id.
CREATE FUNCTION record_ended_request() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM store_access('DeletionRequest', OLD."userId", jsonb_build_object('userId', OLD."userId"));
  RETURN NULL;
END $$;

CREATE TRIGGER record_end AFTER DELETE ON "DeletionRequest" FOR EACH ROW
  WHEN (OLD."userId" IS NOT NULL AND NOT is_restoring()) EXECUTE FUNCTION record_ended_request();

-- What was changed before there were triggers is dated by its church's last write. An older backup
-- comes through here too, and so never outranks the database that it replaces.
INSERT INTO "AccessChange"
SELECT "source", "key", "values", extract(epoch FROM least(coalesce("at", "stamp"), now())) * 1000
FROM (
  SELECT 'Church' AS "source", "id" AS "key", "id" AS "churchId", NULL::timestamptz AS "at",
    jsonb_build_object('id', "id", 'joinCode', "joinCode") AS "values"
  FROM "Church"
  UNION ALL
  SELECT 'FieldVisibility', concat_ws(' ', "churchId", "field", "role"), "churchId", NULL, to_jsonb(item)
  FROM "FieldVisibility" item
  UNION ALL
  SELECT 'Person', "id", "churchId", NULL,
    jsonb_build_object('id', "id", 'status', "status", 'privateFields', "privateFields", 'unlisted', "unlisted")
  FROM "Person"
  WHERE "status" = 'archived' OR "id" IN (SELECT "entityId" FROM "ActionLog" WHERE "action" = 'restore')
  UNION ALL
  SELECT 'User', "id", "churchId", NULL,
    jsonb_build_object('id', "id", 'email', "email", 'churchId', "churchId", 'role', "role",
      'status', "status", 'personId', "personId", 'announcementEmails', "announcementEmails")
  FROM "User"
  WHERE "role" = 'admin' OR "status" = 'suspended' OR NOT "announcementEmails"
    OR "id" IN (SELECT "entityId" FROM "ActionLog" WHERE "entity" = 'user')
  UNION ALL
  SELECT 'Erasure', "id", "churchId", "at", to_jsonb(item) FROM "Erasure" item
  UNION ALL
  SELECT 'DeletionRequest', "userId", "churchId", "createdAt", to_jsonb(item)
  FROM "DeletionRequest" item WHERE "status" = 'open' AND "userId" IS NOT NULL
) changed LEFT JOIN "Church" ON "Church"."id" = "churchId";
