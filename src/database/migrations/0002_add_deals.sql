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
