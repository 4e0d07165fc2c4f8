CREATE TABLE "attendance_sums" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"date" date NOT NULL,
	"contractor_id" uuid,
	"status" text NOT NULL,
	"marks" integer NOT NULL
);
--> statement-breakpoint
ALTER TABLE "attendance_sums" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "progress_sums" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"date" date NOT NULL,
	"party_id" uuid,
	"value" numeric NOT NULL
);
--> statement-breakpoint
ALTER TABLE "progress_sums" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stock_sums" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"vendor_id" uuid,
	"material_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"purpose" text,
	"quality_grade" text,
	"to_party_id" uuid,
	"boq_item_id" uuid,
	"qty" numeric NOT NULL,
	"value" numeric NOT NULL,
	"cost_adjustment" numeric NOT NULL
);
--> statement-breakpoint
ALTER TABLE "stock_sums" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE INDEX "attendance_sums_company_id_project_id_date_index" ON "attendance_sums" USING btree ("company_id","project_id","date");--> statement-breakpoint
CREATE INDEX "progress_sums_company_id_project_id_date_index" ON "progress_sums" USING btree ("company_id","project_id","date");--> statement-breakpoint
CREATE INDEX "stock_sums_company_id_project_id_vendor_id_index" ON "stock_sums" USING btree ("company_id","project_id","vendor_id");--> statement-breakpoint
CREATE POLICY "own_company" ON "attendance_sums" AS PERMISSIVE FOR ALL TO public USING ("attendance_sums"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "progress_sums" AS PERMISSIVE FOR ALL TO public USING ("progress_sums"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "stock_sums" AS PERMISSIVE FOR ALL TO public USING ("stock_sums"."company_id" = current_setting('plinthbook.company_id')::uuid);