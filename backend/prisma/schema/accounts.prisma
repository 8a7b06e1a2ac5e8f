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

model DeviceToken {
  token    String @id
  userId   String
  platform String
}
