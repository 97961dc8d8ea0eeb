import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '@/store/hooks';
import type { QueuedEdit } from '@/store/outbox/edit';
import { applyEdit, settled, type OverlayOptions, type Pending } from '@/store/outbox/overlay';
import { selectOpenPortfolio } from '@/store/session/selectors';
import type { Tag } from '@/store/tags';

/** The open portfolio's edits to one resource that the cached data may not show yet, in order. */
export function usePendingEdits(resource: Tag): QueuedEdit[] {
  return useAppSelector((state) => {
    const portfolioId = selectOpenPortfolio(state)?.id;
    return state.outbox.edits.filter(
      (edit) => edit.resource === resource && edit.portfolioId === portfolioId,
    );
  }, shallowEqual);
}

/** The server's rows with pending creates, updates and deletes laid over them. */
export function usePendingRows<Row extends { id: string }>(
  resource: Tag,
  serverRows: readonly Row[] | undefined,
  { belongs, place }: OverlayOptions<Row> = {},
): Pending<Row>[] {
  const edits = usePendingEdits(resource);
  return useMemo(
    () =>
      edits.reduce(
        (rows, edit) => applyEdit<Row>(rows, edit, { belongs, place }),
        (serverRows ?? []).map(settled),
      ),
    [edits, serverRows, belongs, place],
  );
}
