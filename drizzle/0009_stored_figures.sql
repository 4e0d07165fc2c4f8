CREATE TABLE "ledger_sums" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"party_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"purpose" text,
	"amount" numeric NOT NULL,
	CONSTRAINT "ledger_sums_key" UNIQUE NULLS NOT DISTINCT("company_id","project_id","party_id","kind","purpose")
);
--> statement-breakpoint
ALTER TABLE "ledger_sums" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "receipt_traces" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"material_id" uuid NOT NULL,
	"trace" jsonb NOT NULL,
	CONSTRAINT "receipt_traces_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "receipt_traces" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
DROP INDEX "accruals_company_id_project_id_index";--> statement-breakpoint
DROP INDEX "progress_entries_company_id_party_id_index";--> statement-breakpoint
DROP INDEX "stock_transactions_company_id_to_party_id_index";--> statement-breakpoint
ALTER TABLE "accruals" ADD COLUMN "first_day" date;--> statement-breakpoint
ALTER TABLE "accruals" ADD COLUMN "is_worth_a_line" boolean;--> statement-breakpoint
ALTER TABLE "materials" ADD COLUMN "is_traced" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "receipt_traces" ADD CONSTRAINT "receipt_traces_material_id_fk" FOREIGN KEY ("company_id","material_id") REFERENCES "public"."materials"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "receipt_traces_company_id_material_id_index" ON "receipt_traces" USING btree ("company_id","material_id");--> statement-breakpoint
CREATE INDEX "accruals_company_id_project_id_party_id_index" ON "accruals" USING btree ("company_id","project_id","party_id");--> statement-breakpoint
CREATE INDEX "progress_entries_company_id_party_id_date_index" ON "progress_entries" USING btree ("company_id","party_id","date");--> statement-breakpoint
CREATE INDEX "materials_untraced" ON "materials" USING btree ("company_id") WHERE not "materials"."is_traced";--> statement-breakpoint
CREATE INDEX "stock_transactions_company_id_to_party_id_date_index" ON "stock_transactions" USING btree ("company_id","to_party_id","date") WHERE "stock_transactions"."to_party_id" is not null;--> statement-breakpoint
CREATE POLICY "own_company" ON "ledger_sums" AS PERMISSIVE FOR ALL TO public USING ("ledger_sums"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "receipt_traces" AS PERMISSIVE FOR ALL TO public USING ("receipt_traces"."company_id" = current_setting('plinthbook.company_id')::uuid);