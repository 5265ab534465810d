const PAGE_DURATION_MS = 8_000;

/** The page of `items` to show at `now`. Pages rotate, because the board takes no input. */
export function selectPage<Item>(items: Item[], pageSize: number, now: number): Item[] {
  const pageCount = Math.max(1, Math.ceil(items.length / pageSize));
  const offset = (Math.floor(now / PAGE_DURATION_MS) % pageCount) * pageSize;
  return items.slice(offset, offset + pageSize);
}
