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

enum HideableField {
  email
  phone
  address
  birthday
  anniversary
  baptismDate
  joinDate
}

/// A field without a row is visible.
model FieldVisibility {
  churchId String
  field    HideableField
  role     Role
  visible  Boolean

  @@id([churchId, field, role])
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
