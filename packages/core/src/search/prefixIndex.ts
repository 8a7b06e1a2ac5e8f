import { nameKeys } from './fold';
import { append } from '../multimap';

/**
 * Finds the numbers filed under the names that a term matches. They lie in one array in the order
 * of the names' keys, so a term's numbers are side by side, however many keys start with it.
 */
export class PrefixIndex {
  private readonly keys: string[];
  /** Where each key's numbers start, and after those where the last key's end. */
  private readonly starts = [0];
  private readonly numbers: Int32Array;

  constructor(numbersOfName: Map<string, number[]>) {
    const listsOfKey = new Map<string, number[][]>();
    let count = 0;
    numbersOfName.forEach((list, name) => {
      for (const key of nameKeys(name)) {
        append(listsOfKey, key, list);
        count += list.length;
      }
    });

    this.keys = [...listsOfKey.keys()].sort();
    this.numbers = new Int32Array(count);
    let end = 0;
    for (const key of this.keys) {
      for (const list of listsOfKey.get(key)!) {
        this.numbers.set(list, end);
        end += list.length;
      }
      this.starts.push(end);
    }
  }

  /** A view, in no order, with a number once for each key that it is found by. */
  find(term: string): Int32Array {
    const last = term.length - 1;
    const pastTerm = term.slice(0, last) + String.fromCharCode(term.charCodeAt(last) + 1);
    const first = this.firstKeyFrom(term, 0);
    return this.numbers.subarray(
      this.starts[first],
      this.starts[this.firstKeyFrom(pastTerm, first)],
    );
  }

  private firstKeyFrom(text: string, low: number): number {
    const { keys } = this;
    for (let high = keys.length; low < high;) {
      const middle = (low + high) >> 1;
      if (keys[middle]! < text) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
