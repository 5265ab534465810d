const PAGE_DURATION_MS = 8_000;

function countPages(itemCount: number, pageSize: number): number {
  return Math.max(1, Math.ceil(itemCount / pageSize));
}

export function getRotationDurationMs(itemCount: number, pageSize: number): number {
  return countPages(itemCount, pageSize) * PAGE_DURATION_MS;
}

/** The page of `items` to show at `now`. Pages rotate, because the board takes no input. */
export function selectPage<Item>(items: Item[], pageSize: number, now: number): Item[] {
  const pageIndex = Math.floor(now / PAGE_DURATION_MS) % countPages(items.length, pageSize);
  return items.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize);
}
