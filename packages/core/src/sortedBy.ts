/** Each key is worked out once, and rows with equal keys keep their order. */
export function sortedBy<Row>(rows: readonly Row[], keyOf: (row: Row) => string): Row[] {
  return rows
    .map((row) => ({ row, key: keyOf(row) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ row }) => row);
}
