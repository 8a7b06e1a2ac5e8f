-- What devices must hear of is recorded here, so that no feature can forget it. A write advances
-- its church's stamp first (services/churchWrite.ts); these triggers spread that stamp.

-- A changed row takes the stamp, which puts it in the next delta.
CREATE FUNCTION stamp_row() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW."stamp" := (SELECT "stamp" FROM "Church" WHERE "id" = NEW."churchId");
  RETURN NEW;
END $$;

CREATE TRIGGER stamp BEFORE INSERT OR UPDATE ON "Person" FOR EACH ROW EXECUTE FUNCTION stamp_row();
CREATE TRIGGER stamp BEFORE INSERT OR UPDATE ON "Family" FOR EACH ROW EXECUTE FUNCTION stamp_row();
CREATE TRIGGER stamp BEFORE INSERT OR UPDATE ON "Group" FOR EACH ROW EXECUTE FUNCTION stamp_row();
CREATE TRIGGER stamp BEFORE INSERT ON "Notice" FOR EACH ROW EXECUTE FUNCTION stamp_row();

-- Relations, milestones and memberships travel with their person, so a delta can remove them too.
CREATE FUNCTION stamp_owners() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE "Person" SET "stamp" = "Church"."stamp"
  FROM "Church"
  WHERE "Person"."id" = ANY (ARRAY(SELECT DISTINCT "personId" FROM changed))
    AND "Church"."id" = "Person"."churchId"
    AND "Person"."stamp" <> "Church"."stamp";
  RETURN NULL;
END $$;

DO $$
DECLARE owned text;
BEGIN
  FOREACH owned IN ARRAY ARRAY['Relation', 'Milestone', 'GroupMember'] LOOP
    EXECUTE format('
      CREATE TRIGGER added AFTER INSERT ON %1$I
        REFERENCING NEW TABLE AS changed EXECUTE FUNCTION stamp_owners();
      CREATE TRIGGER edited AFTER UPDATE ON %1$I
        REFERENCING NEW TABLE AS changed EXECUTE FUNCTION stamp_owners();
      CREATE TRIGGER removed AFTER DELETE ON %1$I
        REFERENCING OLD TABLE AS changed EXECUTE FUNCTION stamp_owners()', owned);
  END LOOP;
END $$;

-- After a change that a delta cannot express, every device gets a full reply.
CREATE FUNCTION reset_copies() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE "Church" SET "resetStamp" = "stamp"
  WHERE "id" = coalesce(OLD."churchId", NEW."churchId") AND "resetStamp" <> "stamp";
  RETURN NULL;
END $$;

CREATE TRIGGER reset AFTER DELETE ON "Person" FOR EACH ROW EXECUTE FUNCTION reset_copies();
CREATE TRIGGER reset AFTER DELETE ON "Family" FOR EACH ROW EXECUTE FUNCTION reset_copies();
CREATE TRIGGER reset AFTER DELETE ON "Group" FOR EACH ROW EXECUTE FUNCTION reset_copies();
CREATE TRIGGER reset AFTER INSERT OR UPDATE OR DELETE ON "FieldVisibility"
  FOR EACH ROW EXECUTE FUNCTION reset_copies();
CREATE TRIGGER reset_on_status AFTER UPDATE ON "Person"
  FOR EACH ROW WHEN (OLD."status" <> NEW."status") EXECUTE FUNCTION reset_copies();
CREATE TRIGGER reset_on_role AFTER UPDATE ON "User"
  FOR EACH ROW WHEN (OLD."role" <> NEW."role") EXECUTE FUNCTION reset_copies();

-- A photo goes when its person or family lets go of it.
CREATE FUNCTION drop_photo() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM "Photo" WHERE "id" = OLD."photoId" AND "id" IS DISTINCT FROM NEW."photoId";
  RETURN NULL;
END $$;

CREATE TRIGGER drop_photo AFTER UPDATE OF "photoId" OR DELETE ON "Person"
  FOR EACH ROW WHEN (OLD."photoId" IS NOT NULL) EXECUTE FUNCTION drop_photo();
CREATE TRIGGER drop_photo AFTER UPDATE OF "photoId" OR DELETE ON "Family"
  FOR EACH ROW WHEN (OLD."photoId" IS NOT NULL) EXECUTE FUNCTION drop_photo();
