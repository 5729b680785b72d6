import { expect, test } from 'vitest';
import { createPostBodySchema, updatePostBodySchema } from './posts';

const BODY = {
    id: '3F2504E0-4F89-41D3-9A0C-0305E82C3301',
    media: [{ key: 'a.jpg' }],
    audience: 'all',
};

test('lowercases an id', () => {
    expect(createPostBodySchema.parse(BODY).id).toBe('3f2504e0-4f89-41d3-9a0c-0305e82c3301');
});

test('a new post has no default audience', () => {
    expect(createPostBodySchema.safeParse({ ...BODY, audience: undefined }).success).toBe(false);
});

test('an edit gets no defaults, which would overwrite stored fields', () => {
    expect(updatePostBodySchema.parse({})).toEqual({});
});

test.each(['../a.jpg', 'a/b.jpg', 'a.svg'])('rejects the media key %s', (key) => {
    expect(createPostBodySchema.safeParse({ ...BODY, media: [{ key }] }).success).toBe(false);
});
