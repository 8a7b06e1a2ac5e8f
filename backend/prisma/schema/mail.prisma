enum MailKind {
  move
  decision
  requests
  announcement
  invitation
}

/// Mail that is waiting or has failed. It is worded when it is sent, and then deleted.
model QueuedMail {
  id             BigInt    @id @default(autoincrement())
  churchId       String
  kind           MailKind
  userId         String?
  announcementId String?
  applicationId  String?
  /// Of an invitation only: other mail goes to wherever its user is by then.
  email          String?
  /// None once it has been given up.
  dueAt          DateTime?
  tries          Int       @default(0)

  @@unique([email, churchId])
}

enum MailTroubleKind {
  unavailable
  quota
}

/// Why the mail server takes no mail at all. The next mail that it takes clears this.
model MailTrouble {
  kind        MailTroubleKind @id
  since       DateTime
  pausedUntil DateTime
}
