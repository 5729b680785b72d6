import { describeCaptionError } from './captionValidation';

test('accepts 500 grapheme clusters with surrounding whitespace', () => {
    expect(describeCaptionError(` ${'a'.repeat(499)}👨‍👩‍👧‍👦\n`)).toBeUndefined();
});

test('names the limit of a caption that is too long', () => {
    expect(describeCaptionError('a'.repeat(501))).toBe('Use 500 characters or fewer.');
});

test('names a control character as the cause', () => {
    expect(describeCaptionError('Kyoto\u0000')).toMatch(/hidden character/);
});
