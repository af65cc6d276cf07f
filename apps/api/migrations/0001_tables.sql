CREATE TABLE "email_codes" (
	"account_id" text COLLATE "C" NOT NULL,
	"purpose" text NOT NULL,
	"email" text NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "email_codes_account_id_purpose_email_pk" PRIMARY KEY("account_id","purpose","email"),
	CONSTRAINT "email_codes_purpose" CHECK ("email_codes"."purpose" in ('verify_email', 'reset_password', 'claim_email'))
);
--> statement-breakpoint
CREATE TABLE "broadcast_reads" (
	"broadcast_id" text COLLATE "C" NOT NULL,
	"account_id" text COLLATE "C" NOT NULL,
	"read_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "broadcast_reads_broadcast_id_account_id_pk" PRIMARY KEY("broadcast_id","account_id")
);
--> statement-breakpoint
CREATE TABLE "broadcasts" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "broadcasts_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"practice_id" text COLLATE "C",
	"title" text NOT NULL,
	"body" text NOT NULL,
	"severity" text NOT NULL,
	"published_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone,
	"retracted_at" timestamp(3) with time zone,
	"idempotency_key" text,
	CONSTRAINT "broadcasts_idempotency_key_unique" UNIQUE("practice_id","idempotency_key"),
	CONSTRAINT "broadcasts_severity" CHECK ("broadcasts"."severity" in ('info', 'advisory', 'urgent')),
	CONSTRAINT "broadcasts_title_length" CHECK (char_length("broadcasts"."title") between 1 and 300),
	CONSTRAINT "broadcasts_body_length" CHECK (char_length("broadcasts"."body") between 1 and 20000),
	CONSTRAINT "broadcasts_expiry" CHECK ("broadcasts"."expires_at" > "broadcasts"."published_at")
);
--> statement-breakpoint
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
	"refused_change" text,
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
	CONSTRAINT "appointments_refused_change" CHECK ("appointments"."refused_change" in ('reschedule', 'cancel')),
	CONSTRAINT "appointments_reason_length" CHECK (char_length("appointments"."reason") between 0 and 300),
	CONSTRAINT "appointments_duration" CHECK ("appointments"."duration_minutes" between 1 and 720),
	CONSTRAINT "appointments_window_count" CHECK (jsonb_array_length("appointments"."preferred_windows") <= 3),
	CONSTRAINT "appointments_scheduled_has_start" CHECK ("appointments"."starts_at" is not null or "appointments"."status" in ('requested', 'declined', 'cancelled')),
	CONSTRAINT "appointments_checked_in_has_time" CHECK ("appointments"."checked_in_at" is not null or "appointments"."status" <> 'checked_in')
);
--> statement-breakpoint
CREATE TABLE "audit_events" (
	"id" bigint GENERATED ALWAYS AS IDENTITY (sequence name "audit_events_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"occurred_at" timestamp(3) with time zone NOT NULL,
	"actor_kind" text NOT NULL,
	"actor_id" text COLLATE "C" NOT NULL,
	"action" text NOT NULL,
	"category" text GENERATED ALWAYS AS (case action when 'chart.read' then 'read' else split_part(action, '.', 1) end) STORED NOT NULL,
	"practice_id" text COLLATE "C",
	"chart_id" text COLLATE "C",
	"subject_id" text COLLATE "C",
	"read_period" timestamp(3) with time zone,
	"refusal_period" timestamp(3) with time zone,
	CONSTRAINT "audit_events_actor_kind" CHECK ("audit_events"."actor_kind" in ('patient', 'staff', 'key', 'operator', 'system'))
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"email" text NOT NULL,
	"email_verified_at" timestamp(3) with time zone,
	"password_hash" text NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"created_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	CONSTRAINT "accounts_kind" CHECK ("accounts"."kind" in ('patient', 'staff')),
	CONSTRAINT "accounts_language" CHECK ("accounts"."language" in ('en', 'es')),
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
	"device_name" text,
	"is_browser" boolean DEFAULT false NOT NULL,
	"refreshed_at" timestamp(3) with time zone,
	"created_at" timestamp(3) with time zone NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "nppes_records" (
	"npi" text COLLATE "C" PRIMARY KEY NOT NULL,
	"revision" text COLLATE "C" NOT NULL,
	"kind" text NOT NULL,
	"name" text,
	"specialty" text,
	"location_key" text COLLATE "C",
	"building_key" text COLLATE "C",
	"address" text,
	"city" text,
	"country" text,
	"phone" text,
	"time_zone" text
);
--> statement-breakpoint
CREATE TABLE "discount_cards" (
	"chart_id" text COLLATE "C" NOT NULL,
	"practice_id" text COLLATE "C" NOT NULL,
	"bin" text NOT NULL,
	"pcn" text NOT NULL,
	"group" text NOT NULL,
	"member_id" text NOT NULL,
	"help_text" text NOT NULL,
	"issued_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "discount_cards_chart_id_pk" PRIMARY KEY("chart_id"),
	CONSTRAINT "discount_cards_bin" CHECK ("discount_cards"."bin" ~ '^([0-9]{6}|[0-9]{8})$'),
	CONSTRAINT "discount_cards_member_id" CHECK (char_length("discount_cards"."member_id") between 1 and 40),
	CONSTRAINT "discount_cards_help_text" CHECK (char_length("discount_cards"."help_text") between 0 and 2000)
);
--> statement-breakpoint
CREATE TABLE "document_files" (
	"document_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "document_reads" (
	"document_id" text COLLATE "C" NOT NULL,
	"account_id" text COLLATE "C" NOT NULL,
	"read_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "document_reads_document_id_account_id_pk" PRIMARY KEY("document_id","account_id")
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"chart_id" text COLLATE "C" NOT NULL,
	"practice_id" text COLLATE "C" NOT NULL,
	"title" text NOT NULL,
	"kind" text NOT NULL,
	"url" text,
	"body" text,
	"idempotency_key" text COLLATE "C",
	"content_hash" text COLLATE "C" NOT NULL,
	"sent_at" timestamp(3) with time zone NOT NULL,
	"retracted_at" timestamp(3) with time zone,
	CONSTRAINT "documents_idempotency_key" UNIQUE("chart_id","idempotency_key"),
	CONSTRAINT "documents_kind" CHECK ("documents"."kind" in ('pdf', 'link', 'note')),
	CONSTRAINT "documents_title_length" CHECK (char_length("documents"."title") between 1 and 200),
	CONSTRAINT "documents_body_length" CHECK (char_length("documents"."body") between 1 and 10000),
	CONSTRAINT "documents_note_has_body" CHECK ("documents"."kind" <> 'note' or "documents"."body" is not null),
	CONSTRAINT "documents_link_has_url" CHECK (("documents"."kind" = 'link') = ("documents"."url" is not null)),
	CONSTRAINT "documents_url_is_https" CHECK ("documents"."url" like 'https://%')
);
--> statement-breakpoint
CREATE TABLE "earlier_offers" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"chart_id" text COLLATE "C" NOT NULL,
	"practice_id" text COLLATE "C" NOT NULL,
	"appointment_id" text COLLATE "C" NOT NULL,
	"provider_id" text COLLATE "C" NOT NULL,
	"starts_at" timestamp(3) with time zone NOT NULL,
	"visit_starts_at" timestamp(3) with time zone NOT NULL,
	"state" text NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "earlier_offers_state" CHECK ("earlier_offers"."state" in ('open', 'accepted', 'declined', 'closed', 'dismissed'))
);
--> statement-breakpoint
CREATE TABLE "freed_slots" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"practice_id" text COLLATE "C" NOT NULL,
	"provider_id" text COLLATE "C" NOT NULL,
	"starts_at" timestamp(3) with time zone NOT NULL,
	"duration_minutes" integer NOT NULL,
	"source_appointment_id" text COLLATE "C" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "waitlist_entries" (
	"appointment_id" text COLLATE "C" PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "import_mappings" (
	"practice_id" text COLLATE "C" NOT NULL,
	"kind" text NOT NULL,
	"mapping" jsonb NOT NULL,
	CONSTRAINT "import_mappings_pk" PRIMARY KEY("practice_id","kind")
);
--> statement-breakpoint
CREATE TABLE "imported_records" (
	"subject_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"practice_id" text COLLATE "C" NOT NULL,
	"kind" text NOT NULL,
	"source_id" text COLLATE "C",
	"source_values" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "likely_moves" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"chart_id" text COLLATE "C" NOT NULL,
	"practice_id" text COLLATE "C" NOT NULL,
	"appointment_id" text COLLATE "C" NOT NULL,
	"provider_id" text COLLATE "C" NOT NULL,
	"starts_at" timestamp(3) with time zone NOT NULL,
	"source_values" jsonb NOT NULL,
	CONSTRAINT "likely_moves_one_per_slot" UNIQUE("chart_id","provider_id","starts_at")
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
	"retracted_at" timestamp(3) with time zone,
	CONSTRAINT "messages_thread_id_sequence_pk" PRIMARY KEY("thread_id","sequence"),
	CONSTRAINT "messages_id_unique" UNIQUE("thread_id","id"),
	CONSTRAINT "messages_staff_retraction" CHECK ("messages"."retracted_at" is null or "messages"."sender" = 'staff'),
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
	"done_sequence" integer DEFAULT 0 NOT NULL,
	"awaiting_reply_since" timestamp(3) with time zone,
	"possible_emergency" boolean DEFAULT false NOT NULL,
	"inbox_priority" integer GENERATED ALWAYS AS (case when possible_emergency then 0 else 1 end) STORED NOT NULL,
	"sort_at" timestamp(3) with time zone GENERATED ALWAYS AS (coalesce(last_message_at, '1970-01-01T00:00:00Z')) STORED NOT NULL,
	CONSTRAINT "threads_one_per_chart" UNIQUE("chart_id"),
	CONSTRAINT "threads_staff_read_sequence" CHECK ("threads"."staff_read_sequence" <= "threads"."last_sequence")
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"session_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"push_token" text COLLATE "C" NOT NULL,
	"platform" text,
	"registered_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "devices_push_token_unique" UNIQUE("push_token")
);
--> statement-breakpoint
CREATE TABLE "notice_mails" (
	"account_id" text COLLATE "C" NOT NULL,
	"notice_id" text COLLATE "C" NOT NULL,
	"kind" text NOT NULL,
	"chart_id" text COLLATE "C",
	"created_at" timestamp(3) with time zone NOT NULL,
	"attempted_at" timestamp(3) with time zone,
	CONSTRAINT "notice_mails_account_id_notice_id_pk" PRIMARY KEY("account_id","notice_id")
);
--> statement-breakpoint
CREATE TABLE "notification_prefs" (
	"account_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"appointments" boolean DEFAULT true NOT NULL,
	"preregistration" boolean DEFAULT true NOT NULL,
	"checkin" boolean DEFAULT true NOT NULL,
	"messages" boolean DEFAULT true NOT NULL,
	"alerts" boolean DEFAULT true NOT NULL,
	"documents" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_requests" (
	"started_at" timestamp(3) with time zone NOT NULL,
	"push_count" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "push_tickets" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"job_id" text COLLATE "C" NOT NULL,
	"push_token" text COLLATE "C" NOT NULL,
	"sent_at" timestamp(3) with time zone NOT NULL,
	"receipt_due_at" timestamp(3) with time zone
);
--> statement-breakpoint
CREATE TABLE "reminders" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "reminders_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"appointment_id" text COLLATE "C" NOT NULL,
	"kind" text NOT NULL,
	"send_at" timestamp(3) with time zone NOT NULL,
	"sent" boolean DEFAULT false NOT NULL,
	CONSTRAINT "reminders_unique" UNIQUE("appointment_id","kind","send_at"),
	CONSTRAINT "reminders_kind" CHECK ("reminders"."kind" in ('appointment', 'preregistration', 'checkin'))
);
--> statement-breakpoint
CREATE TABLE "charts" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"practice_id" text COLLATE "C" NOT NULL,
	"first_name" text NOT NULL,
	"last_name" text NOT NULL,
	"date_of_birth" date NOT NULL,
	"record_number" text,
	"deceased" boolean DEFAULT false NOT NULL,
	"idempotency_key" text COLLATE "C",
	"version" integer DEFAULT 1 NOT NULL,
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
	"notified_ends_at" timestamp(3) with time zone,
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
	"require_two_step" boolean DEFAULT true NOT NULL,
	"office_hours" text DEFAULT '' NOT NULL,
	"reply_time" text DEFAULT '' NOT NULL,
	"building_key" text COLLATE "C",
	"location_key" text COLLATE "C",
	"version" integer DEFAULT 1 NOT NULL,
	CONSTRAINT "practices_location_key_unique" UNIQUE("location_key"),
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
	"active" boolean DEFAULT true NOT NULL,
	"must_change_password" boolean DEFAULT false NOT NULL,
	"password_expires_at" timestamp(3) with time zone,
	"version" integer DEFAULT 1 NOT NULL,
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
	"version" integer DEFAULT 1 NOT NULL,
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
	"npi" text COLLATE "C",
	"source" text DEFAULT 'practice' NOT NULL,
	"subscribed" boolean NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"delay_minutes" integer DEFAULT 0 NOT NULL,
	"delay_date" date,
	"sort_name" text GENERATED ALWAYS AS (regexp_replace(fold_text(name), '^dra? ', '')) STORED NOT NULL,
	"specialty_key" text GENERATED ALWAYS AS (fold_text(specialty)) STORED NOT NULL,
	"search_text" text DEFAULT '' NOT NULL,
	CONSTRAINT "providers_in_practice" UNIQUE("practice_id","id"),
	CONSTRAINT "providers_source" CHECK ("providers"."source" in ('practice', 'directory', 'detached')),
	CONSTRAINT "providers_delay" CHECK ("providers"."delay_minutes" between 0 and 240),
	CONSTRAINT "providers_name_length" CHECK (char_length("providers"."name") between 1 and 200)
);
--> statement-breakpoint
CREATE TABLE "two_step_credentials" (
	"account_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"encrypted_secret" text NOT NULL,
	"last_used_time_step" integer NOT NULL,
	"recovery_code_hashes" text[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "email_codes" ADD CONSTRAINT "email_codes_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcast_reads" ADD CONSTRAINT "broadcast_reads_broadcast_id_broadcasts_id_fk" FOREIGN KEY ("broadcast_id") REFERENCES "public"."broadcasts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcast_reads" ADD CONSTRAINT "broadcast_reads_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcasts" ADD CONSTRAINT "broadcasts_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_chart" FOREIGN KEY ("practice_id","chart_id") REFERENCES "public"."charts"("practice_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_provider" FOREIGN KEY ("practice_id","provider_id") REFERENCES "public"."providers"("practice_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_tokens" ADD CONSTRAINT "refresh_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discount_cards" ADD CONSTRAINT "discount_cards_chart" FOREIGN KEY ("practice_id","chart_id") REFERENCES "public"."charts"("practice_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_files" ADD CONSTRAINT "document_files_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_reads" ADD CONSTRAINT "document_reads_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_reads" ADD CONSTRAINT "document_reads_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_chart" FOREIGN KEY ("practice_id","chart_id") REFERENCES "public"."charts"("practice_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earlier_offers" ADD CONSTRAINT "earlier_offers_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earlier_offers" ADD CONSTRAINT "earlier_offers_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "earlier_offers" ADD CONSTRAINT "earlier_offers_chart" FOREIGN KEY ("practice_id","chart_id") REFERENCES "public"."charts"("practice_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "freed_slots" ADD CONSTRAINT "freed_slots_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "freed_slots" ADD CONSTRAINT "freed_slots_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "freed_slots" ADD CONSTRAINT "freed_slots_source_appointment_id_appointments_id_fk" FOREIGN KEY ("source_appointment_id") REFERENCES "public"."appointments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "waitlist_entries" ADD CONSTRAINT "waitlist_entries_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_mappings" ADD CONSTRAINT "import_mappings_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likely_moves" ADD CONSTRAINT "likely_moves_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likely_moves" ADD CONSTRAINT "likely_moves_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likely_moves" ADD CONSTRAINT "likely_moves_chart" FOREIGN KEY ("practice_id","chart_id") REFERENCES "public"."charts"("practice_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_thread_id_threads_id_fk" FOREIGN KEY ("thread_id") REFERENCES "public"."threads"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "thread_reads" ADD CONSTRAINT "thread_reads_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "threads" ADD CONSTRAINT "threads_chart" FOREIGN KEY ("practice_id","chart_id") REFERENCES "public"."charts"("practice_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice_mails" ADD CONSTRAINT "notice_mails_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_prefs" ADD CONSTRAINT "notification_prefs_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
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
ALTER TABLE "two_step_credentials" ADD CONSTRAINT "two_step_credentials_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "broadcast_reads_by_account" ON "broadcast_reads" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "broadcasts_by_practice" ON "broadcasts" USING btree ("practice_id","published_at","sequence");--> statement-breakpoint
CREATE INDEX "appointments_by_chart" ON "appointments" USING btree ("chart_id","sort_at","id");--> statement-breakpoint
CREATE INDEX "appointments_by_practice" ON "appointments" USING btree ("practice_id","sort_at","id");--> statement-breakpoint
CREATE INDEX "appointments_by_provider" ON "appointments" USING btree ("provider_id","starts_at");--> statement-breakpoint
CREATE INDEX "appointments_awaiting_answer" ON "appointments" USING btree ("practice_id") WHERE "appointments"."status" in ('requested', 'reschedule_requested', 'cancel_requested');--> statement-breakpoint
CREATE UNIQUE INDEX "appointments_idempotency_key" ON "appointments" USING btree ("chart_id","idempotency_key") WHERE "appointments"."idempotency_key" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "appointments_open_request" ON "appointments" USING btree ("chart_id","request_hash") WHERE "appointments"."status" = 'requested';--> statement-breakpoint
CREATE UNIQUE INDEX "audit_events_by_chart" ON "audit_events" USING btree ("chart_id","actor_id","read_period");--> statement-breakpoint
CREATE INDEX "audit_events_by_practice" ON "audit_events" USING btree ("practice_id","occurred_at","id");--> statement-breakpoint
CREATE INDEX "audit_events_by_actor" ON "audit_events" USING btree ("actor_id","occurred_at","id") WHERE "audit_events"."practice_id" is not null;--> statement-breakpoint
CREATE INDEX "audit_events_by_category" ON "audit_events" USING btree ("practice_id","category","occurred_at","id") WHERE not "audit_events"."category" in ('read', 'message', 'appointment');--> statement-breakpoint
CREATE UNIQUE INDEX "audit_events_one_refusal_per_period" ON "audit_events" USING btree ("actor_id","refusal_period","action",coalesce("chart_id", '')) WHERE "audit_events"."refusal_period" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "accounts_by_email" ON "accounts" USING btree ("email","kind",("email_verified_at" is null)) WHERE "accounts"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "refresh_tokens_by_session" ON "refresh_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "sessions_by_account" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "document_reads_by_account" ON "document_reads" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "documents_by_chart" ON "documents" USING btree ("chart_id","sent_at","id");--> statement-breakpoint
CREATE INDEX "documents_by_practice" ON "documents" USING btree ("practice_id","sent_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "earlier_offers_by_slot" ON "earlier_offers" USING btree ("provider_id","starts_at","appointment_id");--> statement-breakpoint
CREATE INDEX "earlier_offers_by_chart" ON "earlier_offers" USING btree ("chart_id");--> statement-breakpoint
CREATE UNIQUE INDEX "freed_slots_by_provider" ON "freed_slots" USING btree ("provider_id","starts_at");--> statement-breakpoint
CREATE INDEX "freed_slots_by_practice" ON "freed_slots" USING btree ("practice_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "imported_records_by_source" ON "imported_records" USING btree ("practice_id","kind","source_id");--> statement-breakpoint
CREATE INDEX "likely_moves_by_practice" ON "likely_moves" USING btree ("practice_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "messages_retracted" ON "messages" USING btree ("thread_id","sequence") WHERE "messages"."retracted_at" is not null;--> statement-breakpoint
CREATE INDEX "threads_by_practice" ON "threads" USING btree ("practice_id","sort_at","id");--> statement-breakpoint
CREATE INDEX "threads_open" ON "threads" USING btree ("practice_id","inbox_priority","awaiting_reply_since","id") WHERE "threads"."awaiting_reply_since" is not null;--> statement-breakpoint
CREATE INDEX "notice_mails_by_age" ON "notice_mails" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "push_requests_by_age" ON "push_requests" USING btree ("started_at");--> statement-breakpoint
CREATE INDEX "push_tickets_by_job" ON "push_tickets" USING btree ("job_id","push_token");--> statement-breakpoint
CREATE INDEX "push_tickets_by_age" ON "push_tickets" USING btree ("sent_at");--> statement-breakpoint
CREATE INDEX "push_tickets_awaiting_receipt" ON "push_tickets" USING btree ("receipt_due_at") WHERE "push_tickets"."receipt_due_at" is not null;--> statement-breakpoint
CREATE INDEX "reminders_unsent" ON "reminders" USING btree ("send_at") WHERE not "reminders"."sent";--> statement-breakpoint
CREATE UNIQUE INDEX "charts_idempotency_key" ON "charts" USING btree ("practice_id","idempotency_key") WHERE "charts"."idempotency_key" is not null;--> statement-breakpoint
CREATE INDEX "charts_by_name" ON "charts" USING btree ("practice_id","search_text","id");--> statement-breakpoint
CREATE INDEX "charts_by_date_of_birth" ON "charts" USING btree ("practice_id","date_of_birth");--> statement-breakpoint
CREATE INDEX "charts_deceased" ON "charts" USING btree ("id") WHERE "charts"."deceased";--> statement-breakpoint
CREATE INDEX "charts_search" ON "charts" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "grants_by_account" ON "grants" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "grants_by_chart" ON "grants" USING btree ("chart_id");--> statement-breakpoint
CREATE INDEX "grants_by_end" ON "grants" USING btree ("ends_at") WHERE "grants"."ends_at" is not null and "grants"."revoked_at" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "grants_one_per_chart" ON "grants" USING btree ("chart_id","account_id") WHERE "grants"."revoked_at" is null;--> statement-breakpoint
CREATE INDEX "invites_by_chart" ON "invites" USING btree ("chart_id");--> statement-breakpoint
CREATE INDEX "practice_keys_by_practice" ON "practice_keys" USING btree ("practice_id");--> statement-breakpoint
CREATE INDEX "practices_by_building" ON "practices" USING btree ("building_key");--> statement-breakpoint
CREATE INDEX "staff_members_by_practice" ON "staff_members" USING btree ("practice_id");--> statement-breakpoint
CREATE INDEX "preregistrations_by_appointment" ON "preregistrations" USING btree ("appointment_id");--> statement-breakpoint
CREATE INDEX "preregistrations_unreviewed" ON "preregistrations" USING btree ("practice_id","submitted_at","id") WHERE "preregistrations"."reviewed_at" is null;--> statement-breakpoint
CREATE INDEX "providers_by_name" ON "providers" USING btree ("sort_name","id");--> statement-breakpoint
CREATE INDEX "providers_by_specialty" ON "providers" USING btree ("specialty_key","sort_name","id");--> statement-breakpoint
CREATE INDEX "providers_search" ON "providers" USING gin ("search_text" gin_trgm_ops,(array[specialty_key]));--> statement-breakpoint
CREATE INDEX "providers_subscribed_by_name" ON "providers" USING btree ("sort_name","id") WHERE subscribed;--> statement-breakpoint
CREATE INDEX "providers_subscribed_by_specialty" ON "providers" USING btree ("specialty_key","sort_name","id") WHERE subscribed;--> statement-breakpoint
CREATE UNIQUE INDEX "providers_directory_by_npi" ON "providers" USING btree ("npi") WHERE source = 'directory';--> statement-breakpoint
CREATE INDEX "providers_own_by_npi" ON "providers" USING btree ("npi") WHERE source <> 'directory' and npi is not null;--> statement-breakpoint
CREATE INDEX "providers_own_by_practice" ON "providers" USING btree ("practice_id") WHERE source <> 'directory' and practice_id is not null;