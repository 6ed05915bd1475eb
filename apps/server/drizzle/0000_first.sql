CREATE TABLE "cleanups" (
	"job_id" uuid PRIMARY KEY NOT NULL,
	"due_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_jobs" (
	"install_id" uuid NOT NULL,
	"change" bigint NOT NULL,
	"job_id" uuid NOT NULL,
	"idempotency_key" text,
	CONSTRAINT "deleted_jobs_install_id_change_pk" PRIMARY KEY("install_id","change")
);
--> statement-breakpoint
CREATE TABLE "holds" (
	"job_id" uuid PRIMARY KEY NOT NULL,
	"wallet_id" uuid NOT NULL,
	"amount" integer NOT NULL,
	"left_behind" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inputs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"job_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"role" text NOT NULL,
	"index" integer NOT NULL,
	"tag" text,
	"kind" text NOT NULL,
	"bytes" integer NOT NULL,
	"received" integer NOT NULL,
	"complete" boolean NOT NULL,
	"mime" text,
	"width" integer,
	"height" integer,
	"duration_sec" double precision
);
--> statement-breakpoint
CREATE TABLE "installs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"token_hash" text NOT NULL,
	"platform" text NOT NULL,
	"push_token" text,
	"wallet_id" uuid NOT NULL,
	"last_change" bigint DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "installs_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"install_id" uuid NOT NULL,
	"change" bigint NOT NULL,
	"idempotency_key" text,
	"request_hash" text,
	"mode" text NOT NULL,
	"model_id" text NOT NULL,
	"prompt" text NOT NULL,
	"enhanced_prompt" text,
	"resolution" text NOT NULL,
	"seconds" integer,
	"fps" integer,
	"aspect" text NOT NULL,
	"shot_plan" json,
	"with_audio" boolean NOT NULL,
	"seed" integer NOT NULL,
	"cost" integer NOT NULL,
	"parent_id" uuid,
	"family_id" uuid NOT NULL,
	"retaken_shot" integer,
	"queue" text NOT NULL,
	"status" text NOT NULL,
	"progress" integer DEFAULT 0 NOT NULL,
	"shot_progress" json NOT NULL,
	"error_code" text,
	"error_message" text,
	"attempt" integer DEFAULT 0 NOT NULL,
	"handovers" integer DEFAULT 0 NOT NULL,
	"wait_per_second" double precision,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	"deadline" timestamp with time zone,
	"finished_at" timestamp with time zone,
	"expires_at" timestamp with time zone,
	"files_removed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ledger" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"wallet_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"amount" integer NOT NULL,
	"description" text NOT NULL,
	"job_id" uuid,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "outputs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"variation_index" integer NOT NULL,
	"storage_path" text NOT NULL,
	"thumbnail_path" text NOT NULL,
	"width" integer NOT NULL,
	"height" integer NOT NULL,
	"duration_sec" double precision,
	"fps" integer,
	"has_audio" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"install_id" uuid NOT NULL,
	"wallet_id" uuid NOT NULL,
	"store" text NOT NULL,
	"product_id" text NOT NULL,
	"transaction_id" text NOT NULL,
	"series_id" text NOT NULL,
	"credits_granted" integer NOT NULL,
	"verified_at" timestamp with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "secrets" (
	"name" text PRIMARY KEY NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "wallets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"credits" integer DEFAULT 0 NOT NULL,
	"starter_left" integer NOT NULL,
	"plan" text DEFAULT 'none' NOT NULL,
	"plan_expires_at" timestamp with time zone,
	"merged_into" uuid,
	"updated_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "credits_not_negative" CHECK ("wallets"."credits" >= 0)
);
--> statement-breakpoint
ALTER TABLE "deleted_jobs" ADD CONSTRAINT "deleted_jobs_install_id_installs_id_fk" FOREIGN KEY ("install_id") REFERENCES "public"."installs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holds" ADD CONSTRAINT "holds_wallet_id_wallets_id_fk" FOREIGN KEY ("wallet_id") REFERENCES "public"."wallets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inputs" ADD CONSTRAINT "inputs_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "installs" ADD CONSTRAINT "installs_wallet_id_wallets_id_fk" FOREIGN KEY ("wallet_id") REFERENCES "public"."wallets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_install_id_installs_id_fk" FOREIGN KEY ("install_id") REFERENCES "public"."installs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger" ADD CONSTRAINT "ledger_wallet_id_wallets_id_fk" FOREIGN KEY ("wallet_id") REFERENCES "public"."wallets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outputs" ADD CONSTRAINT "outputs_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_install_id_installs_id_fk" FOREIGN KEY ("install_id") REFERENCES "public"."installs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_wallet_id_wallets_id_fk" FOREIGN KEY ("wallet_id") REFERENCES "public"."wallets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "deleted_jobs_install_id_idempotency_key_index" ON "deleted_jobs" USING btree ("install_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "holds_wallet_id_index" ON "holds" USING btree ("wallet_id");--> statement-breakpoint
CREATE UNIQUE INDEX "inputs_job_id_position_index" ON "inputs" USING btree ("job_id","position");--> statement-breakpoint
CREATE UNIQUE INDEX "jobs_install_id_change_index" ON "jobs" USING btree ("install_id","change");--> statement-breakpoint
CREATE UNIQUE INDEX "jobs_install_id_idempotency_key_index" ON "jobs" USING btree ("install_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "jobs_unfinished" ON "jobs" USING btree ("install_id") WHERE "jobs"."deadline" is not null;--> statement-breakpoint
CREATE INDEX "jobs_with_files" ON "jobs" USING btree ("expires_at") WHERE not "jobs"."files_removed";--> statement-breakpoint
CREATE INDEX "jobs_timed" ON "jobs" USING btree ("model_id","finished_at") WHERE "jobs"."wait_per_second" is not null;--> statement-breakpoint
CREATE INDEX "ledger_wallet_id_id_index" ON "ledger" USING btree ("wallet_id","id");--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_job_id_kind_index" ON "ledger" USING btree ("job_id","kind");--> statement-breakpoint
CREATE UNIQUE INDEX "outputs_job_id_variation_index_index" ON "outputs" USING btree ("job_id","variation_index");--> statement-breakpoint
CREATE UNIQUE INDEX "purchases_store_transaction_id_index" ON "purchases" USING btree ("store","transaction_id");--> statement-breakpoint
CREATE INDEX "purchases_store_series_id_index" ON "purchases" USING btree ("store","series_id");--> statement-breakpoint
-- The planner's statistics would keep samples of these, which outlive their rows.
ALTER TABLE "jobs" ALTER COLUMN "prompt" SET STATISTICS 0, ALTER COLUMN "enhanced_prompt" SET STATISTICS 0, ALTER COLUMN "error_message" SET STATISTICS 0;
