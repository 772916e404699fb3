CREATE INDEX `open_dues_by_due_date` ON `dues` (`book_id`,`direction`,`due_date`) WHERE "dues"."paid_minor" < "dues"."amount_minor";
--> statement-breakpoint
DROP TABLE `monthly_totals`;
--> statement-breakpoint
CREATE TABLE `monthly_totals` (
	`book_id` text NOT NULL,
	`month` text NOT NULL,
	`type` text NOT NULL,
	`category_id` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`entry_count` integer NOT NULL,
	PRIMARY KEY(`book_id`, `month`, `type`, `category_id`)
) WITHOUT ROWID;
--> statement-breakpoint
INSERT INTO `monthly_totals` (book_id, month, type, category_id, amount_minor, entry_count)
SELECT book_id, substr(date, 1, 7), type, category_id, sum(amount_minor), count(*)
FROM `entries`
GROUP BY book_id, substr(date, 1, 7), type, category_id;
