-- Written by hand. Every statement that changes a ledger table raises its portfolio's revision by one and
-- notes what it touched, so that each server can bring its copy up to date (lib/reports/book/).
-- A portfolio's notes form a ring: revision n overwrites revision n - 1000.
CREATE TABLE ledger_changes (
  portfolio_id uuid NOT NULL REFERENCES portfolios (id) ON DELETE CASCADE,
  slot integer NOT NULL,
  revision bigint NOT NULL,
  kind text NOT NULL,
  -- Null for all of them, as a null day is for no limit.
  targets uuid[],
  first_day date,
  last_day date,
  PRIMARY KEY (portfolio_id, slot)
);
--> statement-breakpoint
CREATE FUNCTION note_ledger_change(
  portfolio uuid, what text, ids uuid[] DEFAULT NULL, since date DEFAULT NULL, until date DEFAULT NULL
) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
  raised bigint;
BEGIN
  -- Revisions start at random, so a portfolio that reuses a deleted one's id is never mistaken for it.
  UPDATE portfolios
  SET revision = 1 + CASE revision WHEN 0 THEN ('x' || right(gen_random_uuid()::text, 12))::bit(48)::bigint ELSE revision END
  WHERE id = portfolio
  RETURNING revision INTO raised;
  IF NOT FOUND THEN RETURN; END IF;

  INSERT INTO ledger_changes
  VALUES (portfolio, raised % 1000, raised, what, CASE WHEN cardinality(ids) <= 100 THEN ids END, since, until)
  ON CONFLICT (portfolio_id, slot) DO UPDATE
  SET revision = excluded.revision, kind = excluded.kind, targets = excluded.targets,
    first_day = excluded.first_day, last_day = excluded.last_day;
END $$;
--> statement-breakpoint
-- Where a cascade has already removed a row's parent, the parent's own trigger notes the change.
CREATE FUNCTION note_changed_rows() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  CASE TG_TABLE_NAME
  WHEN 'accounts', 'groupings', 'benchmarks' THEN
    PERFORM note_ledger_change(portfolio_id, TG_TABLE_NAME::text) FROM changed GROUP BY portfolio_id;
  WHEN 'holdings' THEN
    PERFORM note_ledger_change(portfolio_id, 'holdings', array_agg(DISTINCT account_id))
    FROM changed GROUP BY portfolio_id;
    IF TG_OP = 'DELETE' THEN
      PERFORM note_ledger_change(portfolio_id, 'valuations', array_agg(id)) FROM changed GROUP BY portfolio_id;
    END IF;
  WHEN 'valuations' THEN
    PERFORM note_ledger_change(h.portfolio_id, 'valuations', array_agg(h.id), min(c.since), max(c.until))
    FROM (SELECT holding_id, min(as_of) since, max(as_of) until FROM changed GROUP BY holding_id) c
    JOIN holdings h ON h.id = c.holding_id GROUP BY h.portfolio_id;
  WHEN 'transactions' THEN
    PERFORM note_ledger_change(portfolio_id, 'transactions', array_agg(account_id), min(since), max(until))
    FROM (SELECT portfolio_id, account_id, min(date) since, max(date) until FROM changed GROUP BY 1, 2) c
    GROUP BY portfolio_id;
  WHEN 'grouping_holdings' THEN
    PERFORM note_ledger_change(portfolio_id, 'groupings')
    FROM groupings WHERE id IN (SELECT grouping_id FROM changed) GROUP BY portfolio_id;
  WHEN 'fx_rates' THEN
    PERFORM note_ledger_change(portfolio_id, 'rates', NULL, min(date), max(date)) FROM changed GROUP BY portfolio_id;
  WHEN 'benchmark_closes' THEN
    PERFORM note_ledger_change(b.portfolio_id, 'closes', array_agg(DISTINCT b.id), min(c.date), max(c.date))
    FROM changed c JOIN benchmarks b ON b.id = c.benchmark_id GROUP BY b.portfolio_id;
  END CASE;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- An update is noted twice: for where its rows were, and for where they are.
DO $$
DECLARE
  ledger_table text;
  moment text[];
BEGIN
  FOREACH ledger_table IN ARRAY ARRAY[
    'accounts', 'holdings', 'valuations', 'transactions', 'groupings', 'grouping_holdings',
    'fx_rates', 'benchmarks', 'benchmark_closes'
  ] LOOP
    FOREACH moment SLICE 1 IN ARRAY ARRAY[['insert', 'new'], ['update', 'old'], ['update', 'new'], ['delete', 'old']] LOOP
      EXECUTE format(
        'CREATE TRIGGER note_%2$s_%3$s AFTER %2$s ON %1$I REFERENCING %3$s TABLE AS changed
         FOR EACH STATEMENT EXECUTE FUNCTION note_changed_rows()',
        ledger_table, moment[1], moment[2]
      );
    END LOOP;
  END LOOP;
END $$;
