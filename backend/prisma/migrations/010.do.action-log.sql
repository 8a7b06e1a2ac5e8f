ALTER TABLE "ActionLog"
  ADD "actorName" text,
  ADD "actorPersonId" text,
  ADD "erasedFields" text[] NOT NULL DEFAULT '{}';

-- The core's `fullName`, for the statements below.
CREATE FUNCTION full_name(person "Person") RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT CASE
    WHEN person."lastName" || person."firstName"
      ~ '^[\u1100-\u11ff\u3005\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\uf900-\ufaff\U00020000-\U0003134f]+$'
    THEN person."lastName" || person."firstName"
    ELSE person."firstName" || ' ' || person."lastName"
  END $$;

-- An earlier entry's actor was whoever the next relinking of their account found them to be, or else
-- who they are now. Such an entry is about the user and then their former person.
WITH relinks AS MATERIALIZED (
  SELECT "id", "entityId" AS "userId", "before" ->> 'person' AS "name", "about"[2] AS "personId"
  FROM "ActionLog" WHERE "entity" = 'user' AND "before" -> 'person' IS NOT NULL
), spans AS MATERIALIZED (
  SELECT *, lag("until", 1, 0::bigint) OVER (PARTITION BY "userId" ORDER BY "until") AS "after" FROM (
    SELECT "userId", "id" AS "until", "name", CASE WHEN "name" IS NOT NULL THEN "personId" END AS "personId"
    FROM relinks
    UNION ALL
    SELECT u."id", 9223372036854775807, full_name(p), p."id"
    FROM "User" u LEFT JOIN "Person" p ON p."id" = u."personId"
  ) identities
)
UPDATE "ActionLog" entry
SET "actorName" = coalesce(spans."name", u."email"), "actorPersonId" = spans."personId"
FROM spans JOIN "User" u ON u."id" = spans."userId"
WHERE entry."actorUserId" = u."id" AND entry."id" > spans."after" AND entry."id" <= spans."until";

-- Erasing someone used to blank the entries about their housemates and relatives too.
UPDATE "ActionLog" entry SET "label" = full_name(p)
FROM "Person" p
WHERE entry."label" IS NULL AND entry."entity" IN ('person', 'relation') AND p."id" = entry."entityId";

DROP FUNCTION full_name;

-- An import is in the history of those whom it changed, and of those whom it added as far as that
-- can still be told.
UPDATE "ActionLog" summary SET "about" = summary."about" || ARRAY(
  SELECT "entityId" FROM "ActionLog"
  WHERE "churchId" = summary."churchId" AND "entity" = 'person' AND "at" = summary."at"
  UNION
  SELECT "id" FROM "Person" WHERE "churchId" = summary."churchId" AND "updatedAt" = summary."at")
WHERE summary."entity" = 'directory' AND summary."action" = 'import';

CREATE INDEX ON "ActionLog" USING gin ("about");
CREATE INDEX ON "ActionLog" ("actorPersonId") WHERE "actorPersonId" IS NOT NULL;
