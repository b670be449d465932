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
	"last_attempt_at" timestamp (3) with time zone,
	"last_success_at" timestamp (3) with time zone,
	"last_change_at" timestamp (3) with time zone,
	"last_error" text,
	CONSTRAINT "sources_game_and_id" UNIQUE("game_id","id")
);
--> statement-breakpoint
ALTER TABLE "shops" ADD CONSTRAINT "shops_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sources" ADD CONSTRAINT "sources_game_id_games_id_fk" FOREIGN KEY ("game_id") REFERENCES "public"."games"("id") ON DELETE cascade ON UPDATE no action;