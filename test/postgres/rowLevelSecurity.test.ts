import { CompiledQuery } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createViewerPool, queryAsViewer } from '../../server/src/db/queryAsViewer';
import { setUpPostgresApi } from '../support/apiHarness';
import { createComment, createFriendOf } from '../support/apiQueries';
import {
    createFollow,
    createFriends,
    createGroup,
    createMember,
    createPost,
    uploadPhoto,
    type Member,
} from '../support/factories';
import { createTestDatabase, createUniqueIdentifier, runServerSql } from '../support/testDatabase';

const POST_QUERY = CompiledQuery.raw('select id from posts');
const VIEWER_RELATIONS = [
    'activity',
    'comments',
    'follows',
    'friendships',
    'likes',
    'media',
    'post_groups',
    'post_viewers',
    'posts',
    'users',
];

/** An empty database whose URL names an owner like those of managed PostgreSQL services. */
async function createDatabaseWithPlainOwner() {
    const database = await createTestDatabase();
    const url = new URL(database.url);
    const owner = createUniqueIdentifier();
    url.username = owner;
    url.password = createUniqueIdentifier();
    await runServerSql(`
        create role ${owner} login createrole password '${url.password}';
        alter database ${database.name} owner to ${owner};
        -- From version 16, only the creator of a role may grant it, which here is the superuser.
        do $$ begin
            if current_setting('server_version_num')::integer >= 160000 then
                execute 'grant pinfolk_viewer to ${owner} with admin true, set false';
            end if;
        end $$`);
    return {
        ...database,
        url: url.href,
        async drop() {
            await database.drop();
            await runServerSql(`revoke pinfolk_viewer from ${owner} cascade; drop role ${owner}`);
        },
    };
}

describe.each([
    { ownerType: 'a superuser', createDatabase: createTestDatabase },
    { ownerType: 'a plain owner with CREATEROLE', createDatabase: createDatabaseWithPlainOwner },
])('migrated and served by $ownerType', async ({ createDatabase }) => {
    const api = await setUpPostgresApi({}, await createDatabase());

    function selectAs(viewer: Member, text: string) {
        return api.queryAsViewer(viewer.id, CompiledQuery.raw(text));
    }

    /** Puts a row in every relation that the viewer role can read. */
    async function createSharedPost() {
        const { author, friend } = await createFriends(api);
        const otherFriend = await createFriendOf(api, author);
        const group = await createGroup(author, { memberIds: [friend.id, otherFriend.id] });
        const post = await createPost(author, { audience: 'groups', groupIds: [group.id] });
        await otherFriend.request('PUT', `/posts/${post.id}/like`);
        await createComment(otherFriend, post.id);
        return { author, friend, otherFriend, post };
    }

    async function listNonEmptyRelations(select: (text: string) => Promise<unknown[]>) {
        const relationNames = [];
        for (const relationName of VIEWER_RELATIONS) {
            const rows = await select(`select 1 from ${relationName}`);
            if (rows.length > 0) relationNames.push(relationName);
        }
        return relationNames;
    }

    test('the author reads rows from every relation', async () => {
        const { author } = await createSharedPost();

        expect(await listNonEmptyRelations((text) => selectAs(author, text))).toEqual(
            VIEWER_RELATIONS,
        );
    });

    test('a stranger reads only their own user row, even after sending a request', async () => {
        const { author } = await createSharedPost();
        const stranger = await createMember(api);
        await createFollow(stranger, author);

        expect(await listNonEmptyRelations((text) => selectAs(stranger, text))).toEqual(['users']);
        expect(await selectAs(stranger, 'select id from users')).toEqual([{ id: stranger.id }]);
    });

    test('the role reads nothing when no viewer is set', async () => {
        await createSharedPost();

        const relationNames = await listNonEmptyRelations((text) =>
            api.database.query(`set role pinfolk_viewer; ${text}`),
        );

        expect(relationNames).toEqual([]);
    });

    test("a friend reads the shared post and its media, and none of the author's others", async () => {
        const { author, friend, post } = await createSharedPost();
        await createPost(author, { audience: 'groups' });
        await uploadPhoto(author);

        expect(await selectAs(friend, 'select id from posts')).toEqual([{ id: post.id }]);
        expect(await selectAs(friend, 'select key from media')).toEqual([
            { key: post.media[0].key },
        ]);
    });

    test("no relation shows a friend the author's other friends", async () => {
        const { friend, otherFriend } = await createSharedPost();

        const rows = await Promise.all(
            VIEWER_RELATIONS.map((name) =>
                selectAs(friend, `select ${name === 'users' ? 'id' : '*'} from ${name}`),
            ),
        );

        expect(JSON.stringify(rows)).not.toContain(otherFriend.id);
    });

    test("a friend cannot read a post's groups", async () => {
        const { friend } = await createSharedPost();

        expect(await selectAs(friend, 'select * from post_groups')).toEqual([]);
    });

    test('a viewer query leaves no viewer on the pooled connection', async () => {
        const { author } = await createSharedPost();
        const pool = createViewerPool({ connectionString: api.database.url, max: 1 });
        onTestFinished(() => pool.end());

        expect(await queryAsViewer(pool, author.id, POST_QUERY)).toHaveLength(1);

        expect((await pool.query(POST_QUERY.sql)).rows).toEqual([]);
    });

    test('a viewer query reads nothing on a connection that has lost the role', async () => {
        const { author } = await createSharedPost();
        const pool = createViewerPool({ connectionString: api.database.url, max: 1 });
        onTestFinished(() => pool.end());

        await pool.query('reset role');

        expect(await queryAsViewer(pool, author.id, POST_QUERY)).toEqual([]);
    });

    test('every relation that the role can read has a policy or is a security_invoker view', async () => {
        const rows = await api.database.query(`
            select relname as name, case relkind
                when 'v' then 'security_invoker=true' = any(reloptions)
                else relrowsecurity and exists (select from pg_policy where polrelid = pg_class.oid)
            end as is_protected
            from pg_class
            where relnamespace = 'public'::regnamespace
                and has_any_column_privilege('pinfolk_viewer', oid, 'select')
            order by relname`);

        expect(rows).toEqual(VIEWER_RELATIONS.map((name) => ({ name, is_protected: true })));
    });

    test('the role holds no privilege but SELECT', async () => {
        const rows = await api.database.query(`
            select privilege_type from information_schema.table_privileges
            where grantee = 'pinfolk_viewer'
            union
            select privilege_type from information_schema.column_privileges
            where grantee = 'pinfolk_viewer'`);

        expect(rows).toEqual([{ privilege_type: 'SELECT' }]);
    });

    test('the role can read three columns of users', async () => {
        const rows = await api.database.query(`
            select column_name from information_schema.column_privileges
            where grantee = 'pinfolk_viewer' and table_name = 'users'
            order by column_name`);

        expect(rows.map((row) => row.column_name)).toEqual(['avatar_key', 'display_name', 'id']);
    });

    test('the role can neither log in nor bypass policies', async () => {
        const rows = await api.database.query(`
            select rolcanlogin, rolbypassrls, rolsuper from pg_roles where rolname = 'pinfolk_viewer'`);

        expect(rows).toEqual([{ rolcanlogin: false, rolbypassrls: false, rolsuper: false }]);
    });

    test('can_view_post is the only SECURITY DEFINER function, and fixes its search_path', async () => {
        const rows = await api.database.query(`
            select proname, proconfig from pg_proc
            where pronamespace = 'public'::regnamespace and prosecdef`);

        expect(rows).toEqual([
            { proname: 'can_view_post', proconfig: ['search_path=pg_catalog, pg_temp'] },
        ]);
    });
});
