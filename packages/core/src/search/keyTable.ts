import { bisect } from './bisect';
import { Buckets } from './buckets';

/** One name of every row, such as all the last names. */
export type Column = readonly string[];

/** The keys of some rows' names, sorted, so that those which start with a term lie side by side. */
export class KeyTable {
  readonly keys: string[];
  /** By column and row, the places in `keys` of that name's keys. Equal names share one list. */
  readonly places: number[][][];

  /** `keysOf` is asked once for each distinct name. */
  constructor(columns: Column[], keysOf: (name: string) => string[]) {
    const numberOfKey = new Map<string, number>();
    const numberKey = (key: string): number => {
      let number = numberOfKey.get(key);
      if (number === undefined) numberOfKey.set(key, (number = numberOfKey.size));
      return number;
    };
    const listOfName = new Map<string, number[]>();
    this.places = columns.map((column) =>
      column.map((name) => {
        let list = listOfName.get(name);
        if (!list) listOfName.set(name, (list = keysOf(name).map(numberKey)));
        return list;
      }),
    );

    // With no comparator the sort stays in native code, which counts on a phone without a JIT.
    this.keys = [...numberOfKey.keys()].sort();
    const placeOfNumber = new Int32Array(this.keys.length);
    this.keys.forEach((key, place) => (placeOfNumber[numberOfKey.get(key)!] = place));
    listOfName.forEach((list) => {
      for (let at = 0; at < list.length; at++) list[at] = placeOfNumber[list[at]!]!;
    });
  }
}

/** Answers which rows have a key that starts with a term. A row goes by its rank in `order`. */
export class PrefixIndex {
  readonly keys: string[];
  readonly ranks: Buckets;

  constructor({ keys, places }: KeyTable, order: ArrayLike<number>) {
    const placeList: number[] = [];
    const rankList: number[] = [];
    for (const column of places) {
      for (let rank = 0; rank < order.length; rank++) {
        const list = column[order[rank]!]!;
        for (let at = 0; at < list.length; at++) {
          if (keys[list[at]!] === '') continue;
          placeList.push(list[at]!);
          rankList.push(rank);
        }
      }
    }
    this.keys = keys;
    this.ranks = new Buckets(keys.length, placeList, rankList);
  }

  /** In no order, and with a rank once for each of its keys. */
  find(term: string): Int32Array {
    const { keys } = this;
    const first = bisect(0, keys.length, (at) => keys[at]! < term);
    const end = bisect(first, keys.length, (at) => keys[at]!.startsWith(term));
    return this.ranks.slice(first, end);
  }
}
