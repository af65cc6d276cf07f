DROP INDEX "providers_own_by_npi";--> statement-breakpoint
DROP INDEX "providers_own_by_practice";--> statement-breakpoint
CREATE INDEX "providers_own_by_npi" ON "providers" USING btree ("npi") WHERE source <> 'directory' and npi is not null;--> statement-breakpoint
CREATE INDEX "providers_own_by_practice" ON "providers" USING btree ("practice_id") WHERE source <> 'directory' and practice_id is not null;