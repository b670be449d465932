CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"issuer" text NOT NULL,
	"subject" text NOT NULL,
	"display_name" text NOT NULL,
	"rate_key" uuid DEFAULT gen_random_uuid() NOT NULL,
	"alert_settings" jsonb,
	"revision" bigint DEFAULT 0 NOT NULL,
	"entry_count" integer DEFAULT 0 NOT NULL,
	"tombstone_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "accounts_subject_issuer_unique" UNIQUE("subject","issuer")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "synced_entries" (
	"account_id" uuid NOT NULL,
	"list" text NOT NULL,
	"key" text NOT NULL,
	"revision" bigint NOT NULL,
	"deleted" boolean NOT NULL,
	"entry" jsonb NOT NULL,
	CONSTRAINT "synced_entries_account_id_list_key_pk" PRIMARY KEY("account_id","list","key")
);
--> statement-breakpoint
CREATE TABLE "code_listings" (
	"source_key" integer NOT NULL,
	"code_id" text NOT NULL,
	"active" boolean NOT NULL,
	"read_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "code_listings_key" PRIMARY KEY("source_key","code_id")
);
--> statement-breakpoint
CREATE TABLE "code_reports" (
	"code_id" text NOT NULL,
	"device_hash" text NOT NULL,
	"id" uuid NOT NULL,
	"worked" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"voided" boolean DEFAULT false NOT NULL,
	CONSTRAINT "code_reports_key" PRIMARY KEY("code_id","device_hash"),
	CONSTRAINT "code_reports_id" UNIQUE("code_id","id")
);
--> statement-breakpoint
CREATE TABLE "codes" (
	"id" text PRIMARY KEY NOT NULL,
	"game_id" text NOT NULL,
	"code" text NOT NULL,
	"reward" text NOT NULL,
	"was_active" boolean NOT NULL,
	"first_seen_at" timestamp (3) with time zone NOT NULL,
	"delisted_at" timestamp (3) with time zone,
	"hidden" boolean DEFAULT false NOT NULL,
	"works_count" integer DEFAULT 0 NOT NULL,
	"fails_count" integer DEFAULT 0 NOT NULL,
	"last_worked_at" timestamp (3) with time zone,
	"standing" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "games" (
	"id" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"margin_pct" double precision NOT NULL,
	"unit" text,
	"sample" boolean DEFAULT false NOT NULL,
	"trade_slots" integer,
	"redeem_hint" text,
	"form_axes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imports" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "imports_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"source_key" integer NOT NULL,
	"status" text NOT NULL,
	"polled" boolean NOT NULL,
	"imported_at" timestamp (3) with time zone NOT NULL,
	"measured_at" timestamp (3) with time zone NOT NULL,
	"report" json NOT NULL,
	"reading" json,
	"journal" json
);
--> statement-breakpoint
CREATE TABLE "families" (
	"game_id" text NOT NULL,
	"number" integer NOT NULL,
	"name" text NOT NULL,
	"category" text,
	"rarity" text,
	"image_url" text,
	"aliases" text[] NOT NULL,
	"forms" text[] NOT NULL,
	"described_by" integer,
	"merged_into" integer,
	CONSTRAINT "families_key" PRIMARY KEY("game_id","number")
);
--> statement-breakpoint
CREATE TABLE "listings" (
	"source_key" integer NOT NULL,
	"number" integer NOT NULL,
	"external_id" text,
	"name" text NOT NULL,
	"category" text,
	"rarity" text,
	"family_number" integer,
	"candidates" integer[],
	CONSTRAINT "listings_key" PRIMARY KEY("source_key","number")
);
--> statement-breakpoint
CREATE TABLE "host_waits" (
	"host" text PRIMARY KEY NOT NULL,
	"until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "robots_files" (
	"origin" text PRIMARY KEY NOT NULL,
	"body" text NOT NULL,
	"read_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "shops" (
	"key" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "shops_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"game_id" text NOT NULL,
	"id" text NOT NULL,
	"name" text NOT NULL,
	"currency" text,
	"rotation_minutes" integer NOT NULL,
	"offset_minutes" integer NOT NULL,
	"position" integer NOT NULL,
	"stock" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"observed_at" timestamp (3) with time zone,
	"set_by_curator" boolean DEFAULT false NOT NULL,
	"earlier_stock" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "shops_game_and_id" UNIQUE("game_id","id")
);
--> statement-breakpoint
CREATE TABLE "stock_readings" (
	"shop_key" integer NOT NULL,
	"source_key" integer NOT NULL,
	"stock" jsonb NOT NULL,
	"observed_at" timestamp (3) with time zone NOT NULL,
	"earlier_stock" jsonb NOT NULL,
	"vote" jsonb,
	CONSTRAINT "stock_readings_key" PRIMARY KEY("shop_key","source_key")
);
--> statement-breakpoint
CREATE TABLE "wares" (
	"shop_key" integer NOT NULL,
	"name_key" text NOT NULL,
	"name" text NOT NULL,
	"item_id" text,
	"price" double precision,
	"last_seen_at" timestamp (3) with time zone,
	CONSTRAINT "wares_key" PRIMARY KEY("shop_key","name_key")
);
--> statement-breakpoint
CREATE TABLE "sources" (
	"key" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sources_key_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"game_id" text NOT NULL,
	"id" text NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"homepage" text,
	"note" text,
	"position" integer NOT NULL,
	"urls" text[],
	"enabled" boolean DEFAULT false NOT NULL,
	"copy_of" text,
	"suspected_copy_of" text,
	"own_unit" boolean DEFAULT false NOT NULL,
	"unit_checked" boolean DEFAULT false NOT NULL,
	"ratio" double precision,
	"past_ratios" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"read_times" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"measured_at" timestamp (3) with time zone,
	"last_attempt_at" timestamp (3) with time zone,
	"last_success_at" timestamp (3) with time zone,
	"last_change_at" timestamp (3) with time zone,
	"last_error" text,
	CONSTRAINT "sources_game_and_id" UNIQUE("game_id","id")
);
--> statement-breakpoint
CREATE TABLE "figures" (
	"source_key" integer NOT NULL,
	"listing_number" integer NOT NULL,
	"form" text NOT NULL,
	"first_day" integer NOT NULL,
	"value" double precision,
	"demand" text,
	"measured_at" bigint,
	"changed_at" bigint,
	"latest" boolean NOT NULL,
	CONSTRAINT "figures_key" PRIMARY KEY("source_key","listing_number","form","first_day")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "synced_entries" ADD CONSTRAINT "synced_entries_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "code_listings" ADD CONSTRAINT "code_listings_source_key_sources_key_fk" FOREIGN KEY ("source_key") REFERENCES "public"."sources"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "code_listings" ADD CONSTRAINT "code_listings_code_id_codes_id_fk" FOREIGN KEY ("code_id") REFERENCES "public"."codes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "code_reports" ADD CONSTRAINT "code_reports_code_id_codes_id_fk" FOREIGN KEY ("code_id") REFERENCES "public"."codes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "codes" ADD CONSTRAINT "codes_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imports" ADD CONSTRAINT "imports_source_key_sources_key_fk" FOREIGN KEY ("source_key") REFERENCES "public"."sources"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "families" ADD CONSTRAINT "families_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_source_key_sources_key_fk" FOREIGN KEY ("source_key") REFERENCES "public"."sources"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shops" ADD CONSTRAINT "shops_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_readings" ADD CONSTRAINT "stock_readings_shop_key_shops_key_fk" FOREIGN KEY ("shop_key") REFERENCES "public"."shops"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_readings" ADD CONSTRAINT "stock_readings_source_key_sources_key_fk" FOREIGN KEY ("source_key") REFERENCES "public"."sources"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "wares" ADD CONSTRAINT "wares_shop_key_shops_key_fk" FOREIGN KEY ("shop_key") REFERENCES "public"."shops"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sources" ADD CONSTRAINT "sources_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "figures" ADD CONSTRAINT "figures_source_key_sources_key_fk" FOREIGN KEY ("source_key") REFERENCES "public"."sources"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "synced_entries_account_id_list_revision_index" ON "synced_entries" USING btree ("account_id","list","revision") WHERE revision > 0;--> statement-breakpoint
CREATE INDEX "synced_entries_tombstones" ON "synced_entries" USING btree ("account_id","revision") WHERE deleted;--> statement-breakpoint
CREATE INDEX "code_listings_code" ON "code_listings" USING btree ("code_id");--> statement-breakpoint
CREATE INDEX "codes_game" ON "codes" USING btree ("game_id");--> statement-breakpoint
CREATE INDEX "imports_by_source" ON "imports" USING btree ("source_key","id");--> statement-breakpoint
CREATE INDEX "listings_by_family" ON "listings" USING btree ("family_number","source_key");