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
  id            BigInt   @id @default(autoincrement())
  churchId      String
  actorUserId   String?
  /// Who the actor was at the time. Erasing that person or the user clears both.
  actorName     String?
  actorPersonId String?
  action        String
  entity        String
  entityId      String
  /// What the entity was called at the time.
  label         String?
  before        Json?
  after         Json?
  /// The fields of `before` or `after` whose value named someone who has been erased.
  erasedFields  String[] @default([])
  /// The people, users and families that the entry concerns, for their history and their erasure.
  about         String[]
  at            DateTime
}
