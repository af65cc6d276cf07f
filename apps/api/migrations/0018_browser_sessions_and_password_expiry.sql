ALTER TABLE "sessions" ADD COLUMN "is_browser" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "staff_members" ADD COLUMN "password_expires_at" timestamp(3) with time zone;