enum DeliveryStatus {
  queued
  sent
  failed
}

enum NoticeKind {
  announcement
  birthday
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
  suspended      Int            @default(0)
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
  createdAt DateTime   @default(now())
  stamp     DateTime   @default(now())

  user User @relation(fields: [userId], references: [id])

  @@id([userId, id])
}
