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
	CONSTRAINT "shops_game_and_id" UNIQUE("game_id","id")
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
ALTER TABLE "families" ADD CONSTRAINT "families_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_source_key_sources_key_fk" FOREIGN KEY ("source_key") REFERENCES "public"."sources"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shops" ADD CONSTRAINT "shops_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sources" ADD CONSTRAINT "sources_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "figures" ADD CONSTRAINT "figures_source_key_sources_key_fk" FOREIGN KEY ("source_key") REFERENCES "public"."sources"("key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "listings_by_family" ON "listings" USING btree ("family_number","source_key");