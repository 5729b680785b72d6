import { expect, test } from 'vitest';
import { createTextSchema } from './text';

const lineSchema = createTextSchema({ minLength: 1, maxLength: 3 });
const multilineSchema = createTextSchema({ minLength: 0, maxLength: 20, isMultiline: true });

test.each(['a', '東', 'e\u0301', '🇵🇹', '👨‍👩‍👧‍👦', '👩🏽‍❤️‍💋‍👨🏿'])('counts %s as one character', (grapheme) => {
    expect(lineSchema.safeParse(grapheme.repeat(3)).success).toBe(true);
    expect(lineSchema.safeParse(grapheme.repeat(4)).success).toBe(false);
});

test('rejects one character with hundreds of combining marks', () => {
    expect(lineSchema.safeParse(`a${'\u0301'.repeat(500)}`).success).toBe(false);
});

test('collapses whitespace in a single line before counting', () => {
    expect(lineSchema.parse('  a \n\t b ')).toBe('a b');
});

test('composes accents', () => {
    expect(lineSchema.parse('e\u0301')).toBe('\u00e9');
});

test('keeps the line breaks of multiline text, as LF', () => {
    expect(multilineSchema.parse(' one\r\n\r\ntwo\n')).toBe('one\n\ntwo');
});

test.each(['\v', '\f', '\u0085', '\u2028'])('converts the pasted line break %j', (lineBreak) => {
    expect(multilineSchema.parse(`one${lineBreak}two`)).toBe('one\ntwo');
});

test('removes the object replacement character', () => {
    expect(multilineSchema.parse('\ufffc Lisbon')).toBe('Lisbon');
});

test.each(['\u202aAna\u202c', 'Ana\u202e'])(
    'removes the bidi controls from the line %j',
    (text) => {
        expect(lineSchema.parse(text)).toBe('Ana');
    },
);

test.each(['', '   ', '\u200b', '\u3164', '\u2800'])('treats %j as blank', (text) => {
    expect(lineSchema.safeParse(text).error?.issues).toMatchObject([{ message: 'is blank' }]);
});

test.each(['a\u0000', 'a\u001b', 'a\ud800'])('rejects the forbidden character in %j', (text) => {
    expect(multilineSchema.safeParse(text).success).toBe(false);
});
