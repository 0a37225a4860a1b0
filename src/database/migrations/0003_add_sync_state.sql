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
