CREATE TABLE "clients" (
	"shop_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"code" integer NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"note" text,
	"archived" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_receipt_at" timestamp (3) with time zone,
	"balances" numeric[] DEFAULT '{0.000,0.000,0.000,0.000,0.000,0.000,0.00,0}' NOT NULL,
	"revision" bigint NOT NULL,
	CONSTRAINT "clients_id_shop_id_pk" PRIMARY KEY("id","shop_id"),
	CONSTRAINT "balances_not_negative" CHECK (0 <= all("clients"."balances"))
);
--> statement-breakpoint
CREATE TABLE "deleted_clients" (
	"shop_id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"id" uuid NOT NULL,
	CONSTRAINT "deleted_clients_shop_id_revision_pk" PRIMARY KEY("shop_id","revision")
);
--> statement-breakpoint
CREATE TABLE "corrections" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"receipt_id" uuid NOT NULL,
	"proposed_lines" jsonb NOT NULL,
	"reason" text NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"requested_by" uuid NOT NULL,
	"requested_by_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"decided_by" uuid,
	"decided_by_name" text,
	"decided_at" timestamp (3) with time zone,
	"decision_note" text,
	CONSTRAINT "corrections_id_shop_id_pk" PRIMARY KEY("id","shop_id")
);
--> statement-breakpoint
CREATE TABLE "day_totals" (
	"shop_id" uuid NOT NULL,
	"day" date NOT NULL,
	"staff_id" uuid NOT NULL,
	"type" text NOT NULL,
	"count" integer NOT NULL,
	"amounts_in" numeric[] DEFAULT '{0.000,0.000,0.000,0.000,0.000,0.000,0.00,0}' NOT NULL,
	"amounts_out" numeric[] DEFAULT '{0.000,0.000,0.000,0.000,0.000,0.000,0.00,0}' NOT NULL,
	"last_seq" bigint NOT NULL,
	"owed_after" numeric[] DEFAULT '{0.000,0.000,0.000,0.000,0.000,0.000,0.00,0}' NOT NULL,
	CONSTRAINT "day_totals_shop_id_day_staff_id_type_pk" PRIMARY KEY("shop_id","day","staff_id","type")
);
--> statement-breakpoint
CREATE TABLE "entries" (
	"shop_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"kind" text NOT NULL,
	"type" text NOT NULL,
	"receipt_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"staff_name" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"day" date NOT NULL,
	CONSTRAINT "entries_shop_id_seq_pk" PRIMARY KEY("shop_id","seq")
);
--> statement-breakpoint
CREATE TABLE "postings" (
	"shop_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"asset" text NOT NULL,
	"kind" text NOT NULL,
	"type" text NOT NULL,
	"amount_in" numeric NOT NULL,
	"amount_out" numeric NOT NULL,
	"balance_after" numeric NOT NULL,
	CONSTRAINT "postings_shop_id_client_id_seq_asset_pk" PRIMARY KEY("shop_id","client_id","seq","asset")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"id" uuid NOT NULL,
	"shop_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"type" text NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"client_id" uuid NOT NULL,
	"to_client_id" uuid,
	"price_set_id" uuid,
	"replaces_id" uuid,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"verify_token" text NOT NULL,
	"note" text,
	"lines" jsonb NOT NULL,
	"changes" jsonb NOT NULL,
	"issued_with" jsonb NOT NULL,
	CONSTRAINT "receipts_id_shop_id_pk" PRIMARY KEY("id","shop_id"),
	CONSTRAINT "receipts_verify_token" UNIQUE("verify_token")
);
--> statement-breakpoint
CREATE TABLE "vault_movements" (
	"shop_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"direction" text NOT NULL,
	"line" jsonb NOT NULL,
	"note" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_by_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "vault_movements_shop_id_seq_pk" PRIMARY KEY("shop_id","seq"),
	CONSTRAINT "vault_movements_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "price_sets" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"day" date NOT NULL,
	"per_gram" jsonb NOT NULL,
	"iqd_per_mithqal" jsonb,
	"mithqal_grams" numeric NOT NULL,
	"usd_to_iqd" numeric NOT NULL,
	"source" text NOT NULL,
	"set_by" uuid NOT NULL,
	"set_by_name" text NOT NULL,
	CONSTRAINT "price_sets_id_shop_id_pk" PRIMARY KEY("id","shop_id")
);
--> statement-breakpoint
CREATE TABLE "activity" (
	"shop_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"staff_id" uuid,
	"staff_name" text,
	"action" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"subject_name" text NOT NULL,
	"changes" jsonb NOT NULL,
	CONSTRAINT "activity_shop_id_seq_pk" PRIMARY KEY("shop_id","seq")
);
--> statement-breakpoint
CREATE TABLE "request_keys" (
	"shop_id" uuid NOT NULL,
	"key" uuid NOT NULL,
	"fingerprint" text,
	"record_id" uuid,
	CONSTRAINT "request_keys_shop_id_key_pk" PRIMARY KEY("shop_id","key")
);
--> statement-breakpoint
CREATE TABLE "shops" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"address" text,
	"time_zone" text NOT NULL,
	"mithqal_grams" numeric DEFAULT '5' NOT NULL,
	"default_paper" text DEFAULT '80mm' NOT NULL,
	"suspended" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"next_receipt_no" integer DEFAULT 1 NOT NULL,
	"next_client_code" integer DEFAULT 1001 NOT NULL,
	"latest_price_set_id" uuid,
	"edition" uuid DEFAULT gen_random_uuid() NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	"terms_version" bigint DEFAULT 0 NOT NULL,
	"last_entry_at" timestamp (3) with time zone,
	"last_entry_day" date,
	"stock" numeric[] DEFAULT '{0.000,0.000,0.000,0.000,0.000,0.000,0.00,0}' NOT NULL,
	"owed" numeric[] DEFAULT '{0.000,0.000,0.000,0.000,0.000,0.000,0.00,0}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"shop_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"device_token" text NOT NULL,
	"platform" text NOT NULL,
	"registered_at" timestamp (3) with time zone NOT NULL,
	"seen_seq" bigint NOT NULL,
	CONSTRAINT "devices_shop_id_staff_id_device_token_pk" PRIMARY KEY("shop_id","staff_id","device_token")
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"shop_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"seq" bigint NOT NULL,
	"notice" jsonb NOT NULL,
	CONSTRAINT "notices_shop_id_staff_id_seq_pk" PRIMARY KEY("shop_id","staff_id","seq")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"shop_id" uuid NOT NULL,
	"staff_id" uuid NOT NULL,
	"token_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"revoked" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff" (
	"shop_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"role" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	CONSTRAINT "staff_shop_id_id_pk" PRIMARY KEY("shop_id","id"),
	CONSTRAINT "staff_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_clients" ADD CONSTRAINT "deleted_clients_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_receipt" FOREIGN KEY ("shop_id","receipt_id") REFERENCES "public"."receipts"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_author" FOREIGN KEY ("shop_id","requested_by") REFERENCES "public"."staff"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "corrections" ADD CONSTRAINT "corrections_decider" FOREIGN KEY ("shop_id","decided_by") REFERENCES "public"."staff"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entries" ADD CONSTRAINT "entries_receipt" FOREIGN KEY ("shop_id","receipt_id") REFERENCES "public"."receipts"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "postings" ADD CONSTRAINT "postings_client" FOREIGN KEY ("shop_id","client_id") REFERENCES "public"."clients"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_staff" FOREIGN KEY ("shop_id","created_by") REFERENCES "public"."staff"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_price_set" FOREIGN KEY ("shop_id","price_set_id") REFERENCES "public"."price_sets"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vault_movements" ADD CONSTRAINT "vault_movements_staff" FOREIGN KEY ("shop_id","created_by") REFERENCES "public"."staff"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_sets" ADD CONSTRAINT "price_sets_staff" FOREIGN KEY ("shop_id","set_by") REFERENCES "public"."staff"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity" ADD CONSTRAINT "activity_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_staff" FOREIGN KEY ("shop_id","staff_id") REFERENCES "public"."staff"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_staff" FOREIGN KEY ("shop_id","staff_id") REFERENCES "public"."staff"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_staff" FOREIGN KEY ("shop_id","staff_id") REFERENCES "public"."staff"("shop_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff" ADD CONSTRAINT "staff_shop_id_shops_id_fk" FOREIGN KEY ("shop_id") REFERENCES "public"."shops"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "clients_code" ON "clients" USING btree ("shop_id","code") WHERE "clients"."code" is not null;--> statement-breakpoint
CREATE INDEX "clients_shop_id_revision_index" ON "clients" USING btree ("shop_id","revision") WHERE "clients"."revision" is not null;--> statement-breakpoint
CREATE INDEX "corrections_shop_id_seq_index" ON "corrections" USING btree ("shop_id","seq") WHERE "corrections"."seq" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "corrections_one_pending" ON "corrections" USING btree ("shop_id","receipt_id") WHERE "corrections"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "postings_by_holding" ON "postings" USING btree ("shop_id","client_id","asset","seq") WHERE "postings"."asset" is not null;--> statement-breakpoint
CREATE INDEX "postings_by_asset" ON "postings" USING btree ("shop_id","asset","seq") WHERE "postings"."kind" = 'receipt';--> statement-breakpoint
CREATE UNIQUE INDEX "receipts_number" ON "receipts" USING btree ("shop_id","number") WHERE "receipts"."number" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "receipts_one_replacement" ON "receipts" USING btree ("replaces_id") WHERE "receipts"."replaces_id" is not null;--> statement-breakpoint
CREATE INDEX "price_sets_shop_id_day_index" ON "price_sets" USING btree ("shop_id","day") WHERE "price_sets"."day" is not null;--> statement-breakpoint
CREATE INDEX "price_sets_shop_id_seq_index" ON "price_sets" USING btree ("shop_id","seq") WHERE "price_sets"."seq" is not null;--> statement-breakpoint
CREATE INDEX "sessions_shop_id_staff_id_index" ON "sessions" USING btree ("shop_id","staff_id");