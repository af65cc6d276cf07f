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
ALTER TABLE "appointments" ADD COLUMN "refused_change" text;--> statement-breakpoint
ALTER TABLE "reminders" ADD CONSTRAINT "reminders_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "push_requests_by_age" ON "push_requests" USING btree ("started_at");--> statement-breakpoint
CREATE INDEX "push_tickets_by_job" ON "push_tickets" USING btree ("job_id","push_token");--> statement-breakpoint
CREATE INDEX "push_tickets_by_age" ON "push_tickets" USING btree ("sent_at");--> statement-breakpoint
CREATE INDEX "push_tickets_awaiting_receipt" ON "push_tickets" USING btree ("receipt_due_at") WHERE "push_tickets"."receipt_due_at" is not null;--> statement-breakpoint
CREATE INDEX "reminders_unsent" ON "reminders" USING btree ("send_at") WHERE not "reminders"."sent";--> statement-breakpoint
ALTER TABLE "appointments" ADD CONSTRAINT "appointments_refused_change" CHECK ("appointments"."refused_change" in ('reschedule', 'cancel'));