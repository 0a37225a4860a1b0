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
