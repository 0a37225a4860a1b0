CREATE TABLE `case_progress` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`isDirty` integer NOT NULL,
	`timerStartedAt` integer,
	`elapsedSec` integer NOT NULL,
	`checkedDeliverableIndexes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `contacts` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`isDirty` integer NOT NULL,
	`name` text NOT NULL,
	`role` text NOT NULL,
	`company` text NOT NULL,
	`pipelineEntryId` text,
	`firmId` text,
	`headhunterId` text,
	`email` text NOT NULL,
	`phone` text NOT NULL,
	`linkedinUrl` text NOT NULL,
	`source` text NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `contacts_by_entry` ON `contacts` (`pipelineEntryId`);--> statement-breakpoint
CREATE INDEX `contacts_by_firm` ON `contacts` (`firmId`);--> statement-breakpoint
CREATE TABLE `outreach` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`isDirty` integer NOT NULL,
	`contactId` text NOT NULL,
	`pipelineEntryId` text,
	`date` text NOT NULL,
	`channel` text NOT NULL,
	`summary` text NOT NULL,
	`followUpAt` integer
);
--> statement-breakpoint
CREATE INDEX `outreach_by_contact` ON `outreach` (`contactId`,`deleted`,`date`);--> statement-breakpoint
CREATE INDEX `outreach_by_follow_up` ON `outreach` (`followUpAt`);--> statement-breakpoint
CREATE TABLE `deals` (
	`id` text PRIMARY KEY NOT NULL,
	`codeName` text NOT NULL,
	`industry` text NOT NULL,
	`role` text NOT NULL,
	`revenue` real,
	`ebitda` real,
	`growth` real,
	`enterpriseValue` real,
	`debt` real,
	`thesis` text NOT NULL,
	`risks` text NOT NULL,
	`verdict` text NOT NULL,
	`verdictReason` text NOT NULL,
	`lboOverrides` text DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
CREATE TABLE `card_progress` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`isDirty` integer NOT NULL,
	`ease` real NOT NULL,
	`intervalDays` integer NOT NULL,
	`reps` integer NOT NULL,
	`dueDate` text NOT NULL,
	`lapses` integer NOT NULL,
	`lastMissedOn` text
);
--> statement-breakpoint
CREATE TABLE `daily_reviews` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`isDirty` integer NOT NULL,
	`date` text NOT NULL,
	`reviewed` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `lbo_attempts` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`isDirty` integer NOT NULL,
	`lboId` text NOT NULL,
	`problem` text NOT NULL,
	`isVariant` integer NOT NULL,
	`startedAt` integer NOT NULL,
	`finishedAt` integer,
	`durationSec` integer NOT NULL,
	`timedOut` integer NOT NULL,
	`isAnswered` integer NOT NULL,
	`answerIrr` real,
	`answerMoic` real,
	`answerSolved` real,
	`selfGrade` integer,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `lesson_progress` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`isDirty` integer NOT NULL,
	`completedAt` integer
);
--> statement-breakpoint
CREATE TABLE `case_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`isDirty` integer NOT NULL,
	`creationId` text NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `question_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`isDirty` integer NOT NULL,
	`creationId` text NOT NULL,
	`notes` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `interview_events` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`isDirty` integer NOT NULL,
	`pipelineEntryId` text NOT NULL,
	`kind` text NOT NULL,
	`startsAt` integer NOT NULL,
	`durationMinutes` integer,
	`location` text NOT NULL,
	`contactIds` text NOT NULL,
	`debrief` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `interview_events_by_entry` ON `interview_events` (`pipelineEntryId`);--> statement-breakpoint
CREATE TABLE `pipeline_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`isDirty` integer NOT NULL,
	`creationId` text NOT NULL,
	`firmId` text,
	`firmName` text NOT NULL,
	`stage` text NOT NULL,
	`position` integer NOT NULL,
	`headhunterId` text,
	`notes` text NOT NULL,
	`followUpAt` integer
);
--> statement-breakpoint
CREATE TABLE `question_progress` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`isDirty` integer NOT NULL,
	`rating` text,
	`bookmarked` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `question_views` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`isDirty` integer NOT NULL,
	`lastSeenAt` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `device_settings` (
	`installationId` text PRIMARY KEY NOT NULL,
	`isOnboarded` integer NOT NULL,
	`pipelineView` text NOT NULL,
	`notificationsOn` integer NOT NULL,
	`discreetReminders` integer NOT NULL,
	`premium` integer NOT NULL,
	`premiumExpiresAt` integer,
	`isPremiumExpiryEstimated` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `preferences` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`deleted` integer NOT NULL,
	`isDirty` integer NOT NULL,
	`dailyGoal` integer NOT NULL,
	`targetCategories` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `downloaded_content` (
	`key` text PRIMARY KEY NOT NULL,
	`json` text NOT NULL,
	`version` integer NOT NULL,
	`bundledVersion` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `sync_state` (
	`accountId` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`isSignedIn` integer NOT NULL,
	`cursor` integer,
	`migrationCount` integer NOT NULL,
	`unreadableDocumentIds` text NOT NULL,
	`lastSyncAt` integer,
	`contentCheckedAt` integer
);
