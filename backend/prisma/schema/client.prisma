// The client's view of the database. The SQL in ../migrations defines it, with the constraints and
// triggers that Prisma cannot express; schema.test.ts keeps the two in step.
// Calendar dates are text. Every `stamp` outside Church is set by a trigger.

generator client {
  provider     = "prisma-client"
  output       = "../../src/generated"
  moduleFormat = "esm"
}

datasource db {
  provider = "postgresql"
}
