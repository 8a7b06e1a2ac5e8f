import { isSameAddress, type Person } from '@church-directory/core';

/**
 * Those who live at the family's address: the one that most of them have. There is none where several
 * addresses are equally common.
 */
export function peopleAtSharedAddress(household: readonly Person[]): Person[] {
  const homes = household
    .map(({ address }) => household.filter((other) => isSameAddress(address, other.address)))
    .sort((left, right) => right.length - left.length);
  const [largest = []] = homes;
  // Each of a home's people has listed it once.
  const isTied = homes[largest.length]?.length === largest.length;
  return isTied ? [] : largest;
}
