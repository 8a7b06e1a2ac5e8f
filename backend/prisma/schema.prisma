// The client's view of the database. The SQL in migrations/ defines it, with the constraints and
// triggers that Prisma cannot express; tests/schema.test.ts keeps the two in step.
// Calendar dates are text. Every `stamp` outside Church is set by a trigger.

generator client {
  provider     = "prisma-client"
  output       = "../src/generated"
  moduleFormat = "esm"
}

datasource db {
  provider = "postgresql"
}

enum Role {
  member
  admin
}

enum UserStatus {
  applicant
  active
  suspended
}

enum Language {
  en
  es
}

enum PersonStatus {
  active
  archived
}

enum RelationKind {
  spouse
  parent
  child
  sibling
  other
}

enum GroupType {
  small_group
  ministry
  committee
  team
}

enum HideableField {
  email
  phone
  address
  birthday
  anniversary
  baptismDate
  joinDate
}

enum ChangeRequestStatus {
  pending
  approved
  rejected
  stale
}

enum ApplicationStatus {
  pending
  approved
  rejected
}

enum DeletionStatus {
  open
  done
}

enum DeliveryStatus {
  queued
  sent
  failed
}

enum NoticeKind {
  announcement
  birthday
}

model Church {
  id         String   @id @default(uuid())
  name       String
  joinCode   String   @unique
  timeZone   String
  createdAt  DateTime @default(now())
  /// The time of the last write. It only rises.
  stamp      DateTime @default(now())
  /// A copy older than this cannot be mended by a delta.
  resetStamp DateTime @default(now())
}

model User {
  id                 String     @id @default(uuid())
  email              String     @unique
  churchId           String?
  personId           String?    @unique
  role               Role       @default(member)
  status             UserStatus @default(applicant)
  language           Language   @default(en)
  birthdayAlerts     Boolean    @default(true)
  announcementAlerts Boolean    @default(true)
  announcementEmails Boolean    @default(true)
  createdAt          DateTime   @default(now())

  person           Person?           @relation(fields: [personId], references: [id])
  sessions         Session[]
  identities       SocialIdentity[]
  applications     Application[]
  changeRequests   ChangeRequest[]
  deletionRequests DeletionRequest[]
  follows          BirthdayFollow[]
  notices          Notice[]
}

model Person {
  id          String       @id @default(uuid())
  churchId    String
  firstName   String
  lastName    String
  email       String?
  phone       String?
  address     String?
  birthday    String?
  anniversary String?
  baptismDate String?
  joinDate    String?
  photoId     String?
  familyId    String?
  status      PersonStatus @default(active)
  version     Int          @default(1)
  updatedAt   DateTime     @default(now())
  stamp       DateTime     @default(now())

  family         Family?          @relation(fields: [familyId], references: [id])
  user           User?
  relations      Relation[]       @relation("own")
  relatedFrom    Relation[]       @relation("related")
  milestones     Milestone[]
  memberships    GroupMember[]
  changeRequests ChangeRequest[]
  followers      BirthdayFollow[]
}

model Family {
  id       String   @id @default(uuid())
  churchId String
  name     String
  photoId  String?
  stamp    DateTime @default(now())

  people Person[]
}

/// The related person is the `kind` of the person. Each has its mirror row.
model Relation {
  churchId        String
  personId        String
  relatedPersonId String
  kind            RelationKind

  person        Person @relation("own", fields: [personId], references: [id])
  relatedPerson Person @relation("related", fields: [relatedPersonId], references: [id])

  @@id([personId, relatedPersonId])
}

model Milestone {
  id       String @id @default(uuid())
  churchId String
  personId String
  label    String
  date     String

  person Person @relation(fields: [personId], references: [id])
}

model Group {
  id          String    @id @default(uuid())
  churchId    String
  name        String
  type        GroupType
  description String    @default("")
  stamp       DateTime  @default(now())

  members GroupMember[]
}

model GroupMember {
  churchId String
  groupId  String
  personId String
  isLeader Boolean @default(false)

  group  Group  @relation(fields: [groupId], references: [id])
  person Person @relation(fields: [personId], references: [id])

  @@id([groupId, personId])
}

