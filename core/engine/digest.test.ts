import { describe, expect, it } from 'vitest';
import { type DigestRequest, buildDigest } from './digest';
import { type TestLedger, bookOf } from './testing/ledger';
import { flow, oneAccount } from './testing/readings';

// 16 February 2026 is a Monday.
const fund = {
  name: 'Fund',
  values: { '2026-02-08': 90_000, '2026-02-14': 100_000, '2026-02-15': 110_000, '2026-02-16': 99_000 },
};
const ledger = oneAccount([fund], flow('contribution', 5000, { date: '2026-02-15' }));
const STAMP = 'Figures as of 16 Feb 2026, 08:00.';

function digest(request: Partial<DigestRequest> = {}, of: TestLedger = ledger) {
  const today = '2026-02-16';
  const defaults = {
    portfolioName: 'Smith Family',
    currency: 'USD',
    masked: false,
    today,
    sendOn: today,
    time: '08:00',
  };
  return buildDigest(bookOf(of), { kind: 'daily', ...defaults, ...request });
}

describe('a digest', () => {
  it("gives the previous day's change and return", () => {
    expect(digest()).toMatchObject({
      title: 'Smith Family: daily report',
      body: `15 February: net worth change +$10,000.00, return +4.88%. ${STAMP}`,
      complete: true,
    });
  });

  it.each(['2026-02-16', '2026-02-22'])('covers the last Monday to Sunday before %s', (sendOn) => {
    const { start, end, body } = digest({ kind: 'weekly', sendOn });
    expect([start, end]).toEqual(['2026-02-09', '2026-02-15']);
    expect(body).toBe(`9 February to 15 February: net worth change +$20,000.00, return +16.22%. ${STAMP}`);
  });

  it('says "so far" of a day that is not over, and has no figure for one that has not begun', () => {
    expect(digest({ sendOn: '2026-02-17' })).toMatchObject({
      body: `16 February so far: net worth change −$11,000.00, return −10.00%. ${STAMP}`,
      complete: false,
    });
    expect(digest({ sendOn: '2026-02-18' }).body).toBe(
      'Open the app for the figures of 17 February. Last updated 16 Feb 2026, 08:00.',
    );
  });

  it('notes what is waiting or left out, and masks every amount', () => {
    const holdings = [
      { name: 'Fund', values: { '2026-02-01': 100_000 } },
      { name: 'Yen', currency: 'JPY', values: { '2026-02-01': 5 } },
    ];
    const waiting = oneAccount(holdings, flow('contribution', 30_000, { holding: 'Fund' }));
    const body = (change: string, awaited: string) =>
      `15 February: net worth change ${change}, return 0.00%. ${awaited} is awaiting valuation. Something that lacks an exchange rate is left out. ${STAMP}`;
    expect(digest({}, waiting).body).toBe(body('$0.00', '$30,000.00'));
    expect(digest({ masked: true }, waiting).body).toBe(body('•••••', '•••••'));
  });

  it('claims no change before there is anything to compare', () => {
    expect(digest({ sendOn: '2026-02-08' }).body).toBe(`7 February: nothing has been valued yet. ${STAMP}`);
    expect(digest({ sendOn: '2026-02-09' }).body).toContain('net worth change n/a');
  });
});
