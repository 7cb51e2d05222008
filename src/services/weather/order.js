/**
 * Puts the places named in `ids` into that order, within the positions that they already hold. A list that
 * is out of date therefore loses no new place and revives no deleted one.
 * @template {{ id: string }} Item
 * @param {Item[]} places @param {string[]} ids @returns {Item[]}
 */
export function reorder(places, ids) {
  const named = [...new Set(ids)].flatMap((id) => places.filter((place) => place.id === id));
  let next = 0;
  return places.map((place) => (named.includes(place) ? named[next++] : place));
}
