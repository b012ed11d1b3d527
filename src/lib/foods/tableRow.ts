/** One food of `table.json`, which `npm run foods` writes from the lists in `foods/`. */
export type TableRow = [
  /** Its name, then its other names, split by ";". One may end in "@US" or "@GB". */
  names: string,
  /** The `wordKey` of each name, worked out ahead so that the first search needn't. */
  keys: string,
  /** In 100 g. */
  calories: number,
  /** In g per ml, or 0 if it is neither poured nor spooned. */
  density: number,
  /** As in the list: "*large 50;cup". */
  measures: string,
  /** As in the list: "1 large", or "30". */
  usual: string,
  /** From 1, rare, to 9. */
  commonness: number,
  /** As in the list: "drink;hot". */
  tags: string,
];
