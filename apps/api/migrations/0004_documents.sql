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
CREATE TABLE "devices" (
	"session_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"push_token" text COLLATE "C" NOT NULL,
	"platform" text,
	"registered_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "devices_push_token_unique" UNIQUE("push_token")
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
ALTER TABLE "document_files" ADD CONSTRAINT "document_files_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_reads" ADD CONSTRAINT "document_reads_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_reads" ADD CONSTRAINT "document_reads_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_chart" FOREIGN KEY ("practice_id","chart_id") REFERENCES "public"."charts"("practice_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_prefs" ADD CONSTRAINT "notification_prefs_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "document_reads_by_account" ON "document_reads" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "documents_by_chart" ON "documents" USING btree ("chart_id","sent_at","id");--> statement-breakpoint
CREATE INDEX "documents_by_practice" ON "documents" USING btree ("practice_id","sent_at","id");