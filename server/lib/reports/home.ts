import { buildReport } from '@family-office/core/engine/report';
import type { Home, HomeItem } from '@family-office/core/schemas/home';
import type { Db } from '@/db/client';
import { asApiError } from '@/lib/http/errors';
import { runtime } from '@/lib/runtime';
import { bookmarkedViews } from '@/lib/views/read';
import { bookOf, reportRequest, type Reader } from './requests';

const FAILED = { code: 'internal', message: 'This view could not be worked out.' };

export async function readHome(db: Db, reader: Reader, compact: boolean): Promise<Home> {
  const views = await bookmarkedViews(db, { portfolioId: reader.portfolioId, userId: reader.user.id });
  if (views.length === 0) return { items: [] };
  const book = await bookOf(reader);

  const items = views.map((view): HomeItem => {
    try {
      const query = {
        ...view,
        groupBy: view.groupBy ?? undefined,
        benchmark: view.benchmarkSymbol ?? undefined,
      };
      return {
        view,
        report: buildReport(book, { ...reportRequest(reader, view.widgetType, query), compact }),
      };
    } catch (err) {
      const refusal = asApiError(err);
      if (!refusal) runtime().log.error({ err, viewId: view.id }, 'A Home card failed');
      const { code, message } = refusal ?? FAILED;
      return { view, report: null, error: { code, message } };
    }
  });
  return { items };
}
