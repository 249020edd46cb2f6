import type { Page } from '@exerta/domain/schemas/common';

/** Undefined requests the first page. */
export type Cursor = string | undefined;

/** The `useInfiniteQuery` options that follow the API's cursors. */
export const CURSOR_PAGING: {
  initialPageParam: Cursor;
  getNextPageParam: <Item>(page: Page<Item>) => string | null;
} = {
  initialPageParam: undefined,
  getNextPageParam: (page) => page.nextCursor,
};
