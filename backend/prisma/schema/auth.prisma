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

enum SessionEnd {
  suspended
  erased
  revoked
}

/// What a device is told when it comes back with this token. It names no user.
model EndedSession {
  tokenHash  String     @id
  reason     SessionEnd
  lastUsedAt DateTime
}

/// Kept for a day, used or not, since it counts towards its address's limits.
model SignInCode {
  id        BigInt   @id @default(autoincrement())
  emailHash String
  codeHash  String
  isLong    Boolean  @default(false)
  isUsed    Boolean  @default(false)
  sentAt    DateTime
  expiresAt DateTime
}

/// One use of something that is limited. It counts until it expires.
model Attempt {
  id        String   @id @default(uuid())
  keyHash   String
  expiresAt DateTime
}

model Secret {
  name  String @id
  value String
}
