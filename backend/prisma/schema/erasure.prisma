/// The ids of what was erased, so that a restore from an older backup can erase it again.
model Erasure {
  id       String   @id @default(uuid())
  churchId String?
  userId   String?
  personId String?
  at       DateTime @default(now())
}
