import { extractSignInCode } from './signInCode';

test.each(['481 903', '481-903\n', '４８１９０３', '481903 is your code. It lasts 10 minutes.'])(
    'reads the code from the pasted text %j',
    (text) => {
        expect(extractSignInCode(text, '')).toBe('481903');
    },
);

test('appends a typed digit', () => {
    expect(extractSignInCode('481', '48')).toBe('481');
});

test('replaces a wrong code with one that is pasted after it', () => {
    expect(extractSignInCode('111111481 903', '111111')).toBe('481903');
});

test('starts a new code with a digit that is typed after a wrong code', () => {
    expect(extractSignInCode('1111114', '111111')).toBe('4');
});

test('starts a new code with a digit that is typed before a wrong code', () => {
    expect(extractSignInCode('4111111', '111111')).toBe('4');
});

test('deletes the last digit of a wrong code', () => {
    expect(extractSignInCode('48190', '481902')).toBe('48190');
});
