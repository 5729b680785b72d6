import { expect, test } from 'vitest';
import { emailSchema, verifyCodeBodySchema } from './auth';

const codeSchema = verifyCodeBodySchema.shape.code;

test.each([' Gran@Example.com ', 'ｇｒａｎ＠example.com', '\u202agran@example.com\u202c'])(
    'normalizes the address %j',
    (email) => {
        expect(emailSchema.parse(email)).toBe('gran@example.com');
    },
);

test('replaces a typographic apostrophe in an address', () => {
    expect(emailSchema.parse('o’brien@example.com')).toBe("o'brien@example.com");
});

test.each(['tom&ann@example.com', 'gran@müller.example', 'gran@example.xn--p1ai'])(
    'accepts the address %s',
    (email) => {
        expect(emailSchema.parse(email)).toBe(email);
    },
);

test.each([
    'gran@example',
    'gran@example,com',
    'gran@example.com.',
    'gran.@example.com',
    'gran@192.0.2.10',
])('rejects the address %s', (email) => {
    expect(emailSchema.safeParse(email).success).toBe(false);
});

test('rejects an address of more than 254 characters', () => {
    expect(emailSchema.safeParse(`${'a'.repeat(243)}@example.com`).success).toBe(false);
});

test.each(['081 903', '081-903', ' 081903\n', '０８１９０３', '٠٨١٩٠٣', '۰۸۱۹۰۳', '०८१९०३'])(
    'normalizes the code %j',
    (code) => {
        expect(codeSchema.parse(code)).toBe('081903');
    },
);

test.each(['48190', '4819034', 'abcdef'])('rejects the code %j', (code) => {
    expect(codeSchema.safeParse(code).success).toBe(false);
});
