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
ALTER TABLE "messages" ADD COLUMN "retracted_at" timestamp(3) with time zone;--> statement-breakpoint
ALTER TABLE "broadcast_reads" ADD CONSTRAINT "broadcast_reads_broadcast_id_broadcasts_id_fk" FOREIGN KEY ("broadcast_id") REFERENCES "public"."broadcasts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcast_reads" ADD CONSTRAINT "broadcast_reads_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "broadcasts" ADD CONSTRAINT "broadcasts_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discount_cards" ADD CONSTRAINT "discount_cards_chart" FOREIGN KEY ("practice_id","chart_id") REFERENCES "public"."charts"("practice_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "broadcast_reads_by_account" ON "broadcast_reads" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "broadcasts_by_practice" ON "broadcasts" USING btree ("practice_id","published_at","sequence");--> statement-breakpoint
CREATE INDEX "messages_retracted" ON "messages" USING btree ("thread_id","sequence") WHERE "messages"."retracted_at" is not null;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_staff_retraction" CHECK ("messages"."retracted_at" is null or "messages"."sender" = 'staff');