/// When the last good backup was made. It has one row at most.
model LastBackup {
  madeAt DateTime @id
}

/// The latest state of a row that says who may see or do what. Triggers write it, and a restore reads it.
model AccessChange {
  /// The row's table.
  source   String
  key      String
  values   Json
  revision BigInt

  @@id([source, key])
}
