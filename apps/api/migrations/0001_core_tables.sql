CREATE TABLE "appointments" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"chart_id" text COLLATE "C" NOT NULL,
	"practice_id" text COLLATE "C" NOT NULL,
	"provider_id" text COLLATE "C" NOT NULL,
	"status" text NOT NULL,
	"starts_at" timestamp(3) with time zone,
	"duration_minutes" integer DEFAULT 20 NOT NULL,
	"visit_type" text NOT NULL,
	"reason" text NOT NULL,
	"preferred_windows" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"requested_change" jsonb,
	"prereg_status" text DEFAULT 'not_started' NOT NULL,
	"checked_in_at" timestamp(3) with time zone,
	"called_at" timestamp(3) with time zone,
	"cancel_cause" text,
	"cancel_reason" text,
	"staff_note" text,
	"request_hash" text,
	"idempotency_key" text,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"sort_at" timestamp(3) with time zone GENERATED ALWAYS AS (coalesce(starts_at, created_at)) STORED NOT NULL,
	CONSTRAINT "appointments_status" CHECK ("appointments"."status" in ('requested', 'confirmed', 'reschedule_requested', 'cancel_requested', 'cancelled', 'checked_in', 'completed', 'declined')),
	CONSTRAINT "appointments_visit_type" CHECK ("appointments"."visit_type" in ('in_person', 'phone')),
	CONSTRAINT "appointments_prereg_status" CHECK ("appointments"."prereg_status" in ('not_started', 'submitted', 'reviewed')),
	CONSTRAINT "appointments_cancel_cause" CHECK ("appointments"."cancel_cause" in ('patient', 'practice', 'no_show')),
	CONSTRAINT "appointments_reason_length" CHECK (char_length("appointments"."reason") between 0 and 300),
	CONSTRAINT "appointments_duration" CHECK ("appointments"."duration_minutes" between 1 and 720),
	CONSTRAINT "appointments_window_count" CHECK (jsonb_array_length("appointments"."preferred_windows") <= 3),
	CONSTRAINT "appointments_scheduled_has_start" CHECK ("appointments"."starts_at" is not null or "appointments"."status" in ('requested', 'declined', 'cancelled')),
	CONSTRAINT "appointments_checked_in_has_time" CHECK ("appointments"."checked_in_at" is not null or "appointments"."status" <> 'checked_in')
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"occurred_at" timestamp(3) with time zone NOT NULL,
	"actor_kind" text NOT NULL,
	"actor_id" text COLLATE "C" NOT NULL,
	"action" text NOT NULL,
	"practice_id" text COLLATE "C",
	"chart_id" text COLLATE "C",
	"subject_id" text COLLATE "C",
	"read_period" timestamp(3) with time zone,
	CONSTRAINT "audit_events_actor_kind" CHECK ("audit_events"."actor_kind" in ('patient', 'staff', 'key', 'operator'))
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email","kind"),
	CONSTRAINT "accounts_kind" CHECK ("accounts"."kind" in ('patient', 'staff')),
	CONSTRAINT "accounts_email_lowercase" CHECK ("accounts"."email" = lower("accounts"."email"))
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text COLLATE "C" PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "refresh_tokens" (
	"hash" text COLLATE "C" PRIMARY KEY NOT NULL,
	"session_id" text COLLATE "C" NOT NULL,
	"predecessor_hash" text
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"account_id" text COLLATE "C" NOT NULL,
	"last_used_token_hash" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "messages" (
	"thread_id" text COLLATE "C" NOT NULL,
	"sequence" integer NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"sender" text NOT NULL,
	"actor_id" text COLLATE "C" NOT NULL,
	"staff_name" text,
	"kind" text NOT NULL,
	"body" text NOT NULL,
	"possible_emergency" boolean NOT NULL,
	"sent_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "messages_thread_id_sequence_pk" PRIMARY KEY("thread_id","sequence"),
	CONSTRAINT "messages_id_unique" UNIQUE("thread_id","id"),
	CONSTRAINT "messages_sender" CHECK ("messages"."sender" in ('patient', 'staff')),
	CONSTRAINT "messages_kind" CHECK ("messages"."kind" in ('text', 'your_turn')),
	CONSTRAINT "messages_body_length" CHECK (char_length("messages"."body") between 1 and 1000)
);
--> statement-breakpoint
CREATE TABLE "thread_reads" (
	"thread_id" text COLLATE "C" NOT NULL,
	"account_id" text COLLATE "C" NOT NULL,
	"read_sequence" integer NOT NULL,
	CONSTRAINT "thread_reads_thread_id_account_id_pk" PRIMARY KEY("thread_id","account_id")
);
--> statement-breakpoint
CREATE TABLE "threads" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"chart_id" text COLLATE "C" NOT NULL,
	"practice_id" text COLLATE "C" NOT NULL,
	"last_sequence" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp(3) with time zone,
	"staff_read_sequence" integer DEFAULT 0 NOT NULL,
	"awaiting_reply_since" timestamp(3) with time zone,
	"possible_emergency" boolean DEFAULT false NOT NULL,
	"sort_at" timestamp(3) with time zone GENERATED ALWAYS AS (coalesce(last_message_at, '1970-01-01T00:00:00Z')) STORED NOT NULL,
	CONSTRAINT "threads_one_per_chart" UNIQUE("chart_id"),
	CONSTRAINT "threads_staff_read_sequence" CHECK ("threads"."staff_read_sequence" <= "threads"."last_sequence")
);
--> statement-breakpoint
CREATE TABLE "charts" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"practice_id" text COLLATE "C" NOT NULL,
	"first_name" text NOT NULL,
	"last_name" text NOT NULL,
	"date_of_birth" date NOT NULL,
	"record_number" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	"search_text" text GENERATED ALWAYS AS (fold_text(' ' || last_name || ' ' || first_name || ' ' || coalesce(record_number, ''))) STORED NOT NULL,
	CONSTRAINT "charts_in_practice" UNIQUE("practice_id","id"),
	CONSTRAINT "charts_record_number_unique" UNIQUE("practice_id","record_number"),
	CONSTRAINT "charts_first_name_length" CHECK (char_length("charts"."first_name") between 1 and 200),
	CONSTRAINT "charts_last_name_length" CHECK (char_length("charts"."last_name") between 1 and 200)
);
--> statement-breakpoint
CREATE TABLE "grants" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"chart_id" text COLLATE "C" NOT NULL,
	"practice_id" text COLLATE "C" NOT NULL,
	"account_id" text COLLATE "C" NOT NULL,
	"patient_id" text COLLATE "C" NOT NULL,
	"invite_id" text COLLATE "C",
	"relationship" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"ends_at" timestamp(3) with time zone,
	"revoked_at" timestamp(3) with time zone,
	CONSTRAINT "grants_one_per_invite" UNIQUE("invite_id"),
	CONSTRAINT "grants_relationship" CHECK ("grants"."relationship" in ('self', 'child', 'dependent', 'other')),
	CONSTRAINT "grants_child_has_end" CHECK (("grants"."relationship" = 'child') = ("grants"."ends_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"chart_id" text COLLATE "C" NOT NULL,
	"practice_id" text COLLATE "C" NOT NULL,
	"code_hash" text COLLATE "C" NOT NULL,
	"relationship" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	"used_at" timestamp(3) with time zone,
	CONSTRAINT "invites_code_unique" UNIQUE("code_hash"),
	CONSTRAINT "invites_relationship" CHECK ("invites"."relationship" in ('self', 'child', 'dependent', 'other'))
);
--> statement-breakpoint
CREATE TABLE "practice_keys" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"practice_id" text COLLATE "C" NOT NULL,
	"hash" text COLLATE "C" NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"revoked_at" timestamp(3) with time zone,
	CONSTRAINT "practice_keys_hash_unique" UNIQUE("hash"),
	CONSTRAINT "practice_keys_role" CHECK ("practice_keys"."role" in ('desk', 'manager', 'import'))
);
--> statement-breakpoint
CREATE TABLE "practices" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"address" text NOT NULL,
	"city" text NOT NULL,
	"phone" text NOT NULL,
	"time_zone" text NOT NULL,
	"country" text NOT NULL,
	"subscribed" boolean NOT NULL,
	"checkin_window_minutes" integer DEFAULT 30 NOT NULL,
	"child_access_end_age" integer DEFAULT 18 NOT NULL,
	CONSTRAINT "practices_name_length" CHECK (char_length("practices"."name") between 1 and 200),
	CONSTRAINT "practices_country" CHECK ("practices"."country" ~ '^[A-Z]{2}$'),
	CONSTRAINT "practices_checkin_window" CHECK ("practices"."checkin_window_minutes" > 0),
	CONSTRAINT "practices_child_access_end_age" CHECK ("practices"."child_access_end_age" between 1 and 18)
);
--> statement-breakpoint
CREATE TABLE "staff_members" (
	"account_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"practice_id" text COLLATE "C" NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	CONSTRAINT "staff_members_role" CHECK ("staff_members"."role" in ('desk', 'manager'))
);
--> statement-breakpoint
CREATE TABLE "demographics" (
	"chart_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"line1" text DEFAULT '' NOT NULL,
	"line2" text DEFAULT '' NOT NULL,
	"city" text DEFAULT '' NOT NULL,
	"region" text DEFAULT '' NOT NULL,
	"postal_code" text DEFAULT '' NOT NULL,
	"phone" text DEFAULT '' NOT NULL,
	"email" text DEFAULT '' NOT NULL,
	"insurer" text DEFAULT '' NOT NULL,
	"member_id" text DEFAULT '' NOT NULL,
	"group_number" text DEFAULT '' NOT NULL,
	"policy_holder" text DEFAULT '' NOT NULL,
	"holder_relationship" text DEFAULT '' NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "preregistrations" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"chart_id" text COLLATE "C" NOT NULL,
	"practice_id" text COLLATE "C" NOT NULL,
	"appointment_id" text COLLATE "C",
	"changes" jsonb NOT NULL,
	"submitted_at" timestamp(3) with time zone NOT NULL,
	"reviewed_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "providers" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"practice_id" text COLLATE "C" NOT NULL,
	"name" text NOT NULL,
	"specialty" text NOT NULL,
	"subscribed" boolean NOT NULL,
	"sort_name" text GENERATED ALWAYS AS (regexp_replace(fold_text(name), '^dra? ', '')) STORED NOT NULL,
	"specialty_key" text GENERATED ALWAYS AS (fold_text(specialty)) STORED NOT NULL,
	"search_text" text DEFAULT '' NOT NULL,
	CONSTRAINT "providers_in_practice" UNIQUE("practice_id","id"),
	CONSTRAINT "providers_name_length" CHECK (char_length("providers"."name") between 1 and 200)
);
--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_chart" FOREIGN KEY ("practice_id","chart_id") REFERENCES "public"."charts"("practice_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_provider" FOREIGN KEY ("practice_id","provider_id") REFERENCES "public"."providers"("practice_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_chart" FOREIGN KEY ("practice_id","chart_id") REFERENCES "public"."charts"("practice_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charts" ADD CONSTRAINT "charts_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grants" ADD CONSTRAINT "grants_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grants" ADD CONSTRAINT "grants_patient_id_charts_id_fk" FOREIGN KEY ("patient_id") REFERENCES "public"."charts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grants" ADD CONSTRAINT "grants_invite_id_invites_id_fk" FOREIGN KEY ("invite_id") REFERENCES "public"."invites"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "grants" ADD CONSTRAINT "grants_chart" FOREIGN KEY ("practice_id","chart_id") REFERENCES "public"."charts"("practice_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_chart" FOREIGN KEY ("practice_id","chart_id") REFERENCES "public"."charts"("practice_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "practice_keys" ADD CONSTRAINT "practice_keys_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_members" ADD CONSTRAINT "staff_members_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_members" ADD CONSTRAINT "staff_members_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "demographics" ADD CONSTRAINT "demographics_chart_id_charts_id_fk" FOREIGN KEY ("chart_id") REFERENCES "public"."charts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preregistrations" ADD CONSTRAINT "preregistrations_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preregistrations" ADD CONSTRAINT "preregistrations_chart" FOREIGN KEY ("practice_id","chart_id") REFERENCES "public"."charts"("practice_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "providers" ADD CONSTRAINT "providers_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "appointments_by_chart" ON "appointments" USING btree ("chart_id","sort_at","id");--> statement-breakpoint
CREATE INDEX "appointments_by_practice" ON "appointments" USING btree ("practice_id","sort_at","id");--> statement-breakpoint
CREATE INDEX "appointments_by_provider" ON "appointments" USING btree ("provider_id","starts_at");--> statement-breakpoint
CREATE UNIQUE INDEX "appointments_idempotency_key" ON "appointments" USING btree ("chart_id","idempotency_key") WHERE "appointments"."idempotency_key" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "appointments_open_request" ON "appointments" USING btree ("chart_id","request_hash") WHERE "appointments"."status" = 'requested';--> statement-breakpoint
CREATE UNIQUE INDEX "audit_events_one_read_per_period" ON "audit_events" USING btree ("chart_id","actor_id","read_period") WHERE "audit_events"."read_period" is not null;--> statement-breakpoint
CREATE INDEX "refresh_tokens_by_session" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_by_account" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "threads_by_practice" ON "threads" USING btree ("practice_id","sort_at","id");--> statement-breakpoint
CREATE INDEX "charts_by_name" ON "charts" USING btree ("practice_id","search_text","id");--> statement-breakpoint
CREATE INDEX "charts_by_date_of_birth" ON "charts" USING btree ("practice_id","date_of_birth");--> statement-breakpoint
CREATE INDEX "charts_search" ON "charts" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "grants_by_account" ON "grants" USING btree ("account_id");--> statement-breakpoint
CREATE UNIQUE INDEX "grants_one_per_chart" ON "grants" USING btree ("chart_id","account_id") WHERE "grants"."revoked_at" is null;--> statement-breakpoint
CREATE INDEX "invites_by_chart" ON "invites" USING btree ("chart_id");--> statement-breakpoint
CREATE INDEX "practice_keys_by_practice" ON "practice_keys" USING btree ("practice_id");--> statement-breakpoint
CREATE INDEX "staff_members_by_practice" ON "staff_members" USING btree ("practice_id");--> statement-breakpoint
CREATE INDEX "preregistrations_by_appointment" ON "preregistrations" USING btree ("appointment_id");--> statement-breakpoint
CREATE INDEX "preregistrations_unreviewed" ON "preregistrations" USING btree ("practice_id","submitted_at","id") WHERE "preregistrations"."reviewed_at" is null;--> statement-breakpoint
CREATE INDEX "providers_by_name" ON "providers" USING btree ("sort_name","id");--> statement-breakpoint
CREATE INDEX "providers_by_specialty" ON "providers" USING btree ("specialty_key","sort_name","id");--> statement-breakpoint
CREATE INDEX "providers_search" ON "providers" USING gin ("search_text" gin_trgm_ops);