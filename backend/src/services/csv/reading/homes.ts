import { groupBy } from '@church-directory/core';
import type { AddressBook, Place } from '../addresses';
import { familyKey } from '../nameKey';
import { streetAddressOf, type Entry } from './entry';

/** The people of one row, and of the rows that continue it. */
export type Block = [Entry, ...Entry[]];

function join(block: Block, [first]: Block): void {
  for (const entry of block) entry.home = first.home;
}

/** Blocks of one family name are a household for each address, and for each head who gives none. */
function splitByAddress(blocks: Block[], above: Map<Block, Block>, addresses: AddressBook): void {
  const placeOf = (block: Block) => addresses.placeOf(block.map(streetAddressOf).find(Boolean));
  const byPlace: Map<Place, Block[]> = groupBy(blocks, placeOf);
  const [[only = blocks[0]!] = []] = byPlace.values();
  const headed = new Set<string>();
  for (const [at, block] of blocks.entries()) {
    const [housemate] = byPlace.get(placeOf(block) ?? '') ?? [];
    const previous = blocks[at - 1] === above.get(block) ? blocks[at - 1] : undefined;
    const likeliest = previous ?? (byPlace.size <= 1 ? only : undefined);
    const isHead = block[0].role === 'head';
    if (housemate) join(block, housemate);
    else if (likeliest && !(isHead && headed.has(likeliest[0].home))) join(block, likeliest);
    if (isHead) headed.add(block[0].home);
  }
}

/**
 * Sets each entry's `home`: by household id, else by family name and address, else by its row.
 * A shared address alone is weighed later, with the directory's people who live there.
 */
export function markHomes(blocks: Block[], addresses: AddressBook): void {
  for (const block of blocks) for (const entry of block) entry.home = block[0].key;
  for (const [first, ...rest] of groupBy(blocks, ([{ familyId }]) => familyId).values())
    for (const block of rest) join(block, first!);

  const above = new Map(blocks.slice(1).map((block, at) => [block, blocks[at]!]));
  const named = groupBy(blocks, ([{ familyId, family }]) =>
    familyId ? null : family && familyKey(family),
  );
  for (const namesakes of named.values()) splitByAddress(namesakes, above, addresses);
}
