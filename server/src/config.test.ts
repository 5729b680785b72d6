import { expect, test } from 'vitest';
import { parseConfig } from './config';

const REQUIRED_VARIABLES = {
    DATABASE_URL: 'postgres://pinfolk@localhost/pinfolk',
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'Pinfolk <hello@example.com>',
    AUTH_SECRET: 'a'.repeat(32),
    PUBLIC_URL: 'https://pinfolk.example',
    MEDIA_DIRECTORY: 'media',
};

const S3_VARIABLES = {
    MEDIA_DIRECTORY: '',
    S3_ENDPOINT: 'http://127.0.0.1:8333',
    S3_BUCKET: 'pinfolk',
    S3_ACCESS_KEY_ID: 'key',
    S3_SECRET_ACCESS_KEY: 'secret',
};

function parseWith(variables: Record<string, string>) {
    return parseConfig({ ...REQUIRED_VARIABLES, ...variables });
}

test('defaults to loopback and no trusted proxy', () => {
    expect(parseWith({})).toMatchObject({
        host: '127.0.0.1',
        port: 3000,
        storage: { directory: 'media' },
        settings: {
            trustedProxies: [],
            rateLimitPerMinute: 3000,
            authRateLimitPerMinute: 30,
        },
    });
});

test.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is empty', (name) => {
    expect(() => parseWith({ [name]: '' })).toThrow(`${name}: is required`);
});

test.each([
    ['DATABASE_URL', 'mysql://localhost/pinfolk'],
    ['SMTP_URL', 'localhost:25'],
    ['MAIL_FROM', 'Pinfolk'],
    ['AUTH_SECRET', 'a'.repeat(31)],
    ['PUBLIC_URL', 'pinfolk.example'],
    ['PORT', '70000'],
    ['TRUST_PROXY', 'nginx'],
    ['RATE_LIMIT_PER_MINUTE', '-5'],
    ['AUTH_RATE_LIMIT_PER_MINUTE', 'many'],
])('names a malformed %s without quoting it', (name, value) => {
    expect(() => parseWith({ [name]: value })).toThrow(`${name}: `);
    expect(() => parseWith({ [name]: value })).not.toThrow(value);
});

test('drops the trailing slash of PUBLIC_URL', () => {
    expect(parseWith({ PUBLIC_URL: 'https://pinfolk.example/' }).settings.publicUrl).toBe(
        'https://pinfolk.example',
    );
});

test.each([
    ['off', []],
    ['true', ['loopback', 'linklocal', 'uniquelocal']],
    ['192.0.2.1, 10.0.0.0/8', ['192.0.2.1', '10.0.0.0/8']],
])('reads TRUST_PROXY=%s', (value, expectedProxies) => {
    expect(parseWith({ TRUST_PROXY: value }).settings.trustedProxies).toEqual(expectedProxies);
});

test('selects S3 storage when S3_ENDPOINT is set', () => {
    expect(parseWith(S3_VARIABLES).storage).toEqual({
        endpoint: 'http://127.0.0.1:8333',
        bucket: 'pinfolk',
        region: 'us-east-1',
        accessKeyId: 'key',
        secretAccessKey: 'secret',
    });
});

test('requires explicit S3 credentials', () => {
    expect(() => parseWith({ ...S3_VARIABLES, S3_ACCESS_KEY_ID: '' })).toThrow(
        'S3_ACCESS_KEY_ID: is required',
    );
});

test('refuses a directory and S3 together', () => {
    expect(() => parseWith({ ...S3_VARIABLES, MEDIA_DIRECTORY: 'media' })).toThrow(
        'MEDIA_DIRECTORY: cannot be combined',
    );
});
