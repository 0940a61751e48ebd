CREATE TABLE `corrections` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`kind` text NOT NULL,
	`family_id` text,
	`from_file_id` text,
	`to_file_id` text,
	`directory_path` text,
	`winning_markers` text NOT NULL,
	`previous_choices` text NOT NULL,
	`weight_changes` text NOT NULL,
	`is_undoable` integer NOT NULL,
	`created_at` integer NOT NULL,
	`undone_at` integer,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `corrections_project_id_is_undoable` ON `corrections` (`project_id`,`is_undoable`);--> statement-breakpoint
CREATE TABLE `export_records` (
	`id` text PRIMARY KEY NOT NULL,
	`project_ids` text NOT NULL,
	`formats` text NOT NULL,
	`created_at` integer NOT NULL,
	`file_names` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `families` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`label` text NOT NULL,
	`keep_file_id` text NOT NULL,
	`suggested_keep_file_id` text NOT NULL,
	`also_keep_ids` text NOT NULL,
	`confidence` text NOT NULL,
	`score_lead` integer,
	`user_edited` integer NOT NULL,
	`has_new_files` integer NOT NULL,
	`keep_file_name` text NOT NULL,
	`member_count` integer NOT NULL,
	`pending_file_count` integer NOT NULL,
	`pending_bytes` integer NOT NULL,
	`review_file_count` integer NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `families_project_id` ON `families` (`project_id`);--> statement-breakpoint
CREATE TABLE `files` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`relative_path` text NOT NULL,
	`name` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`modified_at` integer,
	`sha256` text NOT NULL,
	`location` text NOT NULL,
	`review_path` text,
	`family_id` text,
	`choice` text,
	`tokens` text NOT NULL,
	`markers` text NOT NULL,
	`version_number` integer,
	`version_label` text,
	`is_duplicate` integer NOT NULL,
	`score` integer NOT NULL,
	`reasons` text NOT NULL,
	`role` text NOT NULL,
	`retention_reason` text,
	`superseded_by_file_id` text,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `files_project_id_location` ON `files` (`project_id`,`location`);--> statement-breakpoint
CREATE INDEX `files_family_id` ON `files` (`family_id`);--> statement-breakpoint
CREATE TABLE `hash_cache` (
	`project_id` text NOT NULL,
	`relative_path` text NOT NULL,
	`size_bytes` integer NOT NULL,
	`modified_at` integer NOT NULL,
	`sha256` text NOT NULL,
	PRIMARY KEY(`project_id`, `relative_path`),
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `memory_weights` (
	`marker` text PRIMARY KEY NOT NULL,
	`weight` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `move_journal` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`file_id` text NOT NULL,
	`direction` text NOT NULL,
	`source_path` text NOT NULL,
	`intermediate_paths` text NOT NULL,
	`target_path` text NOT NULL,
	`record` text NOT NULL,
	`keeps_file` integer NOT NULL,
	`displaced_file_ids` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`file_id`) REFERENCES `files`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `stale_families` (
	`family_id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `move_records` (
	`id` text PRIMARY KEY NOT NULL,
	`project_id` text NOT NULL,
	`batch_id` text NOT NULL,
	`file_id` text NOT NULL,
	`from_path` text NOT NULL,
	`to_path` text NOT NULL,
	`state` text NOT NULL,
	`error` text,
	`at` integer NOT NULL,
	`size_bytes` integer NOT NULL,
	`sha256` text NOT NULL,
	`superseded_by_file_id` text,
	`superseded_by_path` text,
	`coexisting_paths` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`file_id`) REFERENCES `files`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `move_records_project_id` ON `move_records` (`project_id`);--> statement-breakpoint
CREATE INDEX `move_records_file_id` ON `move_records` (`file_id`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`directory_display_name` text NOT NULL,
	`directory_location_id` text NOT NULL,
	`status` text NOT NULL,
	`file_count` integer NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`scanned_at` integer,
	`is_free_project` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `skipped_files` (
	`project_id` text NOT NULL,
	`relative_path` text NOT NULL,
	`is_directory` integer NOT NULL,
	`reason` text NOT NULL,
	FOREIGN KEY (`project_id`) REFERENCES `projects`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `skipped_files_project_id` ON `skipped_files` (`project_id`);