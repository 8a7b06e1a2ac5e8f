model ImportPreview {
  id        String   @id @default(uuid())
  churchId  String
  plan      Json
  createdAt DateTime @default(now())
}

/// An import that was committed.
model Import {
  id             String   @id
  churchId       String
  idempotencyKey String?
  counts         Json
  /// The ids of what it added.
  added          Json
  /// The counts of its undoing, and the ids of what that kept.
  undone         Json?
  /// The church's stamp when it was committed.
  stamp          DateTime
}

/// What the latest import replaced in a person's record.
model ImportChange {
  churchId String
  personId String @id
  before   Json
}

/// What is remembered for the next file with the same headers.
model ImportLayout {
  churchId    String
  headersHash String
  memory      Json

  @@id([churchId, headersHash])
}

model ErasedName {
  churchId String
  mark     String

  @@id([churchId, mark])
}

/// What a person's record said until it was changed in the app. Triggers write it.
model FormerValue {
  churchId String
  personId String
  field    String
  value    String
  version  Int

  @@id([personId, field, value])
}
