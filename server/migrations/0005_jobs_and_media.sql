CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"build_id" uuid,
	"user_id" uuid NOT NULL,
	"mesh_quality" "mesh_quality" NOT NULL,
	"priority" "job_priority" NOT NULL,
	"is_retry" boolean DEFAULT false NOT NULL,
	"charged_period" "quota_period",
	"charged_month" date,
	"state" "job_state" DEFAULT 'queued' NOT NULL,
	"stage" "job_stage" DEFAULT 'queued' NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"attempt_id" uuid,
	"eta_seconds" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"started_at" timestamp (3) with time zone,
	"attempt_started_at" timestamp (3) with time zone,
	"heartbeat_at" timestamp (3) with time zone,
	"finished_at" timestamp (3) with time zone,
	CONSTRAINT "jobs_running_has_attempt" CHECK (("jobs"."state" = 'running') = ("jobs"."attempt_id" is not null)),
	CONSTRAINT "jobs_retry_is_free" CHECK ("jobs"."is_retry" = ("jobs"."charged_period" is null))
);
--> statement-breakpoint
CREATE TABLE "unreferenced_media" (
	"key" text PRIMARY KEY NOT NULL,
	"reserved_until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "photo_chunks" (
	"photo_id" uuid NOT NULL,
	"byte_offset" integer NOT NULL,
	"data" "bytea" NOT NULL,
	CONSTRAINT "photo_chunks_photo_id_byte_offset_pk" PRIMARY KEY("photo_id","byte_offset")
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"build_id" uuid NOT NULL,
	"angle" "angle" NOT NULL,
	"order" integer NOT NULL,
	"upload_id" uuid,
	"received_bytes" integer DEFAULT 0 NOT NULL,
	"total_bytes" integer DEFAULT 0 NOT NULL,
	"image_key" text,
	"small_image_key" text,
	"image_hash" text,
	CONSTRAINT "photos_slot_unique" UNIQUE("build_id","angle"),
	CONSTRAINT "photos_received_range" CHECK ("photos"."received_bytes" between 0 and "photos"."total_bytes")
);
--> statement-breakpoint
CREATE TABLE "quota_usages" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"period_start" date NOT NULL,
	"models_used" integer NOT NULL,
	"lifetime_models" integer NOT NULL,
	CONSTRAINT "quota_usages_range" CHECK ("quota_usages"."models_used" between 0 and "quota_usages"."lifetime_models")
);
--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_build_id_builds_id_fk" FOREIGN KEY ("build_id") REFERENCES "public"."builds"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_chunks" ADD CONSTRAINT "photo_chunks_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_build_id_builds_id_fk" FOREIGN KEY ("build_id") REFERENCES "public"."builds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quota_usages" ADD CONSTRAINT "quota_usages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "jobs_build_unique" ON "jobs" USING btree ("build_id","is_retry");--> statement-breakpoint
CREATE UNIQUE INDEX "jobs_live_unique" ON "jobs" USING btree ("build_id") WHERE "jobs"."state" in ('queued', 'running');--> statement-breakpoint
CREATE INDEX "jobs_user_index" ON "jobs" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "jobs_succeeded_index" ON "jobs" USING btree ("mesh_quality","finished_at") WHERE "jobs"."state" = 'succeeded';