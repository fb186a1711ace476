CREATE TYPE "public"."age_band" AS ENUM('young', 'adult', 'senior', 'unknown');--> statement-breakpoint
CREATE TYPE "public"."county" AS ENUM('Antrim', 'Armagh', 'Carlow', 'Cavan', 'Clare', 'Cork', 'Derry', 'Donegal', 'Down', 'Dublin', 'Fermanagh', 'Galway', 'Kerry', 'Kildare', 'Kilkenny', 'Laois', 'Leitrim', 'Limerick', 'Longford', 'Louth', 'Mayo', 'Meath', 'Monaghan', 'Offaly', 'Roscommon', 'Sligo', 'Tipperary', 'Tyrone', 'Waterford', 'Westmeath', 'Wexford', 'Wicklow');--> statement-breakpoint
CREATE TYPE "public"."listing_status" AS ENUM('active', 'reunited', 'removed');--> statement-breakpoint
CREATE TYPE "public"."listing_type" AS ENUM('lost', 'found');--> statement-breakpoint
CREATE TYPE "public"."microchip_state" AS ENUM('yes', 'no', 'unknown');--> statement-breakpoint
CREATE TYPE "public"."pet_type" AS ENUM('dog', 'cat', 'bird', 'rabbit', 'horse', 'other');--> statement-breakpoint
CREATE TYPE "public"."sex" AS ENUM('male', 'female', 'unknown');--> statement-breakpoint
CREATE TYPE "public"."delivery_state" AS ENUM('queued', 'sent', 'failed');--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS unaccent;--> statement-breakpoint
-- English stems without the stop words, which would drop a dog named Will or County Down.
CREATE TEXT SEARCH DICTIONARY english_stems (TEMPLATE = snowball, LANGUAGE = english);--> statement-breakpoint
CREATE TEXT SEARCH CONFIGURATION english_stems (COPY = simple);--> statement-breakpoint
ALTER TEXT SEARCH CONFIGURATION english_stems ALTER MAPPING FOR asciiword WITH english_stems;--> statement-breakpoint
-- Without fadas or punctuation. The stock parser would read "black/white" as one file name.
CREATE FUNCTION plain_words(words text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(unaccent(words), '[^[:alnum:]]+', ' ', 'g');--> statement-breakpoint
-- Each word as written and as its stem. O'Connell also gives "oconnell".
CREATE FUNCTION listing_words(
	type listing_type, pet_name text, breed text, colour text, pet_type pet_type,
	town text, county county, description text
) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (
	SELECT strip(to_tsvector('simple', plain) || to_tsvector('english_stems', plain))
	FROM unaccent(concat_ws(' ', type, pet_name, breed, colour, pet_type, town, county, description)) AS written,
		regexp_replace(written, '(\w+)''(\w+)', '\1 \2 \1\2', 'g') AS spelt_both_ways,
		plain_words(spelt_both_ways) AS plain
);--> statement-breakpoint
-- One "name":value pair. A generated column cannot call to_json itself.
CREATE FUNCTION json_field(name text, value anyelement) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
AS $$ SELECT concat(to_json(name), ':', coalesce(to_json(value), 'null')) $$;--> statement-breakpoint
CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"type" "listing_type" NOT NULL,
	"pet_type" "pet_type" NOT NULL,
	"pet_name" text,
	"breed" text,
	"colour" text NOT NULL,
	"sex" "sex" DEFAULT 'unknown' NOT NULL,
	"age_band" "age_band" DEFAULT 'unknown' NOT NULL,
	"microchipped" "microchip_state" DEFAULT 'unknown' NOT NULL,
	"description" text NOT NULL,
	"event_date" date NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"town" text NOT NULL,
	"county" "county" NOT NULL,
	"photo_key" text,
	"contact_name" text NOT NULL,
	"contact_phone" text,
	"owner_id" uuid NOT NULL,
	"status" "listing_status" DEFAULT 'active' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"summary_fields" text GENERATED ALWAYS AS (json_field('id', id) || ',' || json_field('type', type) || ',' || json_field('petType', pet_type) || ',' || json_field('petName', pet_name) || ',' || json_field('breed', breed) || ',' || json_field('colour', colour) || ',' || json_field('town', town) || ',' || json_field('county', county) || ',' || json_field('eventDate', event_date) || ',' || json_field('lat', lat) || ',' || json_field('lng', lng)) STORED,
	"search_words" "tsvector" GENERATED ALWAYS AS (listing_words(type, pet_name, breed, colour, pet_type, town, county, description)) STORED,
	CONSTRAINT "listings_lat_in_ireland" CHECK ("listings"."lat" between 51.3 and 55.5),
	CONSTRAINT "listings_lng_in_ireland" CHECK ("listings"."lng" between -10.7 and -5.3),
	CONSTRAINT "listings_description_length" CHECK (char_length("listings"."description") between 10 and 1000),
	CONSTRAINT "listings_colour_length" CHECK (char_length("listings"."colour") between 1 and 60),
	CONSTRAINT "listings_town_length" CHECK (char_length("listings"."town") between 1 and 60),
	CONSTRAINT "listings_contact_name_length" CHECK (char_length("listings"."contact_name") between 1 and 60),
	CONSTRAINT "listings_phone_e164" CHECK ("listings"."contact_phone" ~ '^[+][1-9][0-9]{5,14}$')
);
--> statement-breakpoint
CREATE TABLE "used_listing_ids" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE "loose_photos" (
	"key" text PRIMARY KEY NOT NULL,
	"owner_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "posters" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "posters_email_unique" UNIQUE("email"),
	CONSTRAINT "posters_email_lower_case" CHECK ("posters"."email" = lower("posters"."email"))
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "login_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"poster_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_owner_id_posters_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."posters"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "contact_messages" ADD CONSTRAINT "contact_messages_listing_id_listings_id_fk" FOREIGN KEY ("listing_id") REFERENCES "public"."listings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loose_photos" ADD CONSTRAINT "loose_photos_owner_id_posters_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."posters"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_poster_id_posters_id_fk" FOREIGN KEY ("poster_id") REFERENCES "public"."posters"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "listings_newest" ON "listings" USING btree ("created_at","id","lat","lng","type","event_date","pet_type","county") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listings_newest_of_pet" ON "listings" USING btree ("pet_type","created_at","id","lat","lng","type","event_date") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listings_newest_in_county" ON "listings" USING btree ("county","created_at","id","lat","lng","type","event_date","pet_type") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listings_near" ON "listings" USING btree ((floor(lat * 10) * 1000 + floor(lng * 10)),"created_at","id","lat","lng","type","event_date","pet_type") WHERE status = 'active' and (floor(lat * 10) * 1000 + floor(lng * 10)) is not null;--> statement-breakpoint
CREATE INDEX "listings_near_of_pet" ON "listings" USING btree ("pet_type",(floor(lat * 10) * 1000 + floor(lng * 10)),"created_at","id","lat","lng","type","event_date") WHERE status = 'active' and (floor(lat * 10) * 1000 + floor(lng * 10)) is not null;--> statement-breakpoint
CREATE INDEX "listings_near_in_county" ON "listings" USING btree ("county",(floor(lat * 10) * 1000 + floor(lng * 10)),"created_at","id","lat","lng","type","event_date","pet_type") WHERE status = 'active' and (floor(lat * 10) * 1000 + floor(lng * 10)) is not null;--> statement-breakpoint
CREATE INDEX "listings_matches" ON "listings" USING btree ("pet_type","type","event_date","lat","lng","id") WHERE status = 'active' and "listings"."event_date" is not null;--> statement-breakpoint
CREATE INDEX "listings_words" ON "listings" USING gin ("search_words") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "listings_owner" ON "listings" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "listings_photo" ON "listings" USING btree ("photo_key");--> statement-breakpoint
CREATE INDEX "contact_messages_listing" ON "contact_messages" USING btree ("listing_id");--> statement-breakpoint
CREATE INDEX "sessions_poster" ON "sessions" USING btree ("poster_id");