import { inspect } from 'node:util';
import { ApiError } from './errors';
import { scrubError } from './scrubError';

const USER_CONTENT_PATTERN = /Alfama|gran@example|481903/;

test('keeps the type and the code', () => {
    const error = new ApiError(404, 'not_found', 'post 7 is missing');

    expect(scrubError(error)).toMatchObject({ name: 'ApiError', message: 'ApiError (not_found)' });
});

test.each([
    '    at renderCard (address at index.android.bundle:1:52431)',
    '    at renderCard (address at /var/containers/Pinfolk.app/main.jsbundle:1:52431)',
])('keeps the Hermes frame %s', (frame) => {
    const error = Object.assign(new TypeError('failed'), { stack: `TypeError: failed\n${frame}` });

    expect(scrubError(error).stack).toBe(`TypeError\n${frame}`);
});

function createErrorWithReplacedMessage() {
    const error = new Error('Dinner\n    at Alfama 20:30:15');
    return Object.assign(error, { stack: error.stack, message: 'publishing failed' });
}

test.each([
    ['a message', new Error('Sunset in Alfama, by gran@example.com')],
    ['a multi-line message', new Error('Dinner\n    at Alfama\ngran@example.com')],
    ['a message line in the form of a frame', new Error('Dinner\n    at Alfama (photo.js:20:30)')],
    ['a stack that outlived its message', createErrorWithReplacedMessage()],
    ['a cause', new Error('failed', { cause: new Error('gran@example.com') })],
    ['a property', Object.assign(new Error('failed'), { caption: 'Alfama' })],
    ['a name', Object.assign(new Error('failed'), { name: 'gran@example.com' })],
    ['a code', Object.assign(new Error('failed'), { code: '481903' })],
    ['a thrown string', 'Alfama'],
    ['a thrown object', { name: 'Alfama', code: 'Alfama' }],
])('removes user content from %s', (_description, thrownValue) => {
    const report = inspect(scrubError(thrownValue), { showHidden: true });

    expect(report).not.toMatch(USER_CONTENT_PATTERN);
});
