CREATE TYPE "public"."membership_status" AS ENUM('invited', 'active', 'removed');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('owner', 'editor', 'viewer');--> statement-breakpoint
CREATE TYPE "public"."account_type" AS ENUM('bank', 'card', 'loan', 'brokerage');--> statement-breakpoint
CREATE TYPE "public"."asset_class" AS ENUM('cash', 'equity', 'fixed_income', 'real_estate', 'private_equity', 'alternative', 'other');--> statement-breakpoint
CREATE TYPE "public"."link_status" AS ENUM('ok', 'needs_reauth', 'error');--> statement-breakpoint
CREATE TYPE "public"."source" AS ENUM('manual', 'linked');--> statement-breakpoint
CREATE TYPE "public"."transaction_kind" AS ENUM('income', 'expense', 'contribution', 'withdrawal', 'buy', 'sell');--> statement-breakpoint
CREATE TYPE "public"."feed_state" AS ENUM('included', 'left_out', 'undecided');--> statement-breakpoint
CREATE TYPE "public"."group_by" AS ENUM('asset_class', 'strategy', 'advisor', 'account', 'custom', 'category');--> statement-breakpoint
CREATE TYPE "public"."report_period" AS ENUM('month', 'quarter', 'year');--> statement-breakpoint
CREATE TYPE "public"."widget_type" AS ENUM('net_worth', 'market_value', 'performance', 'cash', 'income', 'expenses');--> statement-breakpoint
CREATE TABLE "memberships" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"portfolio_id" uuid NOT NULL,
	"user_id" uuid,
	"email" text NOT NULL,
	"role" "role" NOT NULL,
	"status" "membership_status" NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "memberships_one_per_address" UNIQUE("portfolio_id","email")
);
--> statement-breakpoint
CREATE TABLE "portfolios" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"name" text NOT NULL,
	"base_currency" char(3) NOT NULL,
	"created_by" uuid NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "portfolios_name_length" CHECK (char_length("portfolios"."name") between 1 and 60),
	CONSTRAINT "portfolios_currency" CHECK ("portfolios"."base_currency" ~ '^[A-Z]{3}$')
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"auth_id" text NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"biometric_enabled" boolean DEFAULT false NOT NULL,
	"lock_timeout_min" integer DEFAULT 5 NOT NULL,
	"stealth_default" boolean DEFAULT false NOT NULL,
	"timezone" text DEFAULT 'UTC' NOT NULL,
	"password_hash" text,
	"licence_suspended" boolean DEFAULT false NOT NULL,
	"licence_expires_on" date,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_auth_id_unique" UNIQUE("auth_id"),
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_lock_timeout" CHECK ("users"."lock_timeout_min" in (1, 5, 15))
);
--> statement-breakpoint
CREATE TABLE "import_journal" (
	"step" bigserial PRIMARY KEY NOT NULL,
	"portfolio_id" uuid NOT NULL,
	"table_name" text NOT NULL,
	"added_ids" uuid[] NOT NULL,
	"previous_rows" json NOT NULL
);
--> statement-breakpoint
CREATE TABLE "category_renames" (
	"portfolio_id" uuid NOT NULL,
	"original" text NOT NULL,
	"current" text NOT NULL,
	CONSTRAINT "category_renames_portfolio_id_original_pk" PRIMARY KEY("portfolio_id","original")
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"portfolio_id" uuid NOT NULL,
	"name" text NOT NULL,
	"institution" text DEFAULT '' NOT NULL,
	"currency" char(3) NOT NULL,
	"advisor" text,
	"source" "source" DEFAULT 'manual' NOT NULL,
	"external_id" text,
	"link_id" uuid,
	"link_status" "link_status",
	"last_synced_at" timestamp with time zone,
	"type" "account_type",
	"balance_date" date,
	"edited_fields" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "accounts_in_portfolio" UNIQUE("portfolio_id","id"),
	CONSTRAINT "accounts_currency" CHECK ("accounts"."currency" ~ '^[A-Z]{3}$')
);
--> statement-breakpoint
CREATE TABLE "grouping_holdings" (
	"grouping_id" uuid NOT NULL,
	"holding_id" uuid NOT NULL,
	CONSTRAINT "grouping_holdings_grouping_id_holding_id_pk" PRIMARY KEY("grouping_id","holding_id")
);
--> statement-breakpoint
CREATE TABLE "groupings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"portfolio_id" uuid NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "holdings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"portfolio_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"name" text NOT NULL,
	"symbol" text,
	"asset_class" "asset_class" NOT NULL,
	"strategy" text,
	"quantity" numeric(26, 8) DEFAULT '1' NOT NULL,
	"currency" char(3) NOT NULL,
	"already_owned" boolean DEFAULT false NOT NULL,
	"edited_fields" text[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "holdings_currency" CHECK ("holdings"."currency" ~ '^[A-Z]{3}$')
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"portfolio_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"holding_id" uuid,
	"date" date NOT NULL,
	"kind" "transaction_kind" NOT NULL,
	"amount" numeric(18, 2) NOT NULL,
	"currency" char(3) NOT NULL,
	"category" text,
	"grouping_id" uuid,
	"note" text,
	"household" boolean DEFAULT false NOT NULL,
	"external_id" text,
	"source" "source" DEFAULT 'manual' NOT NULL,
	"inferred" boolean DEFAULT false NOT NULL,
	"transfer_id" uuid,
	"file_fingerprint" text,
	"edited_fields" text[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "transactions_sign" CHECK ("transactions"."amount" > 0 or "transactions"."kind" in ('income', 'expense')),
	CONSTRAINT "transactions_household" CHECK (not "transactions"."household" or "transactions"."kind" in ('income', 'expense'))
);
--> statement-breakpoint
CREATE TABLE "valuations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"holding_id" uuid NOT NULL,
	"as_of" date NOT NULL,
	"market_value" numeric(18, 2) NOT NULL,
	"source" "source" DEFAULT 'manual' NOT NULL,
	CONSTRAINT "valuations_one_a_day" UNIQUE("holding_id","as_of")
);
--> statement-breakpoint
CREATE TABLE "link_derivations" (
	"portfolio_id" uuid PRIMARY KEY NOT NULL,
	"asked" integer DEFAULT 1 NOT NULL,
	"applied" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "link_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"feed_id" uuid NOT NULL,
	"provider_id" text NOT NULL,
	"external_id" text NOT NULL,
	"posted_on" date NOT NULL,
	"date" date NOT NULL,
	"cents" bigint NOT NULL,
	"description" text NOT NULL,
	"payee" text NOT NULL,
	"transfer" jsonb,
	"settled" boolean DEFAULT false NOT NULL,
	"reviewed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "link_feed_addresses" (
	"link_id" uuid NOT NULL,
	"address" text NOT NULL,
	"feed_id" uuid NOT NULL,
	CONSTRAINT "link_feed_addresses_link_id_address_pk" PRIMARY KEY("link_id","address")
);
--> statement-breakpoint
CREATE TABLE "link_feed_imports" (
	"feed_id" uuid NOT NULL,
	"holdings" json NOT NULL,
	"transactions" json NOT NULL,
	"valuations" json NOT NULL,
	"fingerprint" text,
	"review_ids" uuid[] NOT NULL,
	"unexplained_remainder" text,
	"awaiting_takeover" boolean NOT NULL,
	CONSTRAINT "link_feed_imports_feed_id_pk" PRIMARY KEY("feed_id")
);
--> statement-breakpoint
CREATE TABLE "link_feeds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"portfolio_id" uuid NOT NULL,
	"link_id" uuid NOT NULL,
	"account_id" uuid,
	"state" "feed_state" NOT NULL,
	"candidate_ids" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"provider_id" text NOT NULL,
	"institution_key" text NOT NULL,
	"institution" text NOT NULL,
	"name" text NOT NULL,
	"currency" char(3) NOT NULL,
	"type" "account_type",
	"flip_balance" boolean,
	"flip_transactions" boolean,
	"balance" bigint,
	"balance_date" date,
	"has_positions" boolean DEFAULT false NOT NULL,
	"sign_votes" integer DEFAULT 0 NOT NULL,
	"handover" jsonb,
	"wanted_from" date NOT NULL,
	"covered" jsonb,
	"problem" jsonb,
	"last_synced_at" timestamp with time zone,
	"syncs" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "link_feeds_account_id_unique" UNIQUE("account_id")
);
--> statement-breakpoint
CREATE TABLE "link_sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"portfolio_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"link_id" uuid,
	"expires_at" timestamp with time zone NOT NULL,
	"claiming_until" timestamp with time zone,
	"used" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "links" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"portfolio_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"sealed_access" text,
	"sandbox" boolean NOT NULL,
	"relink_requested" boolean DEFAULT false NOT NULL,
	"problem" jsonb,
	"last_synced_at" timestamp with time zone,
	"syncs" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"institutions" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"notices" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"next_sync_at" timestamp with time zone,
	"failures_in_a_row" integer DEFAULT 0 NOT NULL,
	"request_times" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"lease_id" uuid,
	"lease_expires_at" timestamp with time zone,
	"progress" jsonb,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payee_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"portfolio_id" uuid NOT NULL,
	"payee_key" text NOT NULL,
	"payee" text NOT NULL,
	"category" text,
	"transfer" jsonb,
	CONSTRAINT "payee_rules_one_a_payee" UNIQUE("portfolio_id","payee_key")
);
--> statement-breakpoint
CREATE TABLE "link_snapshots" (
	"feed_id" uuid NOT NULL,
	"sequence" integer NOT NULL,
	"date" date NOT NULL,
	"cents" bigint NOT NULL,
	"positions" jsonb NOT NULL,
	"complete" boolean NOT NULL,
	CONSTRAINT "link_snapshots_feed_id_sequence_pk" PRIMARY KEY("feed_id","sequence")
);
--> statement-breakpoint
CREATE TABLE "benchmark_closes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"benchmark_id" uuid NOT NULL,
	"date" date NOT NULL,
	"close" numeric(24, 12) NOT NULL,
	CONSTRAINT "benchmark_closes_one_a_day" UNIQUE("benchmark_id","date"),
	CONSTRAINT "benchmark_closes_positive" CHECK ("benchmark_closes"."close" > 0)
);
--> statement-breakpoint
CREATE TABLE "benchmarks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"portfolio_id" uuid NOT NULL,
	"symbol" text NOT NULL,
	"currency" char(3),
	CONSTRAINT "benchmarks_unique_symbol" UNIQUE("portfolio_id","symbol")
);
--> statement-breakpoint
CREATE TABLE "fx_rates" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"portfolio_id" uuid NOT NULL,
	"date" date NOT NULL,
	"base" char(3) NOT NULL,
	"quote" char(3) NOT NULL,
	"rate" numeric(24, 12) NOT NULL,
	CONSTRAINT "fx_rates_one_a_day" UNIQUE("portfolio_id","date","base","quote"),
	CONSTRAINT "fx_rates_valid" CHECK ("fx_rates"."rate" > 0 and "fx_rates"."base" <> "fx_rates"."quote")
);
--> statement-breakpoint
CREATE TABLE "notification_prefs" (
	"user_id" uuid NOT NULL,
	"portfolio_id" uuid NOT NULL,
	"daily" boolean DEFAULT false NOT NULL,
	"weekly" boolean DEFAULT false NOT NULL,
	"send_at_local" char(5) DEFAULT '08:00' NOT NULL,
	"device_token" text,
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "notification_prefs_user_id_portfolio_id_pk" PRIMARY KEY("user_id","portfolio_id")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"portfolio_id" uuid,
	"answer" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"token_expires_at" timestamp with time zone NOT NULL,
	"refresh_hash" text NOT NULL,
	"refresh_expires_at" timestamp with time zone NOT NULL,
	"previous_refresh_hash" text,
	"code_entered_at" timestamp with time zone,
	CONSTRAINT "sessions_token_hash_unique" UNIQUE("token_hash"),
	CONSTRAINT "sessions_refresh_hash_unique" UNIQUE("refresh_hash"),
	CONSTRAINT "sessions_previous_refresh_hash_unique" UNIQUE("previous_refresh_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_views" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"portfolio_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"settings" jsonb NOT NULL,
	"bookmarked" boolean NOT NULL,
	"position" integer NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "views" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"portfolio_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"widget_type" "widget_type" NOT NULL,
	"period" "report_period" NOT NULL,
	"group_by" "group_by",
	"filters" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"benchmark_symbol" text,
	"currency" char(3) NOT NULL,
	"bookmarked" boolean DEFAULT false NOT NULL,
	"sort_order" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "portfolios" ADD CONSTRAINT "portfolios_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_journal" ADD CONSTRAINT "import_journal_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "category_renames" ADD CONSTRAINT "category_renames_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grouping_holdings" ADD CONSTRAINT "grouping_holdings_grouping_id_groupings_id_fk" FOREIGN KEY ("grouping_id") REFERENCES "public"."groupings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grouping_holdings" ADD CONSTRAINT "grouping_holdings_holding_id_holdings_id_fk" FOREIGN KEY ("holding_id") REFERENCES "public"."holdings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "groupings" ADD CONSTRAINT "groupings_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holdings" ADD CONSTRAINT "holdings_account" FOREIGN KEY ("portfolio_id","account_id") REFERENCES "public"."accounts"("portfolio_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_holding_id_holdings_id_fk" FOREIGN KEY ("holding_id") REFERENCES "public"."holdings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_grouping_id_groupings_id_fk" FOREIGN KEY ("grouping_id") REFERENCES "public"."groupings"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_account" FOREIGN KEY ("portfolio_id","account_id") REFERENCES "public"."accounts"("portfolio_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "valuations" ADD CONSTRAINT "valuations_holding_id_holdings_id_fk" FOREIGN KEY ("holding_id") REFERENCES "public"."holdings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_derivations" ADD CONSTRAINT "link_derivations_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_entries" ADD CONSTRAINT "link_entries_feed_id_link_feeds_id_fk" FOREIGN KEY ("feed_id") REFERENCES "public"."link_feeds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_feed_addresses" ADD CONSTRAINT "link_feed_addresses_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_feed_addresses" ADD CONSTRAINT "link_feed_addresses_feed_id_link_feeds_id_fk" FOREIGN KEY ("feed_id") REFERENCES "public"."link_feeds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_feed_imports" ADD CONSTRAINT "link_feed_imports_feed_id_link_feeds_id_fk" FOREIGN KEY ("feed_id") REFERENCES "public"."link_feeds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_feeds" ADD CONSTRAINT "link_feeds_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_feeds" ADD CONSTRAINT "link_feeds_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_feeds" ADD CONSTRAINT "link_feeds_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_sessions" ADD CONSTRAINT "link_sessions_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_sessions" ADD CONSTRAINT "link_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_sessions" ADD CONSTRAINT "link_sessions_link_id_links_id_fk" FOREIGN KEY ("link_id") REFERENCES "public"."links"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "links" ADD CONSTRAINT "links_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payee_rules" ADD CONSTRAINT "payee_rules_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "link_snapshots" ADD CONSTRAINT "link_snapshots_feed_id_link_feeds_id_fk" FOREIGN KEY ("feed_id") REFERENCES "public"."link_feeds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "benchmark_closes" ADD CONSTRAINT "benchmark_closes_benchmark_id_benchmarks_id_fk" FOREIGN KEY ("benchmark_id") REFERENCES "public"."benchmarks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "benchmarks" ADD CONSTRAINT "benchmarks_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "fx_rates" ADD CONSTRAINT "fx_rates_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_prefs" ADD CONSTRAINT "notification_prefs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_prefs" ADD CONSTRAINT "notification_prefs_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_views" ADD CONSTRAINT "deleted_views_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_views" ADD CONSTRAINT "deleted_views_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "views" ADD CONSTRAINT "views_portfolio_id_portfolios_id_fk" FOREIGN KEY ("portfolio_id") REFERENCES "public"."portfolios"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "views" ADD CONSTRAINT "views_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "memberships_by_user" ON "memberships" USING btree ("user_id","portfolio_id");--> statement-breakpoint
CREATE INDEX "memberships_by_address" ON "memberships" USING btree ("email");--> statement-breakpoint
CREATE INDEX "grouping_holdings_by_holding" ON "grouping_holdings" USING btree ("holding_id");--> statement-breakpoint
CREATE UNIQUE INDEX "groupings_unique_name" ON "groupings" USING btree ("portfolio_id",lower("name"));--> statement-breakpoint
CREATE INDEX "holdings_by_account" ON "holdings" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "holdings_by_name" ON "holdings" USING btree ("portfolio_id",lower("name"),"id");--> statement-breakpoint
CREATE INDEX "transactions_by_date" ON "transactions" USING btree ("portfolio_id","date","id");--> statement-breakpoint
CREATE INDEX "transactions_by_words" ON "transactions" USING gin (to_tsvector('simple', translate(coalesce("note", '') || ' ' || coalesce("category", ''), './-@:<>&+~', '          ')));--> statement-breakpoint
CREATE INDEX "transactions_by_account" ON "transactions" USING btree ("account_id","date","id");--> statement-breakpoint
CREATE INDEX "transactions_by_holding" ON "transactions" USING btree ("holding_id") WHERE "transactions"."holding_id" is not null;--> statement-breakpoint
CREATE INDEX "transactions_by_grouping" ON "transactions" USING btree ("grouping_id") WHERE "transactions"."grouping_id" is not null;--> statement-breakpoint
CREATE INDEX "transactions_by_transfer" ON "transactions" USING btree ("transfer_id") WHERE "transactions"."transfer_id" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "transactions_unique_external_id" ON "transactions" USING btree ("account_id","external_id") WHERE "transactions"."external_id" is not null;--> statement-breakpoint
CREATE INDEX "link_entries_by_day" ON "link_entries" USING btree ("feed_id","posted_on");--> statement-breakpoint
CREATE INDEX "link_feeds_by_portfolio" ON "link_feeds" USING btree ("portfolio_id");--> statement-breakpoint
CREATE INDEX "link_feeds_by_link" ON "link_feeds" USING btree ("link_id");--> statement-breakpoint
CREATE INDEX "links_by_portfolio" ON "links" USING btree ("portfolio_id");--> statement-breakpoint
CREATE INDEX "links_by_next_sync" ON "links" USING btree ("next_sync_at");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "deleted_views_by_member" ON "deleted_views" USING btree ("portfolio_id","user_id");--> statement-breakpoint
CREATE INDEX "views_in_order" ON "views" USING btree ("portfolio_id","user_id","sort_order");