import { randomUUID } from 'node:crypto';
import { errorResponseSchema } from '@pinfolk/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FAKE_CITIES } from '../fakes/geocoder';
import { setUpPostgresApi } from '../support/apiHarness';
import { buildPlaceInput } from '../support/apiQueries';
import {
    createFriends,
    createGroup,
    createPost,
    getInviteToken,
    uploadPhoto,
} from '../support/factories';

const api = await setUpPostgresApi();

const EDGE_CASE_TIMESTAMPS = [
    '0000-01-01T00:00:00.000Z',
    '2026-02-30T00:00:00.000Z',
    '9999-12-31T23:59:59.999Z',
];

const EDGE_CASE_VALUES = [
    ...[null, -1e308, 5e-324, [], [null], {}],
    ...['', 'a\u0000b', '\ud800', "'; --", '../..', 'NaN', '1e999', 'a'.repeat(3000), randomUUID()],
    ...['1,2,3', '0,91,0,92', '1e-400,5e-324,1e-320,1'],
    ...EDGE_CASE_TIMESTAMPS,
    ...EDGE_CASE_TIMESTAMPS.map((time) =>
        Buffer.from(`${time}_${randomUUID()}`).toString('base64url'),
    ),
];

const malformedValue = fc.oneof(
    fc.constantFrom(...EDGE_CASE_VALUES),
    fc.string({ unit: 'binary' }),
    fc.array(fc.double(), { minLength: 4, maxLength: 4 }).map((numbers) => numbers.join(',')),
    fc.jsonValue({ maxDepth: 2 }),
);

/** A valid value for every request field, so that one malformed field reaches the handler alone. */
async function createValidFields(url: string) {
    const { author, friend } = await createFriends(api);
    const group = await createGroup(author);
    const post = await createPost(url === '/reports' ? friend : author);
    const { key } = await uploadPhoto(author);
    const { lat, lon, key: cityKey } = FAKE_CITIES.lisbon;
    const existingId = url.startsWith('/groups') ? group.id : post.id;
    const fields = {
        ...{ id: url === '/posts' ? randomUUID() : existingId, userId: friend.id, postId: post.id },
        ...{ email: friend.email, code: '123456', token: await getInviteToken(friend) },
        ...{ displayName: 'Ana', name: 'Family', caption: 'Tram', text: 'Lovely', reason: 'spam' },
        ...{ key, avatarKey: key, media: [{ key, posterKey: null }], size: 'full' },
        ...{ audience: 'groups', groupId: group.id, groupIds: [group.id], memberIds: [friend.id] },
        ...{ place: buildPlaceInput({ lat, lon }), lat, lon, cityKey, q: 'Lis', bbox: '0,0,1,1' },
        ...{ cursor: '', readUntil: post.createdAt, trimStartMs: 0, trimEndMs: 1000 },
    };
    return { author, fields };
}

function pickFields(fields: object, schema?: { shape: object }) {
    return Object.fromEntries(Object.keys(schema?.shape ?? {}).map((name) => [name, fields[name]]));
}

/** The paths of all values inside `value`, at any depth. */
function listPaths(value: unknown): string[][] {
    if (typeof value !== 'object' || value === null) return [];
    return Object.entries(value).flatMap(([name, child]) => [
        [name],
        ...listPaths(child).map((path) => [name, ...path]),
    ]);
}

function replaceValue(root: object, [name, ...rest]: string[], value: unknown) {
    const copy = structuredClone(root);
    copy[name] = rest.length === 0 ? value : replaceValue(root[name], rest, value);
    return copy;
}

function encodeValue(value: unknown) {
    return encodeURIComponent(
        (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
    );
}

const routesWithInput = api.routes.filter(
    ({ method, schema }) =>
        method !== 'HEAD' && (method !== 'GET' || schema.params || schema.querystring),
);

test.each(routesWithInput)(
    '$method $url never answers malformed input with 5xx',
    async ({ method, url, schema }) => {
        const { author, fields } = await createValidFields(url);
        const validRequest = {
            params: pickFields(fields, schema.params),
            query: pickFields(fields, schema.querystring),
            ...(method !== 'GET' && { body: pickFields(fields, schema.body) }),
        };
        const paths = listPaths(validRequest).filter(
            (path) => path.length > 1 || path[0] === 'body',
        );

        const property = fc.asyncProperty(
            fc.constantFrom(...paths),
            malformedValue,
            async (path, value) => {
                const { params, query, body } = replaceValue(validRequest, path, value);
                const pathname = url.replace(/:(\w+)/g, (_match, name) =>
                    encodeValue(params[name]),
                );
                const search = Object.keys(query).map(
                    (name) => `${name}=${encodeValue(query[name])}`,
                );

                const response = await api.injectRequest(
                    author,
                    method,
                    `${pathname}?${search.join('&')}`,
                    body,
                );

                expect(response.status).toBeLessThan(500);
                if (response.status >= 400) errorResponseSchema.parse(response.body);
                if (url === '/posts' && response.status === 200) {
                    // A repeated id would return the existing post and ignore the other fields.
                    validRequest.body.id = randomUUID();
                    validRequest.body.media[0].key = (await uploadPhoto(author)).key;
                }
            },
        );

        const examples = paths.flatMap((path) => EDGE_CASE_VALUES.map((value) => [path, value]));
        await fc.assert(property, { seed: 1, examples, numRuns: examples.length + 25 });
    },
);
