CREATE TYPE "public"."delivery_state" AS ENUM('queued', 'sent', 'failed');--> statement-breakpoint
CREATE TABLE "contact_messages" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"listing_id" uuid NOT NULL,
	"sender_name" text NOT NULL,
	"sender_email" text NOT NULL,
	"body" text NOT NULL,
	"sent_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"delivery_state" "delivery_state" DEFAULT 'queued' NOT NULL,
	CONSTRAINT "contact_messages_body_length" CHECK (char_length("contact_messages"."body") between 10 and 2000)
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"body" text NOT NULL,
	"app_version" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"delivery_state" "delivery_state" DEFAULT 'queued' NOT NULL,
	CONSTRAINT "feedback_body_length" CHECK (char_length("feedback"."body") between 10 and 2000)
);
--> statement-breakpoint
ALTER TABLE "contact_messages" ADD CONSTRAINT "contact_messages_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "contact_messages_listing" ON "contact_messages" USING btree ("listing_id");