model ImportPreview {
  id        String   @id @default(uuid())
  churchId  String
  plan      Json
  createdAt DateTime @default(now())
}
