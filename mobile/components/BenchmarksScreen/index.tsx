import { formatCount } from '@family-office/core/format/amounts';
import { formatDay } from '@family-office/core/format/dates';
import type { Benchmark, BenchmarkClose } from '@family-office/core/schemas/marketData';
import type { ReactElement } from 'react';
import { ImportButton } from '@/components/Data/ImportButton';
import { ListScreen } from '@/components/Data/ListScreen';
import { PagedList } from '@/components/Data/PagedList';
import { Row } from '@/components/Kit/Row';
import { usePendingRows } from '@/lib/hooks/usePendingEdits';
import { useRecords } from '@/lib/hooks/useRecords';
import { openData } from '@/lib/ledger/routes';
import { colors } from '@/lib/theme';
import type { Pending } from '@/store/outbox/overlay';

const addBenchmark = (): void => openData('benchmark');

/** A series is made by its first close, so until that is sent the close stands in for it. */
function unsentSeries(closes: BenchmarkClose[], listed: Benchmark[]): Pending<Benchmark>[] {
  const unlisted = closes.filter(({ symbol }) => !listed.some((series) => series.symbol === symbol));
  return [...new Map(unlisted.map((close) => [close.symbol, close])).values()].map((close) => ({
    ...close,
    firstDate: null,
    lastDate: null,
    closeCount: unlisted.filter(({ symbol }) => symbol === close.symbol).length,
    pending: true,
  }));
}

export function BenchmarksScreen(): ReactElement {
  const series = useRecords('benchmarks');
  const unsent = unsentSeries(usePendingRows<BenchmarkClose>('benchmarks', undefined), series.rows);
  return (
    <ListScreen
      title="Benchmarks"
      actions={<ImportButton kind="benchmarks" />}
      add={{ label: 'New benchmark', onPress: addBenchmark }}
    >
      {(scrollProps) => (
        <PagedList
          scrollProps={scrollProps}
          list={{ ...series, rows: [...unsent, ...series.rows] }}
          renderRow={({ id, symbol, currency, closeCount, lastDate, pending }) => (
            <Row
              icon="analytics"
              color={colors.benchmark}
              title={symbol}
              subtitle={[formatCount(closeCount, 'close'), lastDate && `to ${formatDay(lastDate)}`, currency]
                .filter(Boolean)
                .join(' · ')}
              pending={pending}
              chevron
              onPress={() => openData('benchmark', unsent.some((row) => row.id === id) ? { symbol } : { id })}
            />
          )}
          empty={{
            icon: 'analytics-outline',
            title: 'No benchmarks yet',
            message:
              "Add an index's closes, or import them as FRED, Yahoo or Stooq export them, to compare your returns with it.",
            action: { label: 'Add a benchmark', onPress: addBenchmark },
          }}
        />
      )}
    </ListScreen>
  );
}
