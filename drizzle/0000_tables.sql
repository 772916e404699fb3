CREATE TABLE `books` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`currency` text NOT NULL,
	`color` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`invoice_prefix` text NOT NULL,
	`next_invoice_sequence` integer DEFAULT 1 NOT NULL,
	`created_at` text NOT NULL,
	CONSTRAINT "books_name" CHECK(length("books"."name") between 1 and 40)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `books_invoice_prefix_unique` ON `books` (`invoice_prefix`);--> statement-breakpoint
CREATE TABLE `categories` (
	`id` text PRIMARY KEY NOT NULL,
	`book_id` text NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`default_key` text,
	`icon` text NOT NULL,
	`color` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "categories_kind" CHECK("categories"."kind" in ('expense', 'income')),
	CONSTRAINT "categories_name" CHECK(length("categories"."name") between 1 and 30)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `categories_by_book` ON `categories` (`book_id`,`kind`,`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `categories_by_name` ON `categories` (`book_id`,`kind`,`name`);--> statement-breakpoint
CREATE TABLE `budgets` (
	`id` text PRIMARY KEY NOT NULL,
	`book_id` text NOT NULL,
	`category_id` text NOT NULL,
	`month` text NOT NULL,
	`limit_minor` integer NOT NULL,
	`alerted_at` text,
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`category_id`) REFERENCES `categories`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "budgets_limit" CHECK(typeof("budgets"."limit_minor") = 'integer' and "budgets"."limit_minor" >= 1)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `budgets_by_month` ON `budgets` (`book_id`,`month`,`category_id`);--> statement-breakpoint
CREATE TABLE `due_payments` (
	`payment_id` text NOT NULL,
	`due_id` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`date` text NOT NULL,
	`entry_id` text,
	`created_at` text NOT NULL,
	PRIMARY KEY(`payment_id`, `due_id`),
	FOREIGN KEY (`due_id`) REFERENCES `dues`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "due_payments_amount" CHECK(typeof("due_payments"."amount_minor") = 'integer' and "due_payments"."amount_minor" >= 1),
	CONSTRAINT "due_payments_date" CHECK(length("due_payments"."date") = 10 and "due_payments"."date" between '1970-01-01' and '2099-12-31')
);
--> statement-breakpoint
CREATE INDEX `due_payments_by_due` ON `due_payments` (`due_id`);--> statement-breakpoint
CREATE INDEX `due_payments_by_entry` ON `due_payments` (`entry_id`);--> statement-breakpoint
CREATE TABLE `dues` (
	`id` text PRIMARY KEY NOT NULL,
	`book_id` text NOT NULL,
	`direction` text NOT NULL,
	`party` text NOT NULL,
	`party_key` text NOT NULL,
	`contact` text NOT NULL,
	`note` text NOT NULL,
	`search_text` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`paid_minor` integer DEFAULT 0 NOT NULL,
	`date` text NOT NULL,
	`due_date` text NOT NULL,
	`invoice_id` text,
	`kept_entry_id` text,
	`created_at` text NOT NULL,
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`invoice_id`) REFERENCES `invoices`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`kept_entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "dues_direction" CHECK("dues"."direction" in ('owe', 'owed')),
	CONSTRAINT "dues_amount" CHECK(typeof("dues"."amount_minor") = 'integer' and "dues"."amount_minor" >= 1),
	CONSTRAINT "dues_paid" CHECK("dues"."paid_minor" between 0 and "dues"."amount_minor"),
	CONSTRAINT "dues_date" CHECK(length("dues"."date") = 10 and "dues"."date" between '1970-01-01' and '2099-12-31'),
	CONSTRAINT "dues_due_date" CHECK(length("dues"."due_date") = 10 and "dues"."due_date" between '1970-01-01' and '2099-12-31')
);
--> statement-breakpoint
CREATE UNIQUE INDEX `dues_invoice_id_unique` ON `dues` (`invoice_id`);--> statement-breakpoint
CREATE INDEX `dues_by_kept_entry` ON `dues` (`kept_entry_id`);--> statement-breakpoint
CREATE INDEX `dues_by_due_date` ON `dues` (`book_id`,`direction`,`due_date`);--> statement-breakpoint
CREATE INDEX `dues_by_party` ON `dues` (`book_id`,`party_key`);--> statement-breakpoint
CREATE TABLE `entries` (
	`sequence` integer PRIMARY KEY NOT NULL,
	`id` text NOT NULL,
	`book_id` text NOT NULL,
	`type` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`date` text NOT NULL,
	`category_id` text NOT NULL,
	`tags` text NOT NULL,
	`note` text NOT NULL,
	`search_text` text NOT NULL,
	`import_hash` integer,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`book_id`,`type`,`category_id`) REFERENCES `categories`(`book_id`,`kind`,`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "entries_amount" CHECK(typeof("entries"."amount_minor") = 'integer' and "entries"."amount_minor" >= 1),
	CONSTRAINT "entries_date" CHECK(length("entries"."date") = 10 and "entries"."date" between '1970-01-01' and '2099-12-31'),
	CONSTRAINT "entries_note" CHECK(length("entries"."note") between 0 and 200)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `entries_id_unique` ON `entries` (`id`);--> statement-breakpoint
CREATE INDEX `entries_by_date` ON `entries` (`book_id`,`date`,`sequence`,`type`,`category_id`,`amount_minor`,`search_text`);--> statement-breakpoint
CREATE TABLE `monthly_totals` (
	`book_id` text NOT NULL,
	`month` text NOT NULL,
	`type` text NOT NULL,
	`category_id` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`entry_count` integer NOT NULL,
	PRIMARY KEY(`book_id`, `month`, `type`, `category_id`)
);
--> statement-breakpoint
CREATE TABLE `invoice_lines` (
	`id` text PRIMARY KEY NOT NULL,
	`invoice_id` text NOT NULL,
	`line_index` integer NOT NULL,
	`description` text NOT NULL,
	`hsn_code` text NOT NULL,
	`quantity` text NOT NULL,
	`unit` text NOT NULL,
	`unit_price_minor` integer NOT NULL,
	`gst_rate` integer NOT NULL,
	FOREIGN KEY (`invoice_id`) REFERENCES `invoices`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "invoice_lines_quantity" CHECK(cast("invoice_lines"."quantity" as real) > 0),
	CONSTRAINT "invoice_lines_unit_price" CHECK(typeof("invoice_lines"."unit_price_minor") = 'integer' and "invoice_lines"."unit_price_minor" >= 0),
	CONSTRAINT "invoice_lines_gst_rate" CHECK("invoice_lines"."gst_rate" in (0, 3, 5, 12, 18, 28, 40))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `invoice_lines_by_invoice` ON `invoice_lines` (`invoice_id`,`line_index`);--> statement-breakpoint
CREATE TABLE `invoices` (
	`id` text PRIMARY KEY NOT NULL,
	`book_id` text NOT NULL,
	`status` text NOT NULL,
	`number` text,
	`seller` text,
	`date` text NOT NULL,
	`due_date` text,
	`client_name` text NOT NULL,
	`client_key` text NOT NULL,
	`client_gstin` text NOT NULL,
	`client_contact` text NOT NULL,
	`client_address` text NOT NULL,
	`client_state_code` text,
	`place_of_supply` text,
	`prices_include_gst` integer NOT NULL,
	`export_country` text NOT NULL,
	`export_with_igst` integer NOT NULL,
	`exchange_rate` text NOT NULL,
	`notes` text NOT NULL,
	`tax_type` text NOT NULL,
	`subtotal_minor` integer NOT NULL,
	`gst_minor` integer NOT NULL,
	`total_minor` integer NOT NULL,
	`created_at` text NOT NULL,
	FOREIGN KEY (`book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "invoices_status" CHECK("invoices"."status" in ('draft', 'issued', 'cancelled')),
	CONSTRAINT "invoices_tax_type" CHECK("invoices"."tax_type" in ('cgstSgst', 'igst', 'none')),
	CONSTRAINT "invoices_number" CHECK(("invoices"."status" = 'draft') = ("invoices"."number" is null)),
	CONSTRAINT "invoices_date" CHECK(length("invoices"."date") = 10 and "invoices"."date" between '1970-01-01' and '2099-12-31'),
	CONSTRAINT "invoices_total" CHECK("invoices"."total_minor" = "invoices"."subtotal_minor" + "invoices"."gst_minor")
);
--> statement-breakpoint
CREATE UNIQUE INDEX `invoices_number_unique` ON `invoices` (`number`);--> statement-breakpoint
CREATE INDEX `invoices_by_date` ON `invoices` (`book_id`,`date`);--> statement-breakpoint
CREATE TABLE `lock_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`pin_hash` text,
	`pin_salt` text DEFAULT '' NOT NULL,
	`failed_tries` integer DEFAULT 0 NOT NULL,
	`lock_until` text,
	`biometric_unlock` integer DEFAULT false NOT NULL,
	`hide_in_switcher` integer DEFAULT true NOT NULL,
	CONSTRAINT "lock_state_single_row" CHECK("lock_state"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE `pro_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`trial_started_at` text,
	`pro_active` integer DEFAULT false NOT NULL,
	CONSTRAINT "pro_state_single_row" CHECK("pro_state"."id" = 1)
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`active_book_id` text,
	`default_currency` text DEFAULT 'INR' NOT NULL,
	`theme` text DEFAULT 'system' NOT NULL,
	`language` text DEFAULT 'system' NOT NULL,
	`budget_alerts` integer DEFAULT true NOT NULL,
	`seller` text,
	`last_backup_at` text,
	FOREIGN KEY (`active_book_id`) REFERENCES `books`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "settings_single_row" CHECK("settings"."id" = 1)
);
