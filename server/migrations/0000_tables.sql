CREATE TYPE "public"."angle" AS ENUM('front', 'back', 'left', 'right', 'top', 'other');--> statement-breakpoint
CREATE TYPE "public"."banner_pattern" AS ENUM('dots', 'wall', 'grid', 'plain');--> statement-breakpoint
CREATE TYPE "public"."build_status" AS ENUM('uploading', 'queued', 'processing', 'ready', 'failed');--> statement-breakpoint
CREATE TYPE "public"."failure_reason" AS ENUM('no_build_found', 'build_too_small', 'build_out_of_frame', 'photo_too_dark', 'photo_too_blurry', 'different_builds', 'reconstruction_failed', 'timeout');--> statement-breakpoint
CREATE TYPE "public"."job_priority" AS ENUM('normal', 'high');--> statement-breakpoint
CREATE TYPE "public"."job_stage" AS ENUM('queued', 'locating', 'shaping', 'texturing', 'finishing');--> statement-breakpoint
CREATE TYPE "public"."job_state" AS ENUM('queued', 'running', 'succeeded', 'failed');--> statement-breakpoint
CREATE TYPE "public"."mesh_quality" AS ENUM('standard', 'high', 'max');--> statement-breakpoint
CREATE TYPE "public"."plan" AS ENUM('free', 'builder', 'master');--> statement-breakpoint
CREATE TYPE "public"."profile_color" AS ENUM('violet', 'blue', 'teal', 'green', 'yellow', 'orange', 'red', 'pink');--> statement-breakpoint
CREATE TYPE "public"."quota_period" AS ENUM('lifetime', 'month');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('inappropriate', 'not_a_brick_build', 'spam', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_status" AS ENUM('open', 'actioned', 'dismissed');--> statement-breakpoint
CREATE TYPE "public"."theme" AS ENUM('star-wars', 'technic', 'architecture', 'city', 'creator', 'harry-potter', 'batman', 'botanicals', 'friends', 'ninjago', 'ideas', 'original', 'other');--> statement-breakpoint
CREATE TYPE "public"."visibility" AS ENUM('private', 'public');--> statement-breakpoint
CREATE TABLE "logins" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	CONSTRAINT "logins_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "oidc_records" (
	"model" text NOT NULL,
	"id" text NOT NULL,
	"payload" jsonb NOT NULL,
	"uid" text,
	"grant_id" text,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "oidc_records_model_id_pk" PRIMARY KEY("model","id")
);
--> statement-breakpoint
CREATE TABLE "password_resets" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "builds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"collection_id" uuid,
	"title" text NOT NULL,
	"theme" "theme" NOT NULL,
	"description" text,
	"piece_count" integer,
	"set_number" text,
	"status" "build_status" DEFAULT 'uploading' NOT NULL,
	"mesh_quality" "mesh_quality",
	"failure_reason" "failure_reason",
	"failure_angle" "angle",
	"is_published" boolean DEFAULT false NOT NULL,
	"published_at" timestamp (3) with time zone,
	"show_photos" boolean DEFAULT false NOT NULL,
	"allow_export" boolean DEFAULT false NOT NULL,
	"hidden" boolean DEFAULT false NOT NULL,
	"link_token" text,
	"model_key" text,
	"usdz_key" text,
	"thumbnail_key" text,
	"small_thumbnail_key" text,
	"width_cm" double precision,
	"height_cm" double precision,
	"depth_cm" double precision,
	"is_size_estimated" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "builds_link_token_unique" UNIQUE("link_token"),
	CONSTRAINT "builds_piece_count_range" CHECK ("builds"."piece_count" between 1 and 100000),
	CONSTRAINT "builds_ready_has_model" CHECK ("builds"."status" <> 'ready' or "builds"."model_key" is not null),
	CONSTRAINT "builds_failed_has_reason" CHECK (("builds"."status" = 'failed') = ("builds"."failure_reason" is not null)),
	CONSTRAINT "builds_published_is_ready" CHECK (not "builds"."is_published" or ("builds"."status" = 'ready' and "builds"."published_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "published_build_ids" (
	"id_hash" "bytea" PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "collections" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"visibility" "visibility" DEFAULT 'private' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "build_search_documents" (
	"build_id" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"theme" "theme" NOT NULL,
	"folded_text" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "builder_theme_counts" (
	"owner_id" uuid NOT NULL,
	"theme" "theme" NOT NULL,
	"build_count" integer NOT NULL,
	CONSTRAINT "builder_theme_counts_owner_id_theme_pk" PRIMARY KEY("owner_id","theme")
);
--> statement-breakpoint
CREATE TABLE "follower_counts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"follower_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "theme_counts" (
	"theme" "theme" PRIMARY KEY NOT NULL,
	"build_count" integer NOT NULL,
	"builder_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "user_search_documents" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"folded_text" text NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "blocks" (
	"blocker_id" uuid NOT NULL,
	"blocked_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "blocks_blocker_id_blocked_id_pk" PRIMARY KEY("blocker_id","blocked_id"),
	CONSTRAINT "blocks_distinct_users" CHECK ("blocks"."blocker_id" <> "blocks"."blocked_id")
);
--> statement-breakpoint
CREATE TABLE "follows" (
	"follower_id" uuid NOT NULL,
	"followee_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "follows_follower_id_followee_id_pk" PRIMARY KEY("follower_id","followee_id"),
	CONSTRAINT "follows_distinct_users" CHECK ("follows"."follower_id" <> "follows"."followee_id")
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"build_id" uuid NOT NULL,
	"reporter_id" uuid NOT NULL,
	"reason" "report_reason" NOT NULL,
	"status" "report_status" DEFAULT 'open' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "store_transactions" (
	"id" text PRIMARY KEY NOT NULL,
	"subscription_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"plan" "plan" NOT NULL,
	"purchased_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"grace_period_expires_at" timestamp (3) with time zone,
	"is_revoked" boolean NOT NULL,
	"signed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text NOT NULL,
	"handle" text,
	"display_name" text,
	"bio" text,
	"avatar_key" text,
	"profile_color" "profile_color" DEFAULT 'violet' NOT NULL,
	"banner_pattern" "banner_pattern" DEFAULT 'dots' NOT NULL,
	"favorite_themes" "theme"[] DEFAULT '{}' NOT NULL,
	"pinned_build_ids" uuid[] DEFAULT '{}' NOT NULL,
	"plan" "plan" DEFAULT 'free' NOT NULL,
	"plan_expires_at" timestamp (3) with time zone,
	"is_moderator" boolean DEFAULT false NOT NULL,
	"default_show_photos" boolean DEFAULT true NOT NULL,
	"default_allow_export" boolean DEFAULT true NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_auth_subject_unique" UNIQUE("auth_subject"),
	CONSTRAINT "users_handle_unique" UNIQUE("handle"),
	CONSTRAINT "users_handle_format" CHECK ("users"."handle" ~ '^[a-z0-9_]{3,20}$'),
	CONSTRAINT "users_profile_complete" CHECK (("users"."handle" is null) = ("users"."display_name" is null)),
	CONSTRAINT "users_paid_plan_expires" CHECK ("users"."plan" = 'free' or "users"."plan_expires_at" is not null)
);
--> statement-breakpoint
ALTER TABLE "logins" ADD CONSTRAINT "logins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_resets" ADD CONSTRAINT "password_resets_user_id_logins_user_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."logins"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "builds" ADD CONSTRAINT "builds_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "builds" ADD CONSTRAINT "builds_collection_id_collections_id_fk" FOREIGN KEY ("collection_id") REFERENCES "public"."collections"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "collections" ADD CONSTRAINT "collections_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_build_id_builds_id_fk" FOREIGN KEY ("build_id") REFERENCES "public"."builds"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_chunks" ADD CONSTRAINT "photo_chunks_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_build_id_builds_id_fk" FOREIGN KEY ("build_id") REFERENCES "public"."builds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "quota_usages" ADD CONSTRAINT "quota_usages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocker_id_users_id_fk" FOREIGN KEY ("blocker_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_blocked_id_users_id_fk" FOREIGN KEY ("blocked_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_follower_id_users_id_fk" FOREIGN KEY ("follower_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "follows" ADD CONSTRAINT "follows_followee_id_users_id_fk" FOREIGN KEY ("followee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_build_id_builds_id_fk" FOREIGN KEY ("build_id") REFERENCES "public"."builds"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_reporter_id_users_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "store_transactions" ADD CONSTRAINT "store_transactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "oidc_records_uid_index" ON "oidc_records" USING btree ("uid");--> statement-breakpoint
CREATE INDEX "oidc_records_grant_index" ON "oidc_records" USING btree ("grant_id");--> statement-breakpoint
CREATE INDEX "password_resets_user_index" ON "password_resets" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "builds_owner_index" ON "builds" USING btree ("owner_id","created_at","id");--> statement-breakpoint
CREATE INDEX "builds_collection_index" ON "builds" USING btree ("collection_id");--> statement-breakpoint
CREATE INDEX "builds_listed_index" ON "builds" USING btree ("published_at","id") WHERE "builds"."is_published" and not "builds"."hidden";--> statement-breakpoint
CREATE INDEX "builds_listed_theme_index" ON "builds" USING btree ("theme","published_at","id") WHERE "builds"."is_published" and not "builds"."hidden";--> statement-breakpoint
CREATE INDEX "builds_listed_owner_index" ON "builds" USING btree ("owner_id","published_at","id") WHERE "builds"."is_published" and not "builds"."hidden";--> statement-breakpoint
CREATE INDEX "builds_hidden_index" ON "builds" USING btree ("id") WHERE "builds"."hidden";--> statement-breakpoint
CREATE INDEX "builds_uploading_index" ON "builds" USING btree ("created_at") WHERE "builds"."status" = 'uploading';--> statement-breakpoint
CREATE INDEX "collections_owner_index" ON "collections" USING btree ("owner_id","created_at");--> statement-breakpoint
CREATE INDEX "build_search_documents_time_index" ON "build_search_documents" USING btree ("published_at","build_id");--> statement-breakpoint
CREATE INDEX "builder_theme_counts_rank_index" ON "builder_theme_counts" USING btree ("theme","build_count","owner_id");--> statement-breakpoint
CREATE INDEX "user_search_documents_time_index" ON "user_search_documents" USING btree ("created_at","user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "jobs_build_unique" ON "jobs" USING btree ("build_id","is_retry");--> statement-breakpoint
CREATE UNIQUE INDEX "jobs_live_unique" ON "jobs" USING btree ("build_id") WHERE "jobs"."state" in ('queued', 'running');--> statement-breakpoint
CREATE INDEX "jobs_user_index" ON "jobs" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "jobs_succeeded_index" ON "jobs" USING btree ("mesh_quality","finished_at") WHERE "jobs"."state" = 'succeeded';--> statement-breakpoint
CREATE INDEX "blocks_blocked_index" ON "blocks" USING btree ("blocked_id","blocker_id");--> statement-breakpoint
CREATE INDEX "follows_followee_index" ON "follows" USING btree ("followee_id","created_at","follower_id");--> statement-breakpoint
CREATE INDEX "follows_follower_index" ON "follows" USING btree ("follower_id","created_at","followee_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reports_open_unique" ON "reports" USING btree ("build_id","reporter_id") WHERE "reports"."status" = 'open';--> statement-breakpoint
CREATE INDEX "reports_build_index" ON "reports" USING btree ("build_id");--> statement-breakpoint
CREATE INDEX "reports_reporter_index" ON "reports" USING btree ("reporter_id");--> statement-breakpoint
CREATE INDEX "store_transactions_subscription_index" ON "store_transactions" USING btree ("subscription_id","purchased_at");--> statement-breakpoint
CREATE INDEX "store_transactions_user_index" ON "store_transactions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_deleted_index" ON "users" USING btree ("id") WHERE "users"."deleted_at" is not null;