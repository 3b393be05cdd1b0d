import { sum } from 'd3-array';

import type { PageRange } from '../../api/datasets/record-counts';
import { deduplicateBy } from '../../domain/collections';
import type { DataSourceKey } from '../../domain/data-sources';
import type { FetchContext, ReadResource, ReadyState } from '../resources/resource';
import { createCompleteList, type LoadedRecordList, type RecordEntry, type RecordList } from './record-list';

const PAGE_ENTRY_COUNT = 100;

interface PagedListOptions {
  /** Identifies the lot and the filter. */
  key: string;
  source: DataSourceKey;
  pageCount: number;
  summary: string | null;
  fetchPage(context: FetchContext, page: PageRange): Promise<RecordEntry[]>;
}

/** Reads up to `pageCount` pages. Each page is a resource, so the pages that were seen also open offline. */
export function readPagedList(read: ReadResource, options: PagedListOptions): RecordList {
  const { key, source, pageCount, summary, fetchPage } = options;
  const pages: ReadyState<RecordEntry[]>[] = [];
  let nextPage: LoadedRecordList['nextPage'] = 'available';

  for (let pageIndex = 0; pageIndex < pageCount && nextPage === 'available'; pageIndex += 1) {
    const page = read({
      key: `record-page:${key}:${pageIndex}`,
      version: 1,
      scope: 'place',
      fetch: (context) =>
        fetchPage(context, { offset: pageIndex * PAGE_ENTRY_COUNT, limit: PAGE_ENTRY_COUNT }),
    });
    if (page.status === 'ready') {
      pages.push(page);
      if (page.data.length + page.unreadableRowCount < PAGE_ENTRY_COUNT) nextPage = 'none';
    } else if (pageIndex === 0) {
      return page;
    } else {
      nextPage = page.status;
    }
  }

  const [firstPage] = pages;
  if (firstPage === undefined) throw new RangeError(`pageCount must be at least 1, received ${pageCount}`);
  // A record that is published between two requests pushes another onto the next page.
  const entries = deduplicateBy(
    pages.flatMap((page) => page.data),
    (entry) => entry.id,
  );
  return {
    ...createCompleteList(firstPage, source, { entries, summary }),
    nextPage,
    unreadableRowCount: sum(pages, (page) => page.unreadableRowCount),
  };
}
