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
  requestEmails      Boolean    @default(true)
  /// When this admin was last told that requests are waiting.
  requestsMailedAt   DateTime?
  createdAt          DateTime   @default(now())

  person           Person?           @relation(fields: [personId], references: [id])
  sessions         Session[]
  identities       SocialIdentity[]
  applications     Application[]
  changeRequests   ChangeRequest[]
  deletionRequests DeletionRequest[]
  follows          BirthdayFollow[]
  notices          Notice[]
  move             AccountMove?
}

model DeviceToken {
  token    String @id
  userId   String
  platform String
}

/// An admin's approval in advance: whoever proves `email` may be this person.
model Invitation {
  personId  String   @id
  churchId  String
  email     String
  invitedAt DateTime
}

/// An admin's leave for whoever proves `email` to take this account there.
model AccountMove {
  userId    String   @id
  churchId  String
  email     String
  expiresAt DateTime

  user User @relation(fields: [userId], references: [id])

  @@unique([email, churchId])
}
