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
