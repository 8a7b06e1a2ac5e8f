-- Every link between a church's rows names the church as well, so none can cross to another.

CREATE TYPE "Role" AS ENUM ('member', 'admin');
CREATE TYPE "UserStatus" AS ENUM ('applicant', 'active', 'suspended');
CREATE TYPE "Language" AS ENUM ('en', 'es');
CREATE TYPE "PersonStatus" AS ENUM ('active', 'archived');
CREATE TYPE "RelationKind" AS ENUM ('spouse', 'parent', 'child', 'sibling', 'other');
CREATE TYPE "GroupType" AS ENUM ('small_group', 'ministry', 'committee', 'team');
CREATE TYPE "HideableField" AS ENUM
  ('email', 'phone', 'address', 'birthday', 'anniversary', 'baptismDate', 'joinDate');
CREATE TYPE "ChangeRequestStatus" AS ENUM ('pending', 'approved', 'rejected', 'stale');
CREATE TYPE "ApplicationStatus" AS ENUM ('pending', 'approved', 'rejected');
CREATE TYPE "DeletionStatus" AS ENUM ('open', 'done');
CREATE TYPE "DeliveryStatus" AS ENUM ('queued', 'sent', 'failed');
CREATE TYPE "NoticeKind" AS ENUM ('announcement', 'birthday');

