ALTER TABLE "ChangeRequest"
  ADD COLUMN "familyId" text,
  ADD FOREIGN KEY ("familyId", "churchId") REFERENCES "Family" ("id", "churchId")
    ON DELETE SET NULL ("familyId");
CREATE INDEX ON "ChangeRequest" ("familyId") WHERE "familyId" IS NOT NULL;

UPDATE "ChangeRequest" request SET "familyId" = person."familyId"
FROM "Person" person
WHERE person."id" = request."personId" AND request."status" IN ('pending', 'stale')
  AND request."changes" ->> 'familyPhotoUrl' IS NOT NULL;
