CREATE TABLE `dose_events` (
	`id` text PRIMARY KEY NOT NULL,
	`item_id` text NOT NULL,
	`profile_id` text NOT NULL,
	`date` text NOT NULL,
	`time` text NOT NULL,
	`item_name` text NOT NULL,
	`dose_text` text NOT NULL,
	`is_as_needed` integer DEFAULT false NOT NULL,
	`state` text NOT NULL,
	`acted_at` integer,
	`snooze_count` integer DEFAULT 0 NOT NULL,
	`snoozed_until` integer,
	`is_deducted_from_supply` integer DEFAULT false NOT NULL,
	`response_keys` text DEFAULT '[]' NOT NULL,
	`zone_change_effect` text,
	FOREIGN KEY (`item_id`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `dose_events_item_date_time` ON `dose_events` (`item_id`,`date`,`time`);--> statement-breakpoint
CREATE INDEX `dose_events_item_state_acted_at` ON `dose_events` (`item_id`,`state`,`acted_at`);--> statement-breakpoint
CREATE INDEX `dose_events_profile_date_time` ON `dose_events` (`profile_id`,`date`,`time`);--> statement-breakpoint
CREATE INDEX `dose_events_state_date` ON `dose_events` (`state`,`date`);--> statement-breakpoint
CREATE TABLE `schedule_zone` (
	`id` integer PRIMARY KEY NOT NULL,
	`time_zone` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `zone_change_notices` (
	`profile_id` text PRIMARY KEY NOT NULL,
	`previous_time_zone` text NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`name` text NOT NULL,
	`label_record_id` text,
	`dose_text` text NOT NULL,
	`is_as_needed` integer NOT NULL,
	`times` text NOT NULL,
	`days_of_week` text NOT NULL,
	`interval_days` integer,
	`course_start` text,
	`course_end` text,
	`course_dose_count` integer,
	`last_day_dose_count` integer,
	`scheduled_from` text NOT NULL,
	`reminders_on` integer NOT NULL,
	`notes` text NOT NULL,
	`lot` text,
	`expiry_date` text,
	`supply_count` integer,
	`supply_counted_at` integer,
	`refill_notice_at` integer,
	`archived` integer NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`label_record_id`) REFERENCES `label_records`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `items_profile` ON `items` (`profile_id`);--> statement-breakpoint
CREATE TABLE `label_records` (
	`id` text PRIMARY KEY NOT NULL,
	`summary` text NOT NULL,
	`quotes` text NOT NULL,
	`fetched_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `allergies` (
	`id` text PRIMARY KEY NOT NULL,
	`profile_id` text NOT NULL,
	`name` text NOT NULL,
	`normalized` text NOT NULL,
	FOREIGN KEY (`profile_id`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `allergies_profile_normalized` ON `allergies` (`profile_id`,`normalized`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`is_primary` integer NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `reminder_settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`server_reminders` text NOT NULL,
	`is_lock_screen_on` integer NOT NULL,
	`has_asked_for_permission` integer NOT NULL,
	`has_asked_for_exact_alarms` integer NOT NULL,
	`planned_registration` text,
	`confirmed_registration` text,
	`may_be_on_server` integer NOT NULL,
	`deletion_confirmed_at` integer,
	`sync_failure` text,
	`has_scheduling_failed` integer NOT NULL,
	`last_outcome` text
);
