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

model ChangeRequest {
  id             String              @id @default(uuid())
  churchId       String
  personId       String
  requestedBy    String
  changes        Json
  baseVersion    Int
  /// The family that its family photo was asked for.
  familyId       String?
  status         ChangeRequestStatus @default(pending)
  reason         String?
  decidedBy      String?
  decidedAt      DateTime?
  idempotencyKey String?
  createdAt      DateTime            @default(now())

  person    Person  @relation(fields: [personId], references: [id])
  requester User    @relation(fields: [requestedBy], references: [id])
  family    Family? @relation(fields: [familyId], references: [id])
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
