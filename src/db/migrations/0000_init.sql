CREATE TABLE `custom_foods` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`sync_status` text NOT NULL,
	`name` text NOT NULL,
	`brand` text,
	`is_drink` integer NOT NULL,
	`basis` text NOT NULL,
	`servings` text NOT NULL,
	`per_100` text NOT NULL,
	`carbs_exclude_fiber` integer NOT NULL,
	`barcode` text,
	`serving_size` real NOT NULL,
	`serving_unit` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `custom_foods_by_sync_status` ON `custom_foods` (`sync_status`);--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`sync_status` text NOT NULL,
	`date` text NOT NULL,
	`time` text,
	`meal` text NOT NULL,
	`food_id` text,
	`serving_label` text NOT NULL,
	`grams` real NOT NULL,
	`quantity` real NOT NULL,
	`created_at` integer NOT NULL,
	`food_snapshot` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `entries_by_date` ON `entries` (`date`,`created_at`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `entries_by_food` ON `entries` (`food_id`,`created_at`) WHERE deleted = 0;--> statement-breakpoint
CREATE INDEX `entries_by_sync_status` ON `entries` (`sync_status`);--> statement-breakpoint
CREATE TABLE `favorites` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`sync_status` text NOT NULL,
	`added_at` integer NOT NULL,
	`food_snapshot` text
);
--> statement-breakpoint
CREATE INDEX `favorites_by_sync_status` ON `favorites` (`sync_status`);--> statement-breakpoint
CREATE TABLE `goals` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`sync_status` text NOT NULL,
	`effective_date` text NOT NULL,
	`scope` text NOT NULL,
	`carbs` real NOT NULL,
	`net_carbs` real NOT NULL
);
--> statement-breakpoint
CREATE INDEX `goals_by_sync_status` ON `goals` (`sync_status`);--> statement-breakpoint
CREATE TABLE `presets` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`sync_status` text NOT NULL,
	`name` text NOT NULL,
	`items` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `presets_by_sync_status` ON `presets` (`sync_status`);--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`deleted` integer NOT NULL,
	`sync_status` text NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`account_id` text PRIMARY KEY NOT NULL,
	`cursor` integer NOT NULL
);
