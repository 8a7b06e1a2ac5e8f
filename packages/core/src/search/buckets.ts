/** Numbers sorted into numbered buckets, all in one array, each bucket in the order given. */
export class Buckets {
  readonly items: Int32Array;
  /** Bucket `b` runs from `starts[b]` up to `starts[b + 1]`. */
  readonly starts: Int32Array;

  /** A counting sort: `items[i]` goes into bucket `bucketOf[i]`. */
  constructor(bucketCount: number, bucketOf: ArrayLike<number>, items: ArrayLike<number>) {
    const count = items.length;
    const starts = new Int32Array(bucketCount + 1);
    for (let at = 0; at < count; at++) starts[bucketOf[at]!]!++;
    for (let bucket = 1; bucket <= bucketCount; bucket++) starts[bucket]! += starts[bucket - 1]!;
    const sorted = new Int32Array(count);
    for (let at = count - 1; at >= 0; at--) sorted[--starts[bucketOf[at]!]!] = items[at]!;
    this.items = sorted;
    this.starts = starts;
  }

  /** The contents of the buckets from `first` up to `end`, as a view. */
  slice(first: number, end = first + 1): Int32Array {
    return this.items.subarray(this.starts[first], this.starts[end]);
  }
}