CREATE TABLE "Church" (
  "id" text PRIMARY KEY,
  "name" text NOT NULL,
  "joinCode" text NOT NULL UNIQUE CHECK (length("joinCode") = 6),
  "timeZone" text NOT NULL,
  "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
  "stamp" timestamptz(3) NOT NULL DEFAULT now(),
  "resetStamp" timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE "Photo" (
  "id" text PRIMARY KEY,
  "churchId" text NOT NULL REFERENCES "Church",
  "changeRequestId" text,
  "image" bytea NOT NULL,
  "thumbnail" bytea NOT NULL,
  UNIQUE ("id", "churchId")
);
CREATE INDEX ON "Photo" ("changeRequestId") WHERE "changeRequestId" IS NOT NULL;

CREATE TABLE "Family" (
  "id" text PRIMARY KEY,
  "churchId" text NOT NULL REFERENCES "Church",
  "name" text NOT NULL,
  "photoId" text,
  "stamp" timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE ("id", "churchId"),
  FOREIGN KEY ("photoId", "churchId") REFERENCES "Photo" ("id", "churchId")
);
CREATE INDEX ON "Family" ("churchId", "stamp");
CREATE UNIQUE INDEX ON "Family" ("photoId") WHERE "photoId" IS NOT NULL;

CREATE TABLE "Person" (
  "id" text PRIMARY KEY,
  "churchId" text NOT NULL REFERENCES "Church",
  "firstName" text NOT NULL CHECK (length("firstName") BETWEEN 1 AND 50),
  "lastName" text NOT NULL CHECK (length("lastName") BETWEEN 1 AND 50),
  "email" text,
  "phone" text,
  "address" text,
  "birthday" text CHECK ("birthday" LIKE '____-__-__' OR "birthday" LIKE '--__-__'),
  "anniversary" text CHECK ("anniversary" LIKE '____-__-__'),
  "baptismDate" text CHECK ("baptismDate" LIKE '____-__-__'),
  "joinDate" text CHECK ("joinDate" LIKE '____-__-__'),
  "photoId" text,
  "familyId" text,
  "status" "PersonStatus" NOT NULL DEFAULT 'active',
  "version" integer NOT NULL DEFAULT 1,
  "updatedAt" timestamptz(3) NOT NULL DEFAULT now(),
  "stamp" timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE ("id", "churchId"),
  FOREIGN KEY ("photoId", "churchId") REFERENCES "Photo" ("id", "churchId"),
  FOREIGN KEY ("familyId", "churchId") REFERENCES "Family" ("id", "churchId")
    ON DELETE SET NULL ("familyId")
);
CREATE INDEX ON "Person" ("churchId", "stamp");
CREATE INDEX ON "Person" ("familyId") WHERE "familyId" IS NOT NULL;
CREATE UNIQUE INDEX ON "Person" ("photoId") WHERE "photoId" IS NOT NULL;

CREATE TABLE "User" (
  "id" text PRIMARY KEY,
  "email" text NOT NULL UNIQUE,
  "churchId" text REFERENCES "Church",
  "personId" text UNIQUE,
  "role" "Role" NOT NULL DEFAULT 'member',
  "status" "UserStatus" NOT NULL DEFAULT 'applicant',
  "language" "Language" NOT NULL DEFAULT 'en',
  "birthdayAlerts" boolean NOT NULL DEFAULT true,
  "announcementAlerts" boolean NOT NULL DEFAULT true,
  "announcementEmails" boolean NOT NULL DEFAULT true,
  "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE ("id", "churchId"),
  CHECK (("status" = 'applicant') = ("churchId" IS NULL)),
  CHECK ("churchId" IS NOT NULL OR ("role" = 'member' AND "personId" IS NULL)),
  FOREIGN KEY ("personId", "churchId") REFERENCES "Person" ("id", "churchId")
    ON DELETE SET NULL ("personId")
);
CREATE INDEX ON "User" ("churchId", "role");

CREATE TABLE "Relation" (
  "churchId" text NOT NULL,
  "personId" text NOT NULL,
  "relatedPersonId" text NOT NULL CHECK ("relatedPersonId" <> "personId"),
  "kind" "RelationKind" NOT NULL,
  PRIMARY KEY ("personId", "relatedPersonId"),
  FOREIGN KEY ("personId", "churchId") REFERENCES "Person" ("id", "churchId") ON DELETE CASCADE,
  FOREIGN KEY ("relatedPersonId", "churchId") REFERENCES "Person" ("id", "churchId")
    ON DELETE CASCADE
);
CREATE INDEX ON "Relation" ("relatedPersonId");

CREATE TABLE "Milestone" (
  "id" text PRIMARY KEY,
  "churchId" text NOT NULL,
  "personId" text NOT NULL,
  "label" text NOT NULL CHECK (length("label") BETWEEN 1 AND 60),
  "date" text NOT NULL CHECK ("date" LIKE '____-__-__'),
  FOREIGN KEY ("personId", "churchId") REFERENCES "Person" ("id", "churchId") ON DELETE CASCADE
);
CREATE INDEX ON "Milestone" ("personId");

CREATE TABLE "Group" (
  "id" text PRIMARY KEY,
  "churchId" text NOT NULL REFERENCES "Church",
  "name" text NOT NULL,
  "type" "GroupType" NOT NULL,
  "description" text NOT NULL DEFAULT '' CHECK (length("description") <= 500),
  "stamp" timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE ("id", "churchId")
);
CREATE INDEX ON "Group" ("churchId", "stamp");

CREATE TABLE "GroupMember" (
  "churchId" text NOT NULL,
  "groupId" text NOT NULL,
  "personId" text NOT NULL,
  "isLeader" boolean NOT NULL DEFAULT false,
  PRIMARY KEY ("groupId", "personId"),
  FOREIGN KEY ("groupId", "churchId") REFERENCES "Group" ("id", "churchId") ON DELETE CASCADE,
  FOREIGN KEY ("personId", "churchId") REFERENCES "Person" ("id", "churchId") ON DELETE CASCADE
);
CREATE INDEX ON "GroupMember" ("personId");

CREATE TABLE "FieldVisibility" (
  "churchId" text NOT NULL REFERENCES "Church",
  "field" "HideableField" NOT NULL,
  "role" "Role" NOT NULL,
  "visible" boolean NOT NULL CHECK ("visible" OR "role" <> 'admin'),
  PRIMARY KEY ("churchId", "field", "role")
);

CREATE TABLE "ChangeRequest" (
  "id" text PRIMARY KEY,
  "churchId" text NOT NULL,
  "personId" text NOT NULL,
  "requestedBy" text NOT NULL,
  "changes" jsonb NOT NULL,
  "baseVersion" integer NOT NULL,
  "status" "ChangeRequestStatus" NOT NULL DEFAULT 'pending',
  "reason" text,
  "decidedBy" text,
  "decidedAt" timestamptz(3),
  "idempotencyKey" text,
  "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE ("id", "churchId"),
  UNIQUE ("requestedBy", "idempotencyKey"),
  FOREIGN KEY ("personId", "churchId") REFERENCES "Person" ("id", "churchId") ON DELETE CASCADE,
  FOREIGN KEY ("requestedBy", "churchId") REFERENCES "User" ("id", "churchId") ON DELETE CASCADE,
  FOREIGN KEY ("decidedBy", "churchId") REFERENCES "User" ("id", "churchId")
    ON DELETE SET NULL ("decidedBy")
);
CREATE UNIQUE INDEX ON "ChangeRequest" ("personId") WHERE "status" IN ('pending', 'stale');
CREATE INDEX ON "ChangeRequest" ("personId", "createdAt");
CREATE INDEX ON "ChangeRequest" ("churchId", "status");

ALTER TABLE "Photo" ADD FOREIGN KEY ("changeRequestId", "churchId")
  REFERENCES "ChangeRequest" ("id", "churchId") ON DELETE CASCADE DEFERRABLE;

CREATE TABLE "Application" (
  "id" text PRIMARY KEY,
  "churchId" text NOT NULL REFERENCES "Church",
  "userId" text NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "name" text NOT NULL,
  "phone" text NOT NULL,
  "message" text,
  "status" "ApplicationStatus" NOT NULL DEFAULT 'pending',
  "reason" text,
  "decidedBy" text,
  "decidedAt" timestamptz(3),
  "idempotencyKey" text,
  "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE ("userId", "idempotencyKey"),
  FOREIGN KEY ("decidedBy", "churchId") REFERENCES "User" ("id", "churchId")
    ON DELETE SET NULL ("decidedBy")
);
CREATE UNIQUE INDEX ON "Application" ("userId") WHERE "status" = 'pending';
CREATE INDEX ON "Application" ("churchId", "status");

CREATE TABLE "DeletionRequest" (
  "id" text PRIMARY KEY,
  "churchId" text NOT NULL REFERENCES "Church",
  "userId" text,
  "status" "DeletionStatus" NOT NULL DEFAULT 'open',
  "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY ("userId", "churchId") REFERENCES "User" ("id", "churchId")
    ON DELETE SET NULL ("userId")
);
CREATE UNIQUE INDEX ON "DeletionRequest" ("userId") WHERE "status" = 'open';
CREATE INDEX ON "DeletionRequest" ("churchId", "status");

CREATE TABLE "Erasure" (
  "id" text PRIMARY KEY,
  "churchId" text,
  "userId" text,
  "personId" text,
  "at" timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE "BirthdayFollow" (
  "churchId" text NOT NULL,
  "userId" text NOT NULL,
  "personId" text NOT NULL,
  PRIMARY KEY ("userId", "personId"),
  FOREIGN KEY ("userId", "churchId") REFERENCES "User" ("id", "churchId") ON DELETE CASCADE,
  FOREIGN KEY ("personId", "churchId") REFERENCES "Person" ("id", "churchId") ON DELETE CASCADE
);
CREATE INDEX ON "BirthdayFollow" ("personId");

CREATE TABLE "Announcement" (
  "id" text PRIMARY KEY,
  "churchId" text NOT NULL REFERENCES "Church",
  "title" text NOT NULL CHECK (length("title") BETWEEN 1 AND 80),
  "body" text NOT NULL CHECK (length("body") BETWEEN 1 AND 500),
  "groupId" text,
  "groupName" text,
  "sentBy" text,
  "sentAt" timestamptz(3) NOT NULL DEFAULT now(),
  "deliveryStatus" "DeliveryStatus" NOT NULL DEFAULT 'queued',
  "failureReason" text,
  "recipients" integer NOT NULL DEFAULT 0,
  "withoutAccount" integer NOT NULL DEFAULT 0,
  FOREIGN KEY ("sentBy", "churchId") REFERENCES "User" ("id", "churchId")
    ON DELETE SET NULL ("sentBy")
);
CREATE INDEX ON "Announcement" ("churchId", "sentAt");

CREATE TABLE "Notice" (
  "id" text NOT NULL,
  "churchId" text NOT NULL,
  "userId" text NOT NULL,
  "kind" "NoticeKind" NOT NULL,
  "title" text NOT NULL,
  "body" text NOT NULL,
  "personId" text,
  "mailDueAt" timestamptz(3),
  "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
  "stamp" timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY ("userId", "id"),
  FOREIGN KEY ("userId", "churchId") REFERENCES "User" ("id", "churchId") ON DELETE CASCADE,
  FOREIGN KEY ("personId", "churchId") REFERENCES "Person" ("id", "churchId") ON DELETE CASCADE
);
CREATE INDEX ON "Notice" ("userId", "stamp");
CREATE INDEX ON "Notice" ("personId") WHERE "personId" IS NOT NULL;
CREATE INDEX ON "Notice" ("mailDueAt") WHERE "mailDueAt" IS NOT NULL;

CREATE TABLE "DeviceToken" (
  "token" text PRIMARY KEY,
  "userId" text NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "platform" text NOT NULL
);
CREATE INDEX ON "DeviceToken" ("userId");

-- "actorUserId" has no foreign key: an entry outlives its actor.
CREATE TABLE "ActionLog" (
  "id" bigint GENERATED BY DEFAULT AS IDENTITY PRIMARY KEY,
  "churchId" text NOT NULL REFERENCES "Church",
  "actorUserId" text,
  "action" text NOT NULL,
  "entity" text NOT NULL,
  "entityId" text NOT NULL,
  "label" text,
  "before" jsonb,
  "after" jsonb,
  "about" text[] NOT NULL,
  "at" timestamptz(3) NOT NULL
);
CREATE INDEX ON "ActionLog" ("churchId", "at", "id");
CREATE INDEX ON "ActionLog" ("churchId", "actorUserId", "at", "id");
CREATE INDEX ON "ActionLog" ("churchId", "entity", "at", "id");
CREATE INDEX ON "ActionLog" ("actorUserId", "entity", "at", "id");

CREATE TABLE "ImportPreview" (
  "id" text PRIMARY KEY,
  "churchId" text NOT NULL REFERENCES "Church",
  "plan" json NOT NULL,
  "createdAt" timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE "Session" (
  "id" text PRIMARY KEY,
  "userId" text NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "tokenHash" text NOT NULL UNIQUE,
  "lastUsedAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Session" ("userId");

CREATE TABLE "SocialIdentity" (
  "issuer" text NOT NULL,
  "subject" text NOT NULL,
  "userId" text NOT NULL REFERENCES "User" ON DELETE CASCADE,
  PRIMARY KEY ("issuer", "subject")
);
CREATE INDEX ON "SocialIdentity" ("userId");

CREATE TABLE "SignInCode" (
  "emailHash" text PRIMARY KEY,
  "codeHash" text NOT NULL,
  "tries" integer NOT NULL DEFAULT 0,
  "expiresAt" timestamptz(3) NOT NULL
);

CREATE TABLE "Attempt" (
  "id" text PRIMARY KEY,
  "keyHash" text NOT NULL,
  "at" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Attempt" ("keyHash", "at");

CREATE TABLE "Secret" (
  "name" text PRIMARY KEY,
  "value" text NOT NULL
);
