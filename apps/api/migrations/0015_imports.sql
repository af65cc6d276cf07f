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
ALTER TABLE "charts" ADD COLUMN "deceased" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "providers" ADD COLUMN "npi" text COLLATE "C";--> statement-breakpoint
ALTER TABLE "import_mappings" ADD CONSTRAINT "import_mappings_practice_id_practices_id_fk" FOREIGN KEY ("practice_id") REFERENCES "public"."practices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likely_moves" ADD CONSTRAINT "likely_moves_appointment_id_appointments_id_fk" FOREIGN KEY ("appointment_id") REFERENCES "public"."appointments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likely_moves" ADD CONSTRAINT "likely_moves_provider_id_providers_id_fk" FOREIGN KEY ("provider_id") REFERENCES "public"."providers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "likely_moves" ADD CONSTRAINT "likely_moves_chart" FOREIGN KEY ("practice_id","chart_id") REFERENCES "public"."charts"("practice_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "imported_records_by_source" ON "imported_records" USING btree ("practice_id","kind","source_id");--> statement-breakpoint
CREATE INDEX "likely_moves_by_practice" ON "likely_moves" USING btree ("practice_id","starts_at","id");--> statement-breakpoint
CREATE INDEX "charts_deceased" ON "charts" USING btree ("id") WHERE "charts"."deceased";