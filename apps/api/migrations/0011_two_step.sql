CREATE TABLE "two_step_credentials" (
	"account_id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"encrypted_secret" text NOT NULL,
	"last_used_time_step" integer NOT NULL,
	"recovery_code_hashes" text[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "practices" ADD COLUMN "require_two_step" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "two_step_credentials" ADD CONSTRAINT "two_step_credentials_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;