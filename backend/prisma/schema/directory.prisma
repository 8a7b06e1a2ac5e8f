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

model Person {
  id          String       @id @default(uuid())
  churchId    String
  firstName   String
  lastName    String
  otherNames  String?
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

  /// Kept from members, beyond what the church hides.
  privateFields HideableField[] @default([])
  unlisted      Boolean         @default(false)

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

  people         Person[]
  changeRequests ChangeRequest[]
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

model Photo {
  id              String  @id @default(uuid())
  churchId        String
  /// Set while the photo awaits approval.
  changeRequestId String?
  image           Bytes
  thumbnail       Bytes
}
