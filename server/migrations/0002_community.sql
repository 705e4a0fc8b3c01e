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
ALTER TABLE "users" ADD COLUMN "pinned_build_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX "build_search_documents_time_index" ON "build_search_documents" USING btree ("published_at","build_id");--> statement-breakpoint
CREATE INDEX "builder_theme_counts_rank_index" ON "builder_theme_counts" USING btree ("theme","build_count","owner_id");--> statement-breakpoint
CREATE INDEX "follower_counts_rank_index" ON "follower_counts" USING btree ("follower_count","user_id");--> statement-breakpoint
CREATE INDEX "user_search_documents_time_index" ON "user_search_documents" USING btree ("created_at","user_id");--> statement-breakpoint
CREATE INDEX "follows_follower_index" ON "follows" USING btree ("follower_id","created_at","followee_id");