ALTER TABLE "Person" ADD COLUMN "otherNames" text;
