import { sql, type Kysely } from 'kysely';

// Timestamps have millisecond precision, like JavaScript's, so that cursors are exact.
export async function createTables(db: Kysely<unknown>): Promise<void> {
    await sql`
        create table users (
            id uuid primary key,
            email text,
            display_name text,
            avatar_key text,
            invite_token text,
            invite_token_issued_at timestamptz(3),
            activity_read_until timestamptz(3),
            created_at timestamptz(3) not null,
            deleted boolean not null default false
        );
        -- Partial, because updating a column of a full unique index locks the row FOR UPDATE,
        -- which conflicts with the foreign-key checks of other members' transactions.
        create unique index on users (email) where email is not null;
        create unique index on users (invite_token) where invite_token is not null;

        create table sessions (
            token_hash text primary key,
            user_id uuid not null references users,
            expires_at timestamptz(3) not null
        );
        create index on sessions (user_id);
        create index on sessions (expires_at);

        create table sign_in_codes (
            email_hash text primary key,
            code_hash text not null,
            attempt_count integer not null,
            expires_at timestamptz(3) not null
        );

        create table rate_limits (
            key_hash text primary key,
            request_count integer not null,
            expires_at timestamptz(3) not null
        );

        create table follows (
            follower_id uuid not null references users,
            followee_id uuid not null references users,
            request_id uuid not null,
            created_at timestamptz(3) not null,
            primary key (follower_id, followee_id),
            check (follower_id <> followee_id)
        );
        create index on follows (followee_id, follower_id);

        create table friendships (
            id uuid not null,
            user_id uuid not null,
            friend_id uuid not null,
            since timestamptz(3) not null,
            primary key (user_id, friend_id),
            foreign key (user_id, friend_id) references follows on delete cascade,
            foreign key (friend_id, user_id) references follows on delete cascade
        );
        create index on friendships (user_id, since, id);

        create table blocks (
            blocker_id uuid not null references users,
            blocked_id uuid not null references users,
            display_name text not null,
            created_at timestamptz(3) not null,
            primary key (blocker_id, blocked_id)
        );
        create index on blocks (blocked_id);

        create table groups (
            id uuid primary key,
            owner_id uuid not null references users,
            name text not null,
            created_at timestamptz(3) not null,
            unique (owner_id, id)
        );

        create table group_members (
            group_id uuid not null,
            owner_id uuid not null,
            member_id uuid not null,
            primary key (group_id, member_id),
            foreign key (owner_id, group_id) references groups (owner_id, id) on delete cascade,
            foreign key (owner_id, member_id) references friendships on delete cascade
        );
        create index on group_members (owner_id, member_id);

        create function get_thumbnail_key(media json) returns text language sql immutable
        return coalesce(media -> 0 ->> 'posterKey', media -> 0 ->> 'key');

        -- The contract's Pin as JSON text; null for a post without a place.
        create function serialize_pin(
            id uuid, author_id uuid, created_at timestamptz, place json, media json
        ) returns text language sql immutable strict
        return (
            select row_to_json(pin)::text from (
                select id as "postId", author_id as "authorId",
                    place -> 'lat' as lat, place -> 'lon' as lon,
                    place -> 'cityKey' as "cityKey", place -> 'cityName' as "cityName",
                    get_thumbnail_key(media) as "thumbnailKey",
                    to_char(created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
                        as "createdAt"
            ) pin
        );

        create table posts (
            id uuid primary key,
            author_id uuid not null references users,
            created_at timestamptz(3) not null,
            updated_at timestamptz(3) not null,
            lat float8 generated always as ((place ->> 'lat')::float8) stored,
            lon float8 generated always as ((place ->> 'lon')::float8) stored,
            city_key text generated always as (place ->> 'cityKey') stored,
            thumbnail_key text generated always as (get_thumbnail_key(media)) stored,
            pin text generated always as (
                serialize_pin(id, author_id, created_at, place, media)
            ) stored,
            audience text not null check (audience in ('all', 'groups')),
            state text not null check (state in ('published', 'deleted')),
            caption text not null,
            place json,
            media json not null
        );
        create index on posts (author_id, created_at, id, city_key) include (lat, lon, pin);

        create table post_groups (
            post_id uuid not null references posts,
            group_id uuid not null,
            author_id uuid not null,
            primary key (post_id, group_id),
            foreign key (author_id, group_id) references groups (owner_id, id) on delete cascade
        );
        create index on post_groups (group_id);

        create table post_viewers (
            viewer_id uuid not null references users,
            post_created_at timestamptz(3) not null,
            post_id uuid not null references posts,
            author_id uuid not null,
            primary key (post_id, viewer_id) include (author_id)
        );
        create index on post_viewers (viewer_id, post_created_at, post_id) include (author_id);
        create index on post_viewers (author_id, viewer_id, post_created_at, post_id);

        create table media (
            key text primary key,
            owner_id uuid not null references users,
            state text not null check (state in ('unattached', 'attached', 'deleted')),
            post_id uuid references posts,
            type text not null check (type in ('photo', 'video')),
            width integer not null,
            height integer not null,
            duration_ms integer,
            trim_start_ms integer,
            trim_end_ms integer,
            source_offset_ms integer,
            thumbhash text,
            created_at timestamptz(3) not null
        );
        create index on media (owner_id);
        create index on media (post_id);
        create index on media (state, created_at) where state <> 'attached';

        create table likes (
            id uuid not null,
            post_id uuid not null references posts,
            post_author_id uuid not null,
            user_id uuid not null references users,
            created_at timestamptz(3) not null,
            primary key (post_id, user_id)
        );
        create index on likes (post_author_id, created_at, id);
        create index on likes (user_id);

        create table comments (
            id uuid primary key,
            post_id uuid not null references posts,
            post_author_id uuid not null,
            user_id uuid not null references users,
            created_at timestamptz(3) not null,
            text text not null
        );
        create index on comments (post_id, created_at, id) include (user_id);
        create index on comments (post_author_id, created_at, id);
        create index on comments (user_id);

        create table reports (
            id uuid primary key,
            post_id uuid not null references posts,
            reporter_id uuid not null references users,
            reason text not null check (reason in ('spam', 'abuse', 'other')),
            created_at timestamptz(3) not null,
            unique (post_id, reporter_id)
        );
    `.execute(db);
}
