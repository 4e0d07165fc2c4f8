CREATE TABLE "job_runners" (
	"id" text PRIMARY KEY NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"resets_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "credentials" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"password_hash" text,
	"pin_hash" text,
	"wrong_pins" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "one_time_codes" (
	"address_digest" text PRIMARY KEY NOT NULL,
	"code_digest" text NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "advance_recoveries" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"advance_id" uuid NOT NULL,
	"ref_id" uuid NOT NULL,
	"party_id" uuid NOT NULL,
	"recovered" numeric NOT NULL,
	"falls_due" numeric NOT NULL,
	CONSTRAINT "advance_recoveries_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "advance_recoveries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "advances" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"party_id" uuid NOT NULL,
	"amount" numeric NOT NULL,
	"date" date NOT NULL,
	"recovery_pct" numeric,
	"recovered" numeric NOT NULL,
	"not_yet_due" numeric NOT NULL,
	"is_offset" boolean DEFAULT false NOT NULL,
	"note" text,
	"ledger_entry_id" uuid NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "advances_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "advances" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "alert_choices" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"without_push" text[] NOT NULL,
	"without_mail" text[] NOT NULL,
	CONSTRAINT "alert_choices_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "alert_choices" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "alerts" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"ref_id" uuid NOT NULL,
	"project_id" uuid,
	"params" json NOT NULL,
	"to_roles" text[] NOT NULL,
	"to_user_ids" uuid[] NOT NULL,
	"to_party_id" uuid,
	"read_by" uuid[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"mailed_at" timestamp (3) with time zone,
	"settled_at" timestamp (3) with time zone,
	CONSTRAINT "alerts_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "alerts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "attendance" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"date" date NOT NULL,
	"status" text NOT NULL,
	"ot_hours" numeric NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"marked_at" timestamp (3) with time zone NOT NULL,
	"marked_by" uuid NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"edited_at" timestamp (3) with time zone,
	"edited_by" uuid,
	"version" uuid NOT NULL,
	"is_on_time" boolean NOT NULL,
	"flags" text[] DEFAULT '{}' NOT NULL,
	"payroll_run_id" uuid,
	CONSTRAINT "attendance_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "attendance_once_a_day" UNIQUE("company_id","worker_id","date"),
	CONSTRAINT "attendance_status_check" CHECK ("attendance"."status" in ('present', 'half', 'absent'))
);
--> statement-breakpoint
ALTER TABLE "attendance" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "beneficiaries" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"sealed_account" text NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	"party_id" uuid NOT NULL,
	CONSTRAINT "beneficiaries_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "beneficiaries_companyId_partyId_unique" UNIQUE("company_id","party_id")
);
--> statement-breakpoint
ALTER TABLE "beneficiaries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "paying_accounts" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"sealed_account" text NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "paying_accounts_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "paying_accounts_companyId_unique" UNIQUE("company_id")
);
--> statement-breakpoint
ALTER TABLE "paying_accounts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bill_lines" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"bill_id" uuid NOT NULL,
	"boq_item_id" uuid NOT NULL,
	"rate" numeric NOT NULL,
	"claimed_qty" numeric NOT NULL,
	"qty" numeric NOT NULL,
	"reason" text,
	"previous_qty" numeric,
	"previous_amount" numeric,
	CONSTRAINT "bill_lines_company_id_bill_id_boq_item_id_pk" PRIMARY KEY("company_id","bill_id","boq_item_id")
);
--> statement-breakpoint
ALTER TABLE "bill_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bill_receipts" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"bill_id" uuid NOT NULL,
	"receipt_id" uuid NOT NULL,
	"is_freed" boolean DEFAULT false NOT NULL,
	CONSTRAINT "bill_receipts_company_id_bill_id_receipt_id_pk" PRIMARY KEY("company_id","bill_id","receipt_id")
);
--> statement-breakpoint
ALTER TABLE "bill_receipts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bills" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"party_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"basis" text NOT NULL,
	"work_order_id" uuid,
	"invoice_number" text,
	"date" date NOT NULL,
	"description" text,
	"is_claim" boolean NOT NULL,
	"is_final" boolean DEFAULT false NOT NULL,
	"is_on_account" boolean DEFAULT false NOT NULL,
	"claimed" numeric DEFAULT '0' NOT NULL,
	"work" numeric DEFAULT '0' NOT NULL,
	"on_account_deducted" numeric DEFAULT '0' NOT NULL,
	"amount" numeric DEFAULT '0' NOT NULL,
	"tax_pct" numeric,
	"tax" numeric DEFAULT '0' NOT NULL,
	"retention_pct" numeric NOT NULL,
	"retention" numeric DEFAULT '0' NOT NULL,
	"withholding_pct" numeric,
	"withholding" numeric DEFAULT '0' NOT NULL,
	"advance_recovery" numeric DEFAULT '0' NOT NULL,
	"net" numeric DEFAULT '0' NOT NULL,
	"ledger_entry_id" uuid,
	"state" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"verified_by" uuid,
	"approved_by" uuid,
	"steps" jsonb NOT NULL,
	CONSTRAINT "bills_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "bills_basis_check" CHECK ("bills"."basis" in ('measured', 'receipts', 'amount')),
	CONSTRAINT "bills_state_check" CHECK ("bills"."state" in ('draft', 'verified', 'approved', 'posted', 'rejected', 'offset'))
);
--> statement-breakpoint
ALTER TABLE "bills" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "boq_items" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"section" text,
	"code" text DEFAULT '' NOT NULL,
	"description" text NOT NULL,
	"unit" text DEFAULT '' NOT NULL,
	"planned_qty" numeric,
	"rate" numeric,
	"installed_qty" numeric DEFAULT '0' NOT NULL,
	CONSTRAINT "boq_items_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "boq_items" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "accruals" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"subject_id" uuid NOT NULL,
	"party_id" uuid,
	"amount" numeric NOT NULL
);
--> statement-breakpoint
ALTER TABLE "accruals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "budget_splits" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"contracts" numeric NOT NULL,
	"materials" numeric NOT NULL,
	"labour" numeric NOT NULL,
	CONSTRAINT "budget_splits_company_id_project_id_pk" PRIMARY KEY("company_id","project_id")
);
--> statement-breakpoint
ALTER TABLE "budget_splits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stale_accruals" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"subject_ids" uuid[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "stale_accruals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "change_orders" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"number" integer NOT NULL,
	"sort" text NOT NULL,
	"project_id" uuid NOT NULL,
	"party_id" uuid NOT NULL,
	"work_order_id" uuid,
	"amount" numeric NOT NULL,
	"extra_days" integer NOT NULL,
	"reason" text NOT NULL,
	"is_incentive" boolean DEFAULT false NOT NULL,
	"approved_at" timestamp (3) with time zone,
	"ledger_entry_id" uuid,
	"state" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"verified_by" uuid,
	"approved_by" uuid,
	"steps" jsonb NOT NULL,
	CONSTRAINT "change_orders_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "change_orders_sort_check" CHECK ("change_orders"."sort" in ('lumpSum', 'variation')),
	CONSTRAINT "change_orders_state_check" CHECK ("change_orders"."state" in ('draft', 'verified', 'approved', 'posted', 'rejected', 'offset'))
);
--> statement-breakpoint
ALTER TABLE "change_orders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "variation_lines" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"change_order_id" uuid NOT NULL,
	"boq_item_id" uuid NOT NULL,
	"qty" numeric NOT NULL,
	"rate" numeric NOT NULL,
	"amount" numeric NOT NULL,
	CONSTRAINT "variation_lines_company_id_change_order_id_boq_item_id_pk" PRIMARY KEY("company_id","change_order_id","boq_item_id")
);
--> statement-breakpoint
ALTER TABLE "variation_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "client_receipts" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"amount" numeric NOT NULL,
	"date" date NOT NULL,
	"reference" text,
	"note" text,
	CONSTRAINT "client_receipts_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "client_receipts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "debit_notes" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"party_id" uuid NOT NULL,
	"amount" numeric NOT NULL,
	"reason" text NOT NULL,
	"offset_amount" numeric NOT NULL,
	"ledger_entry_id" uuid,
	"state" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"verified_by" uuid,
	"approved_by" uuid,
	"steps" jsonb NOT NULL,
	CONSTRAINT "debit_notes_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "debit_notes_state_check" CHECK ("debit_notes"."state" in ('draft', 'verified', 'approved', 'posted', 'rejected', 'offset'))
);
--> statement-breakpoint
ALTER TABLE "debit_notes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "field_notes" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"type" text NOT NULL,
	"text" text NOT NULL,
	"photos" uuid[] NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"captured_at" timestamp (3) with time zone NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"is_clock_ahead" boolean NOT NULL,
	"party_id" uuid,
	"penalty" numeric,
	"due_date" date,
	"has_overdue_alert" boolean DEFAULT false NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"claim" text,
	"resolved_at" timestamp (3) with time zone,
	"outcome" text,
	"ledger_entry_id" uuid,
	"offset_amount" numeric DEFAULT '0' NOT NULL,
	"created_by" uuid NOT NULL,
	CONSTRAINT "field_notes_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "field_notes_type_check" CHECK ("field_notes"."type" in ('quality', 'safety', 'workmanship')),
	CONSTRAINT "field_notes_state_check" CHECK ("field_notes"."state" in ('open', 'assigned', 'resolved', 'closed')),
	CONSTRAINT "field_notes_claim_check" CHECK ("field_notes"."claim" in ('disputed', 'fixReported')),
	CONSTRAINT "field_notes_outcome_check" CHECK ("field_notes"."outcome" in ('charged', 'fixed', 'waived'))
);
--> statement-breakpoint
ALTER TABLE "field_notes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "note_events" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"note_id" uuid NOT NULL,
	"party_id" uuid,
	"kind" text NOT NULL,
	"text" text,
	"photos" uuid[] NOT NULL,
	"amount" numeric,
	"changed_fields" text[] DEFAULT '{}' NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "note_events_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "note_events_kind_check" CHECK ("note_events"."kind" in ('edited', 'assigned', 'resolved', 'reopened', 'closed', 'charged', 'offset', 'replied', 'disputed', 'fixReported'))
);
--> statement-breakpoint
ALTER TABLE "note_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "incentive_shares" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"incentive_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"date" date NOT NULL,
	"amount" numeric NOT NULL,
	"payroll_run_id" uuid,
	CONSTRAINT "incentive_shares_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "incentive_shares" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "incentives" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"worker_id" uuid,
	"party_id" uuid,
	"change_order_id" uuid,
	"amount" numeric NOT NULL,
	"reason" text NOT NULL,
	"date" date NOT NULL,
	"split" text NOT NULL,
	"from" date,
	"worker_count" integer NOT NULL,
	"is_cancelled" boolean DEFAULT false NOT NULL,
	"cancelled_by" uuid,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "incentives_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "incentives_split_check" CHECK ("incentives"."split" in ('equal', 'days'))
);
--> statement-breakpoint
ALTER TABLE "incentives" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "indent_fills" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"line_id" uuid NOT NULL,
	"receipt_id" uuid NOT NULL,
	"qty" numeric NOT NULL,
	CONSTRAINT "indent_fills_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "indent_fills" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "indent_lines" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"indent_id" uuid NOT NULL,
	"material_id" uuid NOT NULL,
	"qty" numeric NOT NULL,
	CONSTRAINT "indent_lines_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "indent_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "indents" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"state" text DEFAULT 'draft' NOT NULL,
	"needed_by" date NOT NULL,
	"remarks" text,
	"requested_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"decided_by" uuid,
	"decided_at" timestamp (3) with time zone,
	"fulfilled_at" timestamp (3) with time zone,
	"is_closed_short" boolean DEFAULT false NOT NULL,
	"reason" text,
	CONSTRAINT "indents_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "indents_state_check" CHECK ("indents"."state" in ('draft', 'submitted', 'approved', 'rejected', 'fulfilled'))
);
--> statement-breakpoint
ALTER TABLE "indents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "ledger_balances" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"party_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"balance" numeric NOT NULL,
	"retention_held" numeric NOT NULL,
	"advance_not_yet_due" numeric NOT NULL,
	"cost" numeric NOT NULL,
	"paid_out" numeric NOT NULL,
	CONSTRAINT "ledger_balances_company_id_party_id_project_id_pk" PRIMARY KEY("company_id","party_id","project_id")
);
--> statement-breakpoint
ALTER TABLE "ledger_balances" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"project_id" uuid NOT NULL,
	"party_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"purpose" text,
	"amount" numeric NOT NULL,
	"ref_id" uuid,
	"reverses_id" uuid,
	"posted_at" timestamp (3) with time zone NOT NULL,
	"prev_hash" text NOT NULL,
	"hash" text NOT NULL,
	"source" text,
	"posting_id" uuid,
	"posted_by" uuid,
	CONSTRAINT "ledger_entries_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "ledger_entries_kind_check" CHECK ("ledger_entries"."kind" in ('bill', 'changeOrder', 'payroll', 'debitNote', 'penalty', 'advance', 'retention', 'payout'))
);
--> statement-breakpoint
ALTER TABLE "ledger_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "ledger_heads" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"seq" integer DEFAULT 0 NOT NULL,
	"hash" text DEFAULT '0000000000000000000000000000000000000000000000000000000000000000' NOT NULL,
	"signature" text,
	CONSTRAINT "ledger_heads_company_id_pk" PRIMARY KEY("company_id")
);
--> statement-breakpoint
ALTER TABLE "ledger_heads" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "ledger_reasons" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"reason" text NOT NULL,
	CONSTRAINT "ledger_reasons_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "ledger_reasons" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "ledger_audits" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"started_at" timestamp (3) with time zone NOT NULL,
	"is_nightly" boolean NOT NULL,
	"kept_head" jsonb,
	"total" integer NOT NULL,
	"checked" integer DEFAULT 0 NOT NULL,
	"findings" jsonb,
	CONSTRAINT "ledger_audits_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "ledger_audits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "letters" (
	"id" uuid PRIMARY KEY NOT NULL,
	"address_digest" text NOT NULL,
	"sealed" text NOT NULL,
	"queued_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "letters" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invites" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"email" text NOT NULL,
	"role" text NOT NULL,
	"party_id" uuid,
	"code_digest" text NOT NULL,
	"created_by" uuid NOT NULL,
	"is_held" boolean DEFAULT false NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invites_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "invites_one_per_address" UNIQUE("email","company_id"),
	CONSTRAINT "invites_role_check" CHECK ("invites"."role" in ('admin', 'engineer', 'storekeeper', 'supervisor', 'contractor'))
);
--> statement-breakpoint
ALTER TABLE "invites" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "opening_balances" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"party_id" uuid NOT NULL,
	"owed" numeric NOT NULL,
	"retention_held" numeric NOT NULL,
	"advance" numeric NOT NULL,
	"recovery_pct" numeric,
	"note" text,
	"state" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"verified_by" uuid,
	"approved_by" uuid,
	"steps" jsonb NOT NULL,
	CONSTRAINT "opening_balances_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "opening_balances_state_check" CHECK ("opening_balances"."state" in ('draft', 'verified', 'approved', 'posted', 'rejected', 'offset'))
);
--> statement-breakpoint
ALTER TABLE "opening_balances" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "parties" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"type" text NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"retention_pct" numeric DEFAULT '0' NOT NULL,
	"payout_beneficiary_id" uuid,
	CONSTRAINT "parties_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "parties_type_check" CHECK ("parties"."type" in ('contractor', 'subcontractor', 'vendor', 'worker'))
);
--> statement-breakpoint
ALTER TABLE "parties" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "payout_batches" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"reference" text NOT NULL,
	"date" date NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payout_batches_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "payout_batches" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "payout_quotes" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"party_id" uuid NOT NULL,
	"amount" numeric NOT NULL,
	"fee" numeric NOT NULL,
	"beneficiary_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payout_quotes_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "payout_quotes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "payouts" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"party_id" uuid NOT NULL,
	"amount" numeric NOT NULL,
	"fee" numeric NOT NULL,
	"method" text NOT NULL,
	"state" text NOT NULL,
	"reference" text NOT NULL,
	"provider_ref" text,
	"sealed_account" text,
	"settles" jsonb NOT NULL,
	"is_linked" boolean NOT NULL,
	"is_cancelled" boolean DEFAULT false NOT NULL,
	"is_erased" boolean DEFAULT false NOT NULL,
	"failure_reason" text,
	"quote_id" uuid,
	"batch_id" uuid,
	"payroll_run_id" uuid,
	"ledger_entry_id" uuid,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"settled_by" uuid,
	"settled_at" timestamp (3) with time zone,
	"returned_at" timestamp (3) with time zone,
	CONSTRAINT "payouts_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "payouts_companyId_reference_unique" UNIQUE("company_id","reference"),
	CONSTRAINT "payouts_companyId_quoteId_unique" UNIQUE("company_id","quote_id"),
	CONSTRAINT "payouts_method_check" CHECK ("payouts"."method" in ('bank', 'cash', 'cheque')),
	CONSTRAINT "payouts_state_check" CHECK ("payouts"."state" in ('pending', 'processing', 'paid', 'failed')),
	CONSTRAINT "payouts_amount_check" CHECK ("payouts"."amount" > 0),
	CONSTRAINT "payouts_posted_when_paid" CHECK (("payouts"."state" = 'paid') = ("payouts"."ledger_entry_id" is not null))
);
--> statement-breakpoint
ALTER TABLE "payouts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "arrears" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"corrects_run_id" uuid NOT NULL,
	"cause" text NOT NULL,
	"amount" numeric NOT NULL,
	"flags" text[] DEFAULT '{}' NOT NULL,
	"payroll_run_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "arrears_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "arrears_cause_check" CHECK ("arrears"."cause" in ('attendance', 'pieceWork', 'incentive', 'pay', 'offset', 'carried'))
);
--> statement-breakpoint
ALTER TABLE "arrears" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "payroll_lines" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"run_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"party_id" uuid NOT NULL,
	"gross" numeric NOT NULL,
	"incentives" numeric NOT NULL,
	"arrears" numeric NOT NULL,
	"carried" numeric NOT NULL,
	"advance_recovery" numeric NOT NULL,
	"net" numeric NOT NULL,
	"working" json NOT NULL,
	"ledger_entry_id" uuid,
	"is_offset" boolean DEFAULT false NOT NULL,
	"settled_at" timestamp (3) with time zone,
	CONSTRAINT "payroll_lines_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "payroll_lines_companyId_runId_workerId_unique" UNIQUE("company_id","run_id","worker_id"),
	CONSTRAINT "payroll_lines_net_check" CHECK ("payroll_lines"."net" >= 0)
);
--> statement-breakpoint
ALTER TABLE "payroll_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "payroll_runs" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"from" date NOT NULL,
	"to" date NOT NULL,
	"closed_to" date,
	"state" text NOT NULL,
	"totals" jsonb NOT NULL,
	"worker_count" integer NOT NULL,
	"overtime_factor" numeric NOT NULL,
	"day_hours" numeric NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"approved_by" uuid,
	"approved_at" timestamp (3) with time zone,
	CONSTRAINT "payroll_runs_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "payroll_runs_state_check" CHECK ("payroll_runs"."state" in ('draft', 'approved', 'paid'))
);
--> statement-breakpoint
ALTER TABLE "payroll_runs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "photo_files" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	"full" "bytea" NOT NULL,
	CONSTRAINT "photo_files_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "photo_files" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "photos" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"record_kind" text,
	"record_id" uuid,
	CONSTRAINT "photos_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "photos" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "piece_work" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"boq_item_id" uuid NOT NULL,
	"qty" numeric NOT NULL,
	"date" date NOT NULL,
	"first_qty" numeric,
	"reason" text,
	"corrected_by" uuid,
	"payroll_run_id" uuid,
	"created_by" uuid NOT NULL,
	"captured_at" timestamp (3) with time zone NOT NULL,
	"is_clock_ahead" boolean NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "piece_work_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "piece_work" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "progress_entries" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"boq_item_id" uuid NOT NULL,
	"party_id" uuid,
	"qty" numeric NOT NULL,
	"date" date NOT NULL,
	"measurements" jsonb,
	"photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"is_above_plan" boolean DEFAULT false NOT NULL,
	"corrects_id" uuid,
	"corrected_qty" numeric DEFAULT '0' NOT NULL,
	"reason" text,
	"created_by" uuid NOT NULL,
	"captured_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"is_clock_ahead" boolean DEFAULT false NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "progress_entries_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "progress_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "progress_totals" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"boq_item_id" uuid NOT NULL,
	"party_id" uuid,
	"qty" numeric NOT NULL,
	CONSTRAINT "progress_totals_companyId_boqItemId_partyId_unique" UNIQUE NULLS NOT DISTINCT("company_id","boq_item_id","party_id")
);
--> statement-breakpoint
ALTER TABLE "progress_totals" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "projects" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"start_date" date NOT NULL,
	"planned_end" date NOT NULL,
	"budget" numeric NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "projects_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "projects_status_check" CHECK ("projects"."status" in ('active', 'closed'))
);
--> statement-breakpoint
ALTER TABLE "projects" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "excess_charges" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"material_id" uuid NOT NULL,
	"party_id" uuid NOT NULL,
	"debit_note_id" uuid NOT NULL,
	"qty" numeric NOT NULL,
	CONSTRAINT "excess_charges_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "excess_charges" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "item_checks" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"boq_item_id" uuid NOT NULL,
	"stage" text NOT NULL,
	"outcome" text NOT NULL,
	"remarks" text,
	"field_note_id" uuid,
	"checked_by" uuid NOT NULL,
	"checked_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "item_checks_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "item_checks_stage_check" CHECK ("item_checks"."stage" in ('installation', 'handover')),
	CONSTRAINT "item_checks_outcome_check" CHECK ("item_checks"."outcome" in ('passed', 'failed'))
);
--> statement-breakpoint
ALTER TABLE "item_checks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "norms" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"boq_item_id" uuid NOT NULL,
	"material_id" uuid NOT NULL,
	"qty_per_unit" numeric NOT NULL,
	"allowed_waste_pct" numeric NOT NULL,
	CONSTRAINT "norms_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "norms" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "report_deliveries" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"schedule_id" uuid NOT NULL,
	"recipient_id" uuid NOT NULL,
	"from" date NOT NULL,
	"to" date NOT NULL,
	"state" text DEFAULT 'waiting' NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "report_deliveries_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "report_deliveries_once" UNIQUE("company_id","schedule_id","to","from","recipient_id"),
	CONSTRAINT "report_deliveries_state_check" CHECK ("report_deliveries"."state" in ('waiting', 'retrying', 'sent', 'gaveUp', 'rejected', 'unconfirmed', 'notAllowed', 'tooLong'))
);
--> statement-breakpoint
ALTER TABLE "report_deliveries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "report_schedules" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"template" text NOT NULL,
	"frequency" text NOT NULL,
	"recipients" uuid[] NOT NULL,
	"format" text DEFAULT 'pdf' NOT NULL,
	"next_period_end" date NOT NULL,
	"created_by" uuid NOT NULL,
	CONSTRAINT "report_schedules_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "report_schedules_frequency_check" CHECK ("report_schedules"."frequency" in ('weekly', 'monthly')),
	CONSTRAINT "report_schedules_format_check" CHECK ("report_schedules"."format" in ('pdf', 'csv', 'xlsx'))
);
--> statement-breakpoint
ALTER TABLE "report_schedules" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "report_templates" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"layout" jsonb NOT NULL,
	"created_by" uuid NOT NULL,
	CONSTRAINT "report_templates_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "report_templates" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "materials" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"name" text NOT NULL,
	"unit" text NOT NULL,
	"reorder_level" numeric NOT NULL,
	"on_hand" numeric DEFAULT '0' NOT NULL,
	"stock_value" numeric DEFAULT '0' NOT NULL,
	"average_rate" numeric DEFAULT '0' NOT NULL,
	"issued_qty" numeric DEFAULT '0' NOT NULL,
	"returned_qty" numeric DEFAULT '0' NOT NULL,
	"wasted_qty" numeric DEFAULT '0' NOT NULL,
	"last_seq" integer DEFAULT 0 NOT NULL,
	"last_moved_on" date,
	"last_counted_on" date,
	"is_alert_raised" boolean DEFAULT false NOT NULL,
	CONSTRAINT "materials_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "materials" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stock_count_lines" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"count_id" uuid NOT NULL,
	"material_id" uuid NOT NULL,
	"counted_qty" numeric NOT NULL,
	"book_qty" numeric,
	"difference_id" uuid,
	CONSTRAINT "stock_count_lines_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "stock_count_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stock_counts" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"date" date NOT NULL,
	"state" text DEFAULT 'submitted' NOT NULL,
	"is_at_day_end" boolean NOT NULL,
	"counted_by" uuid NOT NULL,
	"counted_at" timestamp (3) with time zone NOT NULL,
	"decided_by" uuid,
	"decided_at" timestamp (3) with time zone,
	"rejection_reason" text,
	CONSTRAINT "stock_counts_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "stock_counts_state_check" CHECK ("stock_counts"."state" in ('submitted', 'approved', 'rejected'))
);
--> statement-breakpoint
ALTER TABLE "stock_counts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "stock_transactions" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"material_id" uuid NOT NULL,
	"seq" integer NOT NULL,
	"kind" text NOT NULL,
	"purpose" text,
	"qty" numeric NOT NULL,
	"date" date NOT NULL,
	"rate" numeric,
	"value" numeric NOT NULL,
	"cost_adjustment" numeric DEFAULT '0' NOT NULL,
	"vendor_id" uuid,
	"quality_grade" text,
	"delivery_note" text,
	"to_party_id" uuid,
	"boq_item_id" uuid,
	"remarks" text,
	"photo_ids" uuid[] DEFAULT '{}' NOT NULL,
	"corrects_id" uuid,
	"cancelled_at" timestamp (3) with time zone,
	"cancelled_by" uuid,
	"cancel_reason" text,
	"created_by" uuid NOT NULL,
	"captured_at" timestamp (3) with time zone NOT NULL,
	"is_clock_ahead" boolean DEFAULT false NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "stock_transactions_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "stock_transactions_kind_check" CHECK ("stock_transactions"."kind" in ('receive', 'issue', 'return', 'wastage')),
	CONSTRAINT "stock_transactions_purpose_check" CHECK ("stock_transactions"."purpose" in ('opening', 'count', 'siteWastage')),
	CONSTRAINT "stock_transactions_quality_grade_check" CHECK ("stock_transactions"."quality_grade" in ('A', 'B', 'reject'))
);
--> statement-breakpoint
ALTER TABLE "stock_transactions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sync_receipts" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"revision" integer,
	"sent_by" uuid NOT NULL,
	"device_id" text NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"record_id" uuid,
	"problem" jsonb,
	CONSTRAINT "sync_receipts_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "sync_receipts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "bids" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"tender_id" uuid NOT NULL,
	"party_id" uuid NOT NULL,
	"rates" jsonb NOT NULL,
	CONSTRAINT "bids_company_id_tender_id_party_id_pk" PRIMARY KEY("company_id","tender_id","party_id")
);
--> statement-breakpoint
ALTER TABLE "bids" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "tender_lines" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"tender_id" uuid NOT NULL,
	"boq_item_id" uuid NOT NULL,
	"qty" numeric NOT NULL,
	CONSTRAINT "tender_lines_company_id_tender_id_boq_item_id_pk" PRIMARY KEY("company_id","tender_id","boq_item_id")
);
--> statement-breakpoint
ALTER TABLE "tender_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "tenders" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"title" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"work_order_id" uuid,
	"awarded_to" uuid,
	"awarded_by" uuid,
	"awarded_at" timestamp (3) with time zone,
	"award_reason" text,
	CONSTRAINT "tenders_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "tenders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "pay_terms" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"worker_id" uuid NOT NULL,
	"starts_on" date,
	"ends_before" date,
	"kind" text NOT NULL,
	"rate" numeric NOT NULL,
	"paid_by" text NOT NULL,
	CONSTRAINT "pay_terms_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "pay_terms_kind_check" CHECK ("pay_terms"."kind" in ('muster', 'piece')),
	CONSTRAINT "pay_terms_paid_by_check" CHECK ("pay_terms"."paid_by" in ('company', 'contractor'))
);
--> statement-breakpoint
ALTER TABLE "pay_terms" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "workers" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"party_id" uuid NOT NULL,
	"contractor_id" uuid,
	"trade" text,
	"joined_at" date NOT NULL,
	"left_at" date,
	"past_stints" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"is_erased" boolean DEFAULT false NOT NULL,
	CONSTRAINT "workers_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "workers_companyId_partyId_unique" UNIQUE("company_id","party_id")
);
--> statement-breakpoint
ALTER TABLE "workers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "work_order_lines" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"work_order_id" uuid NOT NULL,
	"boq_item_id" uuid NOT NULL,
	"qty" numeric NOT NULL,
	"rate" numeric NOT NULL,
	"amount" numeric NOT NULL,
	"billed_qty" numeric DEFAULT '0' NOT NULL,
	"billed_amount" numeric NOT NULL,
	"pending_qty" numeric DEFAULT '0' NOT NULL,
	CONSTRAINT "work_order_lines_company_id_work_order_id_boq_item_id_pk" PRIMARY KEY("company_id","work_order_id","boq_item_id"),
	CONSTRAINT "work_order_lines_billed_within_order" CHECK ("work_order_lines"."billed_qty" >= 0 and "work_order_lines"."pending_qty" >= 0 and "work_order_lines"."billed_qty" + "work_order_lines"."pending_qty" <= "work_order_lines"."qty")
);
--> statement-breakpoint
ALTER TABLE "work_order_lines" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "work_orders" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"party_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"title" text,
	"amount" numeric DEFAULT '0' NOT NULL,
	"billed_amount" numeric DEFAULT '0' NOT NULL,
	"is_closed" boolean DEFAULT false NOT NULL,
	"state" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"verified_by" uuid,
	"approved_by" uuid,
	"steps" jsonb NOT NULL,
	CONSTRAINT "work_orders_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "work_orders_state_check" CHECK ("work_orders"."state" in ('draft', 'verified', 'approved', 'posted', 'rejected', 'offset'))
);
--> statement-breakpoint
ALTER TABLE "work_orders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "activity" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"actor_id" uuid NOT NULL,
	"subject_id" uuid,
	"before" text,
	"after" text,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "activity_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "activity" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"overtime_factor" numeric DEFAULT '1.5' NOT NULL,
	"day_hours" numeric DEFAULT '8' NOT NULL,
	"recovery_cap_pct" numeric DEFAULT '100' NOT NULL,
	"tax_name" text,
	"withholding_name" text,
	"payout_fee" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "companies" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"company_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"route" text NOT NULL,
	"key" text NOT NULL,
	"fingerprint" text NOT NULL,
	"answer" json,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_company_id_user_id_route_key_pk" PRIMARY KEY("company_id","user_id","route","key")
);
--> statement-breakpoint
ALTER TABLE "idempotency_keys" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "members" (
	"company_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"role" text NOT NULL,
	"party_id" uuid,
	"joined_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone,
	"is_in_doubt" boolean DEFAULT false NOT NULL,
	CONSTRAINT "members_company_id_id_pk" PRIMARY KEY("company_id","id"),
	CONSTRAINT "members_role_check" CHECK ("members"."role" in ('admin', 'engineer', 'storekeeper', 'supervisor', 'contractor'))
);
--> statement-breakpoint
ALTER TABLE "members" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"company_id" uuid,
	"device_label" text,
	"device_secret_digest" text,
	"salt" uuid DEFAULT gen_random_uuid() NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"refreshed_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"confirmed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sheet_imports" (
	"company_id" uuid DEFAULT current_setting('plinthbook.company_id')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"target_id" uuid NOT NULL,
	"sheet_hash" text NOT NULL,
	"items_hash" text NOT NULL,
	"items" json,
	"item_count" integer NOT NULL,
	"skipped_rows" integer[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"committed_at" timestamp (3) with time zone,
	CONSTRAINT "sheet_imports_company_id_id_pk" PRIMARY KEY("company_id","id")
);
--> statement-breakpoint
ALTER TABLE "sheet_imports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "credentials" ADD CONSTRAINT "credentials_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "advance_recoveries" ADD CONSTRAINT "advance_recoveries_advance_id_fk" FOREIGN KEY ("company_id","advance_id") REFERENCES "public"."advances"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "advances" ADD CONSTRAINT "advances_project_id_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "advances" ADD CONSTRAINT "advances_party_id_fk" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_choices" ADD CONSTRAINT "alert_choices_id_fk" FOREIGN KEY ("company_id","id") REFERENCES "public"."members"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_project_id_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attendance" ADD CONSTRAINT "attendance_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "beneficiaries" ADD CONSTRAINT "beneficiaries_party_id_fk" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_lines" ADD CONSTRAINT "bill_lines_bill_id_fk" FOREIGN KEY ("company_id","bill_id") REFERENCES "public"."bills"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_lines" ADD CONSTRAINT "bill_lines_boq_item_id_fk" FOREIGN KEY ("company_id","boq_item_id") REFERENCES "public"."boq_items"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_receipts" ADD CONSTRAINT "bill_receipts_bill_id_fk" FOREIGN KEY ("company_id","bill_id") REFERENCES "public"."bills"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_receipts" ADD CONSTRAINT "bill_receipts_receipt_id_fk" FOREIGN KEY ("company_id","receipt_id") REFERENCES "public"."stock_transactions"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_project_id_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_party_id_fk" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_work_order_id_fk" FOREIGN KEY ("company_id","work_order_id") REFERENCES "public"."work_orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "boq_items" ADD CONSTRAINT "boq_items_project_id_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "budget_splits" ADD CONSTRAINT "budget_splits_project_id_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_orders" ADD CONSTRAINT "change_orders_work_order_id_fk" FOREIGN KEY ("company_id","work_order_id") REFERENCES "public"."work_orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_orders" ADD CONSTRAINT "change_orders_project_id_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_orders" ADD CONSTRAINT "change_orders_party_id_fk" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "variation_lines" ADD CONSTRAINT "variation_lines_change_order_id_fk" FOREIGN KEY ("company_id","change_order_id") REFERENCES "public"."change_orders"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "variation_lines" ADD CONSTRAINT "variation_lines_boq_item_id_fk" FOREIGN KEY ("company_id","boq_item_id") REFERENCES "public"."boq_items"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "client_receipts" ADD CONSTRAINT "client_receipts_project_id_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "debit_notes" ADD CONSTRAINT "debit_notes_project_id_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "debit_notes" ADD CONSTRAINT "debit_notes_party_id_fk" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "field_notes" ADD CONSTRAINT "field_notes_project_id_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "field_notes" ADD CONSTRAINT "field_notes_party_id_fk" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_events" ADD CONSTRAINT "note_events_note_id_fk" FOREIGN KEY ("company_id","note_id") REFERENCES "public"."field_notes"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "note_events" ADD CONSTRAINT "note_events_party_id_fk" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incentive_shares" ADD CONSTRAINT "incentive_shares_incentive_id_fk" FOREIGN KEY ("company_id","incentive_id") REFERENCES "public"."incentives"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incentive_shares" ADD CONSTRAINT "incentive_shares_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incentives" ADD CONSTRAINT "incentives_project_id_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incentives" ADD CONSTRAINT "incentives_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "incentives" ADD CONSTRAINT "incentives_party_id_fk" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "indent_fills" ADD CONSTRAINT "indent_fills_line_id_fk" FOREIGN KEY ("company_id","line_id") REFERENCES "public"."indent_lines"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "indent_fills" ADD CONSTRAINT "indent_fills_receipt_id_fk" FOREIGN KEY ("company_id","receipt_id") REFERENCES "public"."stock_transactions"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "indent_lines" ADD CONSTRAINT "indent_lines_indent_id_fk" FOREIGN KEY ("company_id","indent_id") REFERENCES "public"."indents"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "indent_lines" ADD CONSTRAINT "indent_lines_material_id_fk" FOREIGN KEY ("company_id","material_id") REFERENCES "public"."materials"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "indents" ADD CONSTRAINT "indents_project_id_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_project_id_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_party_id_fk" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_party_id_fk" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opening_balances" ADD CONSTRAINT "opening_balances_project_id_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "opening_balances" ADD CONSTRAINT "opening_balances_party_id_fk" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_project_id_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_party_id_fk" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_batch_id_fk" FOREIGN KEY ("company_id","batch_id") REFERENCES "public"."payout_batches"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "arrears" ADD CONSTRAINT "arrears_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "arrears" ADD CONSTRAINT "arrears_corrects_run_id_fk" FOREIGN KEY ("company_id","corrects_run_id") REFERENCES "public"."payroll_runs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "arrears" ADD CONSTRAINT "arrears_payroll_run_id_fk" FOREIGN KEY ("company_id","payroll_run_id") REFERENCES "public"."payroll_runs"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payroll_lines" ADD CONSTRAINT "payroll_lines_run_id_fk" FOREIGN KEY ("company_id","run_id") REFERENCES "public"."payroll_runs"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payroll_runs" ADD CONSTRAINT "payroll_runs_project_id_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "piece_work" ADD CONSTRAINT "piece_work_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "piece_work" ADD CONSTRAINT "piece_work_boq_item_id_fk" FOREIGN KEY ("company_id","boq_item_id") REFERENCES "public"."boq_items"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress_entries" ADD CONSTRAINT "progress_entries_boq_item_id_fk" FOREIGN KEY ("company_id","boq_item_id") REFERENCES "public"."boq_items"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "progress_entries" ADD CONSTRAINT "progress_entries_party_id_fk" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "excess_charges" ADD CONSTRAINT "excess_charges_material_id_fk" FOREIGN KEY ("company_id","material_id") REFERENCES "public"."materials"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "excess_charges" ADD CONSTRAINT "excess_charges_debit_note_id_fk" FOREIGN KEY ("company_id","debit_note_id") REFERENCES "public"."debit_notes"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_checks" ADD CONSTRAINT "item_checks_boq_item_id_fk" FOREIGN KEY ("company_id","boq_item_id") REFERENCES "public"."boq_items"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "item_checks" ADD CONSTRAINT "item_checks_field_note_id_fk" FOREIGN KEY ("company_id","field_note_id") REFERENCES "public"."field_notes"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "norms" ADD CONSTRAINT "norms_boq_item_id_fk" FOREIGN KEY ("company_id","boq_item_id") REFERENCES "public"."boq_items"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "norms" ADD CONSTRAINT "norms_material_id_fk" FOREIGN KEY ("company_id","material_id") REFERENCES "public"."materials"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_deliveries" ADD CONSTRAINT "report_deliveries_schedule_id_fk" FOREIGN KEY ("company_id","schedule_id") REFERENCES "public"."report_schedules"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report_schedules" ADD CONSTRAINT "report_schedules_project_id_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_project_id_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_count_lines" ADD CONSTRAINT "stock_count_lines_count_id_fk" FOREIGN KEY ("company_id","count_id") REFERENCES "public"."stock_counts"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_count_lines" ADD CONSTRAINT "stock_count_lines_material_id_fk" FOREIGN KEY ("company_id","material_id") REFERENCES "public"."materials"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_counts" ADD CONSTRAINT "stock_counts_project_id_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_transactions" ADD CONSTRAINT "stock_transactions_material_id_fk" FOREIGN KEY ("company_id","material_id") REFERENCES "public"."materials"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_transactions" ADD CONSTRAINT "stock_transactions_vendor_id_fk" FOREIGN KEY ("company_id","vendor_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_transactions" ADD CONSTRAINT "stock_transactions_to_party_id_fk" FOREIGN KEY ("company_id","to_party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_transactions" ADD CONSTRAINT "stock_transactions_boq_item_id_fk" FOREIGN KEY ("company_id","boq_item_id") REFERENCES "public"."boq_items"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bids" ADD CONSTRAINT "bids_tender_id_fk" FOREIGN KEY ("company_id","tender_id") REFERENCES "public"."tenders"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bids" ADD CONSTRAINT "bids_party_id_fk" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tender_lines" ADD CONSTRAINT "tender_lines_tender_id_fk" FOREIGN KEY ("company_id","tender_id") REFERENCES "public"."tenders"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tender_lines" ADD CONSTRAINT "tender_lines_boq_item_id_fk" FOREIGN KEY ("company_id","boq_item_id") REFERENCES "public"."boq_items"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tenders" ADD CONSTRAINT "tenders_project_id_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tenders" ADD CONSTRAINT "tenders_work_order_id_fk" FOREIGN KEY ("company_id","work_order_id") REFERENCES "public"."work_orders"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tenders" ADD CONSTRAINT "tenders_awarded_to_fk" FOREIGN KEY ("company_id","awarded_to") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pay_terms" ADD CONSTRAINT "pay_terms_worker_id_fk" FOREIGN KEY ("company_id","worker_id") REFERENCES "public"."workers"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workers" ADD CONSTRAINT "workers_project_id_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workers" ADD CONSTRAINT "workers_party_id_fk" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "workers" ADD CONSTRAINT "workers_contractor_id_fk" FOREIGN KEY ("company_id","contractor_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_order_lines" ADD CONSTRAINT "work_order_lines_work_order_id_fk" FOREIGN KEY ("company_id","work_order_id") REFERENCES "public"."work_orders"("company_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_order_lines" ADD CONSTRAINT "work_order_lines_boq_item_id_fk" FOREIGN KEY ("company_id","boq_item_id") REFERENCES "public"."boq_items"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_project_id_fk" FOREIGN KEY ("company_id","project_id") REFERENCES "public"."projects"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "work_orders" ADD CONSTRAINT "work_orders_party_id_fk" FOREIGN KEY ("company_id","party_id") REFERENCES "public"."parties"("company_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_id_users_id_fk" FOREIGN KEY ("id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "advance_recoveries_company_id_ref_id_party_id_index" ON "advance_recoveries" USING btree ("company_id","ref_id","party_id");--> statement-breakpoint
CREATE INDEX "advances_company_id_project_id_date_id_index" ON "advances" USING btree ("company_id","project_id","date","id");--> statement-breakpoint
CREATE INDEX "advances_company_id_party_id_index" ON "advances" USING btree ("company_id","party_id");--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_open_cause" ON "alerts" USING btree ("company_id","ref_id","kind") WHERE "alerts"."settled_at" is null;--> statement-breakpoint
CREATE INDEX "alerts_company_id_ref_id_index" ON "alerts" USING btree ("company_id","ref_id");--> statement-breakpoint
CREATE INDEX "alerts_company_id_created_at_id_index" ON "alerts" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "alerts_unmailed" ON "alerts" USING btree ("created_at") WHERE "alerts"."mailed_at" is null;--> statement-breakpoint
CREATE INDEX "attendance_company_id_project_id_date_id_index" ON "attendance" USING btree ("company_id","project_id","date","id");--> statement-breakpoint
CREATE INDEX "attendance_unrun" ON "attendance" USING btree ("company_id","project_id","worker_id") WHERE "attendance"."payroll_run_id" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "bill_receipts_billed_once" ON "bill_receipts" USING btree ("company_id","receipt_id") WHERE not "bill_receipts"."is_freed";--> statement-breakpoint
CREATE INDEX "bills_company_id_project_id_created_at_id_index" ON "bills" USING btree ("company_id","project_id","created_at","id");--> statement-breakpoint
CREATE INDEX "bills_company_id_party_id_index" ON "bills" USING btree ("company_id","party_id");--> statement-breakpoint
CREATE INDEX "boq_items_company_id_project_id_position_id_index" ON "boq_items" USING btree ("company_id","project_id","position","id");--> statement-breakpoint
CREATE INDEX "accruals_company_id_subject_id_index" ON "accruals" USING btree ("company_id","subject_id");--> statement-breakpoint
CREATE INDEX "accruals_company_id_project_id_index" ON "accruals" USING btree ("company_id","project_id");--> statement-breakpoint
CREATE INDEX "stale_accruals_company_id_index" ON "stale_accruals" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "change_orders_company_id_project_id_created_at_id_index" ON "change_orders" USING btree ("company_id","project_id","created_at","id");--> statement-breakpoint
CREATE INDEX "variation_lines_company_id_boq_item_id_index" ON "variation_lines" USING btree ("company_id","boq_item_id");--> statement-breakpoint
CREATE INDEX "client_receipts_company_id_project_id_date_id_index" ON "client_receipts" USING btree ("company_id","project_id","date","id");--> statement-breakpoint
CREATE INDEX "debit_notes_company_id_project_id_created_at_id_index" ON "debit_notes" USING btree ("company_id","project_id","created_at","id");--> statement-breakpoint
CREATE INDEX "field_notes_company_id_project_id_captured_at_id_index" ON "field_notes" USING btree ("company_id","project_id","captured_at","id");--> statement-breakpoint
CREATE INDEX "field_notes_company_id_party_id_captured_at_id_index" ON "field_notes" USING btree ("company_id","party_id","captured_at","id");--> statement-breakpoint
CREATE INDEX "field_notes_unresolved_index" ON "field_notes" USING btree ("due_date") WHERE "field_notes"."state" in ('open', 'assigned');--> statement-breakpoint
CREATE INDEX "note_events_company_id_note_id_id_index" ON "note_events" USING btree ("company_id","note_id","id");--> statement-breakpoint
CREATE INDEX "incentive_shares_company_id_incentive_id_index" ON "incentive_shares" USING btree ("company_id","incentive_id");--> statement-breakpoint
CREATE INDEX "incentive_shares_company_id_project_id_date_index" ON "incentive_shares" USING btree ("company_id","project_id","date");--> statement-breakpoint
CREATE INDEX "incentive_shares_company_id_worker_id_index" ON "incentive_shares" USING btree ("company_id","worker_id");--> statement-breakpoint
CREATE INDEX "incentives_company_id_project_id_date_id_index" ON "incentives" USING btree ("company_id","project_id","date","id");--> statement-breakpoint
CREATE INDEX "indent_fills_company_id_line_id_index" ON "indent_fills" USING btree ("company_id","line_id");--> statement-breakpoint
CREATE INDEX "indent_fills_company_id_receipt_id_index" ON "indent_fills" USING btree ("company_id","receipt_id");--> statement-breakpoint
CREATE INDEX "indent_lines_company_id_indent_id_index" ON "indent_lines" USING btree ("company_id","indent_id");--> statement-breakpoint
CREATE INDEX "indent_lines_company_id_material_id_index" ON "indent_lines" USING btree ("company_id","material_id");--> statement-breakpoint
CREATE UNIQUE INDEX "indents_company_id_project_id_number_index" ON "indents" USING btree ("company_id","project_id","number");--> statement-breakpoint
CREATE UNIQUE INDEX "ledger_entries_chain_order" ON "ledger_entries" USING btree ("company_id","seq");--> statement-breakpoint
CREATE INDEX "ledger_entries_company_id_party_id_seq_index" ON "ledger_entries" USING btree ("company_id","party_id","seq");--> statement-breakpoint
CREATE INDEX "ledger_entries_company_id_project_id_seq_index" ON "ledger_entries" USING btree ("company_id","project_id","seq");--> statement-breakpoint
CREATE INDEX "ledger_entries_company_id_ref_id_party_id_index" ON "ledger_entries" USING btree ("company_id","ref_id","party_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_company_id_reverses_id_index" ON "ledger_entries" USING btree ("company_id","reverses_id") WHERE "ledger_entries"."reverses_id" is not null;--> statement-breakpoint
CREATE INDEX "letters_address_digest_index" ON "letters" USING btree ("address_digest");--> statement-breakpoint
CREATE INDEX "invites_created_by_index" ON "invites" USING btree ("created_by");--> statement-breakpoint
CREATE INDEX "opening_balances_by_project" ON "opening_balances" USING btree ("company_id","project_id","created_at","id");--> statement-breakpoint
CREATE INDEX "parties_company_id_name_id_index" ON "parties" USING btree ("company_id","name","id");--> statement-breakpoint
CREATE INDEX "payout_batches_company_id_created_at_id_index" ON "payout_batches" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "payouts_pay_wages_once" ON "payouts" USING btree ("company_id","payroll_run_id","party_id") WHERE "payouts"."state" <> 'failed' and "payouts"."returned_at" is null;--> statement-breakpoint
CREATE INDEX "payouts_company_id_project_id_created_at_id_index" ON "payouts" USING btree ("company_id","project_id","created_at","id");--> statement-breakpoint
CREATE INDEX "payouts_company_id_party_id_index" ON "payouts" USING btree ("company_id","party_id");--> statement-breakpoint
CREATE INDEX "payouts_company_id_batch_id_index" ON "payouts" USING btree ("company_id","batch_id");--> statement-breakpoint
CREATE INDEX "payouts_in_flight" ON "payouts" USING btree ("company_id","party_id") WHERE "payouts"."state" in ('pending', 'processing');--> statement-breakpoint
CREATE INDEX "arrears_company_id_corrects_run_id_worker_id_index" ON "arrears" USING btree ("company_id","corrects_run_id","worker_id");--> statement-breakpoint
CREATE INDEX "arrears_company_id_payroll_run_id_project_id_index" ON "arrears" USING btree ("company_id","payroll_run_id","project_id");--> statement-breakpoint
CREATE INDEX "payroll_runs_company_id_project_id_to_id_index" ON "payroll_runs" USING btree ("company_id","project_id","to","id");--> statement-breakpoint
CREATE INDEX "photos_unattached_index" ON "photos" USING btree ("uploaded_at") WHERE "photos"."record_id" is null;--> statement-breakpoint
CREATE INDEX "piece_work_company_id_project_id_date_id_index" ON "piece_work" USING btree ("company_id","project_id","date","id");--> statement-breakpoint
CREATE INDEX "piece_work_company_id_worker_id_date_index" ON "piece_work" USING btree ("company_id","worker_id","date");--> statement-breakpoint
CREATE INDEX "piece_work_company_id_boq_item_id_index" ON "piece_work" USING btree ("company_id","boq_item_id");--> statement-breakpoint
CREATE INDEX "piece_work_unrun" ON "piece_work" USING btree ("company_id","project_id","date") WHERE "piece_work"."payroll_run_id" is null;--> statement-breakpoint
CREATE INDEX "progress_entries_company_id_project_id_date_id_index" ON "progress_entries" USING btree ("company_id","project_id","date","id");--> statement-breakpoint
CREATE INDEX "progress_entries_company_id_boq_item_id_index" ON "progress_entries" USING btree ("company_id","boq_item_id");--> statement-breakpoint
CREATE INDEX "progress_entries_company_id_party_id_index" ON "progress_entries" USING btree ("company_id","party_id");--> statement-breakpoint
CREATE UNIQUE INDEX "excess_charges_company_id_debit_note_id_index" ON "excess_charges" USING btree ("company_id","debit_note_id");--> statement-breakpoint
CREATE INDEX "item_checks_company_id_boq_item_id_index" ON "item_checks" USING btree ("company_id","boq_item_id");--> statement-breakpoint
CREATE INDEX "item_checks_company_id_project_id_checked_at_index" ON "item_checks" USING btree ("company_id","project_id","checked_at");--> statement-breakpoint
CREATE UNIQUE INDEX "norms_company_id_boq_item_id_material_id_index" ON "norms" USING btree ("company_id","boq_item_id","material_id");--> statement-breakpoint
CREATE INDEX "norms_company_id_project_id_index" ON "norms" USING btree ("company_id","project_id");--> statement-breakpoint
CREATE INDEX "report_schedules_next_period_end_index" ON "report_schedules" USING btree ("next_period_end");--> statement-breakpoint
CREATE INDEX "report_templates_company_id_name_id_index" ON "report_templates" USING btree ("company_id","name","id");--> statement-breakpoint
CREATE INDEX "materials_company_id_project_id_name_id_index" ON "materials" USING btree ("company_id","project_id","name","id");--> statement-breakpoint
CREATE UNIQUE INDEX "stock_count_lines_company_id_count_id_material_id_index" ON "stock_count_lines" USING btree ("company_id","count_id","material_id");--> statement-breakpoint
CREATE INDEX "stock_count_lines_company_id_material_id_index" ON "stock_count_lines" USING btree ("company_id","material_id");--> statement-breakpoint
CREATE INDEX "stock_counts_company_id_project_id_date_id_index" ON "stock_counts" USING btree ("company_id","project_id","date","id");--> statement-breakpoint
CREATE INDEX "stock_transactions_company_id_project_id_date_id_index" ON "stock_transactions" USING btree ("company_id","project_id","date","id");--> statement-breakpoint
CREATE INDEX "stock_transactions_company_id_material_id_date_id_index" ON "stock_transactions" USING btree ("company_id","material_id","date","id");--> statement-breakpoint
CREATE INDEX "stock_transactions_company_id_boq_item_id_index" ON "stock_transactions" USING btree ("company_id","boq_item_id") WHERE "stock_transactions"."boq_item_id" is not null;--> statement-breakpoint
CREATE INDEX "stock_transactions_company_id_vendor_id_index" ON "stock_transactions" USING btree ("company_id","vendor_id") WHERE "stock_transactions"."vendor_id" is not null;--> statement-breakpoint
CREATE INDEX "stock_transactions_company_id_to_party_id_index" ON "stock_transactions" USING btree ("company_id","to_party_id") WHERE "stock_transactions"."to_party_id" is not null;--> statement-breakpoint
CREATE INDEX "stock_transactions_delivered" ON "stock_transactions" USING btree ("company_id","project_id","vendor_id","quality_grade","value") WHERE "stock_transactions"."vendor_id" is not null and "stock_transactions"."cancelled_at" is null;--> statement-breakpoint
CREATE INDEX "tender_lines_company_id_boq_item_id_index" ON "tender_lines" USING btree ("company_id","boq_item_id");--> statement-breakpoint
CREATE INDEX "tenders_company_id_project_id_created_at_id_index" ON "tenders" USING btree ("company_id","project_id","created_at","id");--> statement-breakpoint
CREATE INDEX "pay_terms_company_id_worker_id_index" ON "pay_terms" USING btree ("company_id","worker_id");--> statement-breakpoint
CREATE INDEX "workers_company_id_project_id_index" ON "workers" USING btree ("company_id","project_id");--> statement-breakpoint
CREATE INDEX "work_order_lines_company_id_boq_item_id_index" ON "work_order_lines" USING btree ("company_id","boq_item_id");--> statement-breakpoint
CREATE INDEX "work_orders_company_id_project_id_created_at_id_index" ON "work_orders" USING btree ("company_id","project_id","created_at","id");--> statement-breakpoint
CREATE INDEX "activity_company_id_at_id_index" ON "activity" USING btree ("company_id","at","id");--> statement-breakpoint
CREATE INDEX "members_id_index" ON "members" USING btree ("id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sheet_imports_company_id_target_id_index" ON "sheet_imports" USING btree ("company_id","target_id");--> statement-breakpoint
CREATE POLICY "own_company" ON "advance_recoveries" AS PERMISSIVE FOR ALL TO public USING ("advance_recoveries"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "advances" AS PERMISSIVE FOR ALL TO public USING ("advances"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "alert_choices" AS PERMISSIVE FOR ALL TO public USING ("alert_choices"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "alerts" AS PERMISSIVE FOR ALL TO public USING ("alerts"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "attendance" AS PERMISSIVE FOR ALL TO public USING ("attendance"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "beneficiaries" AS PERMISSIVE FOR ALL TO public USING ("beneficiaries"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "paying_accounts" AS PERMISSIVE FOR ALL TO public USING ("paying_accounts"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "bill_lines" AS PERMISSIVE FOR ALL TO public USING ("bill_lines"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "bill_receipts" AS PERMISSIVE FOR ALL TO public USING ("bill_receipts"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "bills" AS PERMISSIVE FOR ALL TO public USING ("bills"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "boq_items" AS PERMISSIVE FOR ALL TO public USING ("boq_items"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "accruals" AS PERMISSIVE FOR ALL TO public USING ("accruals"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "budget_splits" AS PERMISSIVE FOR ALL TO public USING ("budget_splits"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "stale_accruals" AS PERMISSIVE FOR ALL TO public USING ("stale_accruals"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "change_orders" AS PERMISSIVE FOR ALL TO public USING ("change_orders"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "variation_lines" AS PERMISSIVE FOR ALL TO public USING ("variation_lines"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "client_receipts" AS PERMISSIVE FOR ALL TO public USING ("client_receipts"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "debit_notes" AS PERMISSIVE FOR ALL TO public USING ("debit_notes"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "field_notes" AS PERMISSIVE FOR ALL TO public USING ("field_notes"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "note_events" AS PERMISSIVE FOR ALL TO public USING ("note_events"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "incentive_shares" AS PERMISSIVE FOR ALL TO public USING ("incentive_shares"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "incentives" AS PERMISSIVE FOR ALL TO public USING ("incentives"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "indent_fills" AS PERMISSIVE FOR ALL TO public USING ("indent_fills"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "indent_lines" AS PERMISSIVE FOR ALL TO public USING ("indent_lines"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "indents" AS PERMISSIVE FOR ALL TO public USING ("indents"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "ledger_balances" AS PERMISSIVE FOR ALL TO public USING ("ledger_balances"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "ledger_entries" AS PERMISSIVE FOR ALL TO public USING ("ledger_entries"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "ledger_heads" AS PERMISSIVE FOR ALL TO public USING ("ledger_heads"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "ledger_reasons" AS PERMISSIVE FOR ALL TO public USING ("ledger_reasons"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "ledger_audits" AS PERMISSIVE FOR ALL TO public USING ("ledger_audits"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "post_only" ON "letters" AS PERMISSIVE FOR INSERT TO public WITH CHECK (true);--> statement-breakpoint
CREATE POLICY "own_company" ON "invites" AS PERMISSIVE FOR ALL TO public USING ("invites"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "opening_balances" AS PERMISSIVE FOR ALL TO public USING ("opening_balances"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "parties" AS PERMISSIVE FOR ALL TO public USING ("parties"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "payout_batches" AS PERMISSIVE FOR ALL TO public USING ("payout_batches"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "payout_quotes" AS PERMISSIVE FOR ALL TO public USING ("payout_quotes"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "payouts" AS PERMISSIVE FOR ALL TO public USING ("payouts"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "arrears" AS PERMISSIVE FOR ALL TO public USING ("arrears"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "payroll_lines" AS PERMISSIVE FOR ALL TO public USING ("payroll_lines"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "payroll_runs" AS PERMISSIVE FOR ALL TO public USING ("payroll_runs"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "photo_files" AS PERMISSIVE FOR ALL TO public USING ("photo_files"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "photos" AS PERMISSIVE FOR ALL TO public USING ("photos"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "piece_work" AS PERMISSIVE FOR ALL TO public USING ("piece_work"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "progress_entries" AS PERMISSIVE FOR ALL TO public USING ("progress_entries"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "progress_totals" AS PERMISSIVE FOR ALL TO public USING ("progress_totals"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "projects" AS PERMISSIVE FOR ALL TO public USING ("projects"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "excess_charges" AS PERMISSIVE FOR ALL TO public USING ("excess_charges"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "item_checks" AS PERMISSIVE FOR ALL TO public USING ("item_checks"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "norms" AS PERMISSIVE FOR ALL TO public USING ("norms"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "report_deliveries" AS PERMISSIVE FOR ALL TO public USING ("report_deliveries"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "report_schedules" AS PERMISSIVE FOR ALL TO public USING ("report_schedules"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "report_templates" AS PERMISSIVE FOR ALL TO public USING ("report_templates"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "materials" AS PERMISSIVE FOR ALL TO public USING ("materials"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "stock_count_lines" AS PERMISSIVE FOR ALL TO public USING ("stock_count_lines"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "stock_counts" AS PERMISSIVE FOR ALL TO public USING ("stock_counts"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "stock_transactions" AS PERMISSIVE FOR ALL TO public USING ("stock_transactions"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "sync_receipts" AS PERMISSIVE FOR ALL TO public USING ("sync_receipts"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "bids" AS PERMISSIVE FOR ALL TO public USING ("bids"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "tender_lines" AS PERMISSIVE FOR ALL TO public USING ("tender_lines"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "tenders" AS PERMISSIVE FOR ALL TO public USING ("tenders"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "pay_terms" AS PERMISSIVE FOR ALL TO public USING ("pay_terms"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "workers" AS PERMISSIVE FOR ALL TO public USING ("workers"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "work_order_lines" AS PERMISSIVE FOR ALL TO public USING ("work_order_lines"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "work_orders" AS PERMISSIVE FOR ALL TO public USING ("work_orders"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "activity" AS PERMISSIVE FOR ALL TO public USING ("activity"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "companies" AS PERMISSIVE FOR ALL TO public USING ("companies"."id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "idempotency_keys" AS PERMISSIVE FOR ALL TO public USING ("idempotency_keys"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "members" AS PERMISSIVE FOR ALL TO public USING ("members"."company_id" = current_setting('plinthbook.company_id')::uuid);--> statement-breakpoint
CREATE POLICY "own_company" ON "users" AS PERMISSIVE FOR SELECT TO public USING (exists (select from members where members.id = "users"."id"));--> statement-breakpoint
CREATE POLICY "own_company" ON "sheet_imports" AS PERMISSIVE FOR ALL TO public USING ("sheet_imports"."company_id" = current_setting('plinthbook.company_id')::uuid);