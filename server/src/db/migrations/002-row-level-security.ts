import { sql, type Kysely, type RawBuilder } from 'kysely';

// Policies wrap current_viewer_id() in a subquery, so that it is evaluated once per statement.
// They probe post_viewers with `select true`, since EXISTS may hash all of a viewer's rows.
export async function enableRowLevelSecurity(db: Kysely<unknown>): Promise<void> {
    await sql`
        -- Roles belong to the cluster, where another database may have run these statements.
        do $$ begin
            create role pinfolk_viewer nologin;
        exception when duplicate_object or unique_violation then null;
        end $$;
        do $$ begin
            grant pinfolk_viewer to current_user;
        exception when unique_violation then null;
        end $$;

        create function current_viewer_id() returns uuid language sql stable
        return nullif(current_setting('pinfolk.viewer_id', true), '')::uuid;

        -- The viewer role cannot read the post_viewers row of a like's or comment's writer.
        -- PL/pgSQL caches the plan per connection; an SQL function would plan per statement.
        -- The high cost makes a policy test its other conditions first.
        create function can_view_post(member_id uuid, target_post_id uuid) returns boolean
        language plpgsql stable security definer set search_path = pg_catalog, pg_temp cost 10000 as $$
        begin
            return exists (
                select from public.post_viewers
                where post_id = target_post_id and viewer_id = member_id
            );
        end $$;
        revoke execute on function can_view_post from public;
        grant execute on function can_view_post to pinfolk_viewer;

        -- Outgoing follows stay hidden: a requester learns nothing of the recipient.
        alter table follows enable row level security;
        create policy viewer_select on follows for select to pinfolk_viewer
        using (followee_id = (select current_viewer_id()));

        alter table friendships enable row level security;
        create policy viewer_select on friendships for select to pinfolk_viewer
        using (user_id = (select current_viewer_id()));

        -- The viewer's followers are exactly the viewer's friends and requesters.
        alter table users enable row level security;
        create policy viewer_select on users for select to pinfolk_viewer using (
            id = (select current_viewer_id())
            or exists (select from follows where follower_id = users.id)
        );

        -- Written as CASE because the planner would multiply the selectivity of an OR by that of
        -- the query's own viewer filter, expect one row, and sort instead of using an index.
        alter table post_viewers enable row level security;
        create policy viewer_select on post_viewers for select to pinfolk_viewer using (
            case (select current_viewer_id())
                when viewer_id then true
                when author_id then true
                else false
            end
        );

        -- With "=" for the id, the planner could probe the primary key, and read one page for each
        -- post. In the viewer's index, the posts of a list share a few pages.
        alter table posts enable row level security;
        create policy viewer_select on posts for select to pinfolk_viewer using ((
            select true from post_viewers
            where viewer_id = (select current_viewer_id())
                and post_created_at = posts.created_at
                and post_id is not distinct from posts.id
        ));

        alter table post_groups enable row level security;
        create policy viewer_select on post_groups for select to pinfolk_viewer
        using (author_id = (select current_viewer_id()));

        alter table media enable row level security;
        create policy viewer_select on media for select to pinfolk_viewer using (
            state <> 'deleted' and (
                owner_id = (select current_viewer_id())
                or can_view_post((select current_viewer_id()), post_id)
                or exists (select from users where id = media.owner_id and avatar_key = media.key)
            )
        );

        alter table likes enable row level security;
        create policy viewer_select on likes for select to pinfolk_viewer
        using (${buildReactionPolicy('likes')});

        alter table comments enable row level security;
        create policy viewer_select on comments for select to pinfolk_viewer
        using (${buildReactionPolicy('comments')});

        create view activity (id, type, recipient_id, user_id, post_id, text, created_at)
        with (security_invoker) as
            select id, 'comment'::text, post_author_id, user_id, post_id, text, created_at
            from comments
            union all
            select id, 'like'::text, post_author_id, user_id, post_id, null::text, created_at
            from likes
            union all
            select id, 'friend'::text, user_id, friend_id, null::uuid, null::text, since
            from friendships;

        grant select (id, display_name, avatar_key) on users to pinfolk_viewer;
        grant select
        on follows, friendships, post_viewers, posts, post_groups, media, likes, comments, activity
        to pinfolk_viewer;
    `.execute(db);
}

/** The writer is the viewer or the viewer's friend, and both can see the post. */
function buildReactionPolicy(tableName: 'likes' | 'comments'): RawBuilder<boolean> {
    const table = sql.table(tableName);
    return sql`
        (
            user_id = (select current_viewer_id())
            or exists (select from friendships where friend_id = ${table}.user_id)
        )
        and (
            -- The writer and the post's author can read the writer's row, which is faster.
            (
                select true from post_viewers
                where viewer_id = ${table}.user_id and post_id = ${table}.post_id
            )
            or (
                select can_view_post(${table}.user_id, post_id) from post_viewers
                where viewer_id = (select current_viewer_id()) and post_id = ${table}.post_id
            )
        )
    `;
}
