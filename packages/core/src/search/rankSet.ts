/** Ranks as bits, which puts them in order and drops repeats without a sort. */
export class RankSet {
  private readonly bits: Int32Array;

  constructor(size: number) {
    this.bits = new Int32Array((size + 31) >> 5);
  }

  add(ranks: ArrayLike<number>): this {
    const { bits } = this;
    for (let at = 0, count = ranks.length; at < count; at++) {
      const rank = ranks[at]!;
      bits[rank >> 5]! |= 1 << rank;
    }
    return this;
  }

  /** Empties the set, and answers what it held in rising order. */
  drain(): number[] {
    const { bits } = this;
    const ranks: number[] = [];
    for (let at = 0, count = bits.length; at < count; at++) {
      for (let word = bits[at]!; word !== 0; word &= word - 1) {
        ranks.push((at << 5) + 31 - Math.clz32(word & -word));
      }
    }
    bits.fill(0);
    return ranks;
  }

  /** Empties the set, and answers those of `ranks` that it held. */
  keep(ranks: number[]): number[] {
    const { bits } = this;
    const kept = ranks.filter((rank) => bits[rank >> 5]! & (1 << rank));
    bits.fill(0);
    return kept;
  }
}
