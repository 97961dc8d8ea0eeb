import { useCallback, useEffect, useRef, useState } from 'react';
import type { ReorderableListReorderEvent as Move } from 'react-native-reorderable-list';
import { feelImpact } from '@/lib/device/haptics';
import { useLatest } from '@/lib/hooks/useLatest';

export const SETTLE_MS = 160;
const MISSED_DROP_MS = SETTLE_MS + 240;

interface Drop {
  onRelease: (move: Move) => void;
  onReorder: (move: Move) => void;
  /** Counts all drops. The list must redraw after each, even one that changed nothing. */
  drops: number;
  /** Counts the drops that the library missed, after which its rows must be mounted afresh. */
  missedDrops: number;
}

/** The library skips `onReorder` when a row is let go exactly on its new place, so this finishes such a drop. */
export function useDrop(onMove: (from: number, to: number) => void): Drop {
  const [counts, setCounts] = useState({ drops: 0, missedDrops: 0 });
  const awaited = useRef<ReturnType<typeof setTimeout>>(undefined);
  const latestOnMove = useLatest(onMove);
  useEffect(() => () => clearTimeout(awaited.current), []);

  const finish = useCallback(
    ({ from, to }: Move, missed: boolean) => {
      if (awaited.current === undefined) return;
      clearTimeout(awaited.current);
      awaited.current = undefined;
      latestOnMove.current(from, to);
      setCounts(({ drops, missedDrops }) => ({
        drops: drops + 1,
        missedDrops: missedDrops + Number(missed),
      }));
    },
    [latestOnMove],
  );

  const onRelease = useCallback(
    (move: Move) => {
      if (move.from === move.to) return;
      feelImpact();
      awaited.current = setTimeout(() => finish(move, true), MISSED_DROP_MS);
    },
    [finish],
  );

  return { ...counts, onRelease, onReorder: useCallback((move) => finish(move, false), [finish]) };
}
