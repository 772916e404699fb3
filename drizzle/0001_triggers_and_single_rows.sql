CREATE TRIGGER `entries_after_insert` AFTER INSERT ON `entries` BEGIN
	INSERT INTO monthly_totals (book_id, month, type, category_id, amount_minor, entry_count)
	VALUES (new.book_id, substr(new.date, 1, 7), new.type, new.category_id, new.amount_minor, 1)
	ON CONFLICT DO UPDATE SET amount_minor = amount_minor + excluded.amount_minor, entry_count = entry_count + 1;
END;
--> statement-breakpoint
CREATE TRIGGER `entries_after_delete` AFTER DELETE ON `entries` BEGIN
	UPDATE monthly_totals SET amount_minor = amount_minor - old.amount_minor, entry_count = entry_count - 1
	WHERE (book_id, month, type, category_id) = (old.book_id, substr(old.date, 1, 7), old.type, old.category_id);
	DELETE FROM monthly_totals
	WHERE (book_id, month, type, category_id, entry_count) = (old.book_id, substr(old.date, 1, 7), old.type, old.category_id, 0);
END;
--> statement-breakpoint
CREATE TRIGGER `entries_after_update` AFTER UPDATE OF book_id, type, amount_minor, date, category_id ON `entries` BEGIN
	UPDATE monthly_totals SET amount_minor = amount_minor - old.amount_minor, entry_count = entry_count - 1
	WHERE (book_id, month, type, category_id) = (old.book_id, substr(old.date, 1, 7), old.type, old.category_id);
	DELETE FROM monthly_totals
	WHERE (book_id, month, type, category_id, entry_count) = (old.book_id, substr(old.date, 1, 7), old.type, old.category_id, 0);
	INSERT INTO monthly_totals (book_id, month, type, category_id, amount_minor, entry_count)
	VALUES (new.book_id, substr(new.date, 1, 7), new.type, new.category_id, new.amount_minor, 1)
	ON CONFLICT DO UPDATE SET amount_minor = amount_minor + excluded.amount_minor, entry_count = entry_count + 1;
END;
--> statement-breakpoint
CREATE TRIGGER `due_payments_after_insert` AFTER INSERT ON `due_payments` BEGIN
	UPDATE dues SET paid_minor = paid_minor + new.amount_minor WHERE id = new.due_id;
END;
--> statement-breakpoint
CREATE TRIGGER `due_payments_after_delete` AFTER DELETE ON `due_payments` BEGIN
	UPDATE dues SET paid_minor = paid_minor - old.amount_minor WHERE id = old.due_id;
END;
--> statement-breakpoint
INSERT INTO `settings` (id) VALUES (1);
--> statement-breakpoint
INSERT INTO `lock_state` (id) VALUES (1);
--> statement-breakpoint
INSERT INTO `pro_state` (id) VALUES (1);