/// A field without a row is visible.
model FieldVisibility {
  churchId String
  field    HideableField
  role     Role
  visible  Boolean

  @@id([churchId, field, role])
}

model Photo {
  id              String  @id @default(uuid())
  churchId        String
  /// Set while the photo awaits approval.
  changeRequestId String?
  image           Bytes
  thumbnail       Bytes
}

model ChangeRequest {
  id             String              @id @default(uuid())
  churchId       String
  personId       String
  requestedBy    String
  changes        Json
  baseVersion    Int
  status         ChangeRequestStatus @default(pending)
  reason         String?
  decidedBy      String?
  decidedAt      DateTime?
  idempotencyKey String?
  createdAt      DateTime            @default(now())

  person    Person @relation(fields: [personId], references: [id])
  requester User   @relation(fields: [requestedBy], references: [id])
}

model Application {
  id             String            @id @default(uuid())
  churchId       String
  userId         String
  name           String
  phone          String
  message        String?
  status         ApplicationStatus @default(pending)
  reason         String?
  decidedBy      String?
  decidedAt      DateTime?
  idempotencyKey String?
  createdAt      DateTime          @default(now())

  user User @relation(fields: [userId], references: [id])
}

model DeletionRequest {
  id        String         @id @default(uuid())
  churchId  String
  userId    String?
  status    DeletionStatus @default(open)
  createdAt DateTime       @default(now())

  user User? @relation(fields: [userId], references: [id])
}

/// The ids of what was erased, so that a restore from an older backup can erase it again.
model Erasure {
  id       String   @id @default(uuid())
  churchId String?
  userId   String?
  personId String?
  at       DateTime @default(now())
}

model BirthdayFollow {
  churchId String
  userId   String
  personId String

  user   User   @relation(fields: [userId], references: [id])
  person Person @relation(fields: [personId], references: [id])

  @@id([userId, personId])
}

model Announcement {
  id             String         @id @default(uuid())
  churchId       String
  title          String
  body           String
  /// These two outlive the group, so a queued announcement never widens to everyone.
  groupId        String?
  groupName      String?
  sentBy         String?
  sentAt         DateTime       @default(now())
  deliveryStatus DeliveryStatus @default(queued)
  failureReason  String?
  recipients     Int            @default(0)
  withoutAccount Int            @default(0)
}

model Notice {
  /// Names the event, so that one user can get it only once.
  id        String
  churchId  String
  userId    String
  kind      NoticeKind
  title     String
  body      String
  personId  String?
  /// While set, the notice is still to be sent by e-mail, from this time on.
  mailDueAt DateTime?
  createdAt DateTime   @default(now())
  stamp     DateTime   @default(now())

  user User @relation(fields: [userId], references: [id])

  @@id([userId, id])
}

model DeviceToken {
  token    String @id
  userId   String
  platform String
}

model ActionLog {
  id          BigInt   @id @default(autoincrement())
  churchId    String
  actorUserId String?
  action      String
  entity      String
  entityId    String
  /// What the entity was called at the time.
  label       String?
  before      Json?
  after       Json?
  /// The people, users and families whose details the entry holds; erasing one blanks it.
  about       String[]
  at          DateTime
}

model ImportPreview {
  id        String   @id @default(uuid())
  churchId  String
  plan      Json
  createdAt DateTime @default(now())
}

model Session {
  id         String   @id @default(uuid())
  userId     String
  tokenHash  String   @unique
  lastUsedAt DateTime

  user User @relation(fields: [userId], references: [id])
}

model SocialIdentity {
  issuer  String
  subject String
  userId  String

  user User @relation(fields: [userId], references: [id])

  @@id([issuer, subject])
}

model SignInCode {
  emailHash String   @id
  codeHash  String
  tries     Int      @default(0)
  expiresAt DateTime
}

/// One use of something that is limited per hour.
model Attempt {
  id      String   @id @default(uuid())
  keyHash String
  at      DateTime
}

model Secret {
  name  String @id
  value String
}
