import type { ReactNode } from 'react';
import { ContentCard, RowGroup } from '../../components/shared/ContentCard';
import { QueryBoundary } from '../../components/shared/QueryBoundary';
import { ShowMoreButton } from '../../components/shared/ShowMoreButton';
import { SkeletonRows } from '../../components/shared/Skeleton';
import { AppText } from '../../design-system/AppText';
import type { ListQuery } from '../../hooks/api';

interface PagedRowsProps<Item> {
  query: ListQuery<Item>;
  emptyText: string;
  /** Returns a keyed row. */
  renderRow(item: Item): ReactNode;
}

/** A short paged list, inside a sheet or a screen that does the scrolling. */
export function PagedRows<Item>({ query, emptyText, renderRow }: PagedRowsProps<Item>): ReactNode {
  return (
    <>
      <QueryBoundary query={query} skeleton={<SkeletonRows rowCount={4} />}>
        {(items) =>
          items.length > 0 ? (
            <RowGroup>{items.map(renderRow)}</RowGroup>
          ) : (
            <ContentCard>
              <AppText color="secondary">{emptyText}</AppText>
            </ContentCard>
          )
        }
      </QueryBoundary>
      {query.hasNextPage && <ShowMoreButton query={query} />}
    </>
  );
}
