import type { Steps } from '../steps';

/** Calls `visit` for each item, and yields after every `batchSize` items. */
export function* forEachInSteps<Item>(
  items: ArrayLike<Item>,
  batchSize: number,
  visit: (item: Item, index: number) => void
): Steps<void> {
  for (let index = 0; index < items.length; index++) {
    visit(items[index], index);
    if ((index + 1) % batchSize === 0) {
      yield;
    }
  }
  yield;
}
