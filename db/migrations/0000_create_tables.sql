CREATE TABLE `chat_messages` (
	`id` text PRIMARY KEY NOT NULL,
	`profileId` text NOT NULL,
	`role` text NOT NULL,
	`text` text NOT NULL,
	`sourceRef` text,
	`label` text,
	`answer` text,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`profileId`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `chat_messages_profile` ON `chat_messages` (`profileId`);--> statement-breakpoint
CREATE TABLE `dose_events` (
	`id` text PRIMARY KEY NOT NULL,
	`itemId` text NOT NULL,
	`profileId` text NOT NULL,
	`date` text NOT NULL,
	`time` text NOT NULL,
	`itemName` text NOT NULL,
	`doseText` text NOT NULL,
	`isAsNeeded` integer DEFAULT false NOT NULL,
	`state` text NOT NULL,
	`actedAt` integer,
	`snoozeCount` integer DEFAULT 0 NOT NULL,
	`snoozedUntil` integer,
	`isDeductedFromSupply` integer DEFAULT false NOT NULL,
	`responseKeys` text DEFAULT '[]' NOT NULL,
	`zoneChangeEffect` text,
	FOREIGN KEY (`itemId`) REFERENCES `items`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `dose_events_item_date_time` ON `dose_events` (`itemId`,`date`,`time`);--> statement-breakpoint
CREATE INDEX `dose_events_item_state_acted_at` ON `dose_events` (`itemId`,`state`,`actedAt`);--> statement-breakpoint
CREATE INDEX `dose_events_profile_date_time` ON `dose_events` (`profileId`,`date`,`time`);--> statement-breakpoint
CREATE INDEX `dose_events_state_date` ON `dose_events` (`state`,`date`);--> statement-breakpoint
CREATE TABLE `schedule_zone` (
	`id` integer PRIMARY KEY NOT NULL,
	`timeZone` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `zone_change_notices` (
	`profileId` text PRIMARY KEY NOT NULL,
	`previousTimeZone` text NOT NULL,
	FOREIGN KEY (`profileId`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `items` (
	`id` text PRIMARY KEY NOT NULL,
	`profileId` text NOT NULL,
	`name` text NOT NULL,
	`labelRecordId` text,
	`doseText` text NOT NULL,
	`isAsNeeded` integer NOT NULL,
	`times` text NOT NULL,
	`daysOfWeek` text NOT NULL,
	`intervalDays` integer,
	`courseStart` text,
	`courseEnd` text,
	`courseDoseCount` integer,
	`lastDayDoseCount` integer,
	`scheduledFrom` text NOT NULL,
	`remindersOn` integer NOT NULL,
	`notes` text NOT NULL,
	`lot` text,
	`expiryDate` text,
	`supplyCount` integer,
	`supplyCountedAt` integer,
	`refillNoticeAt` integer,
	`archived` integer NOT NULL,
	`createdAt` integer NOT NULL,
	FOREIGN KEY (`profileId`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`labelRecordId`) REFERENCES `label_records`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `items_profile` ON `items` (`profileId`);--> statement-breakpoint
CREATE TABLE `label_records` (
	`id` text PRIMARY KEY NOT NULL,
	`summary` text NOT NULL,
	`quotes` text NOT NULL,
	`fetchedAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `linked_barcodes` (
	`gtin` text PRIMARY KEY NOT NULL,
	`labelRecordId` text NOT NULL,
	`product` text NOT NULL,
	FOREIGN KEY (`labelRecordId`) REFERENCES `label_records`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `allergies` (
	`id` text PRIMARY KEY NOT NULL,
	`profileId` text NOT NULL,
	`name` text NOT NULL,
	`normalized` text NOT NULL,
	FOREIGN KEY (`profileId`) REFERENCES `profiles`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `allergies_profile_normalized` ON `allergies` (`profileId`,`normalized`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`notes` text DEFAULT '' NOT NULL,
	`isPrimary` integer NOT NULL,
	`createdAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `recall_checks` (
	`labelRecordId` text PRIMARY KEY NOT NULL,
	`recalls` text NOT NULL,
	`dataDate` text,
	`checkedAt` integer,
	`failure` text,
	FOREIGN KEY (`labelRecordId`) REFERENCES `label_records`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `reminder_settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`serverReminders` text NOT NULL,
	`isLockScreenOn` integer NOT NULL,
	`hasAskedForPermission` integer NOT NULL,
	`hasAskedForExactAlarms` integer NOT NULL,
	`plannedRegistration` text,
	`confirmedRegistration` text,
	`mayBeOnServer` integer NOT NULL,
	`deletionConfirmedAt` integer,
	`syncFailure` text,
	`hasSchedulingFailed` integer NOT NULL,
	`lastOutcome` text
);
