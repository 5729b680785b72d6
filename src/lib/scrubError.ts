/** A class name or an error code, such as `TypeError`, `not_found` or `ERR_FILE_SYSTEM`. */
const IDENTIFIER_PATTERN = /^[A-Za-z]\w{0,63}$/;
/** A frame in a bundle or a source file, as Hermes and V8 print it. */
const STACK_FRAME_PATTERN = /^\s+at .*\.(?:(?:js)?bundle|[cm]?[jt]sx?)\b\S*:\d+:\d+\)?$/;

function isIdentifier(value: unknown): value is string {
    return typeof value === 'string' && IDENTIFIER_PATTERN.test(value);
}

function extractStackFrames({ stack = '', message }: Error): string[] {
    // The stack starts with the message, whose own lines can look like frames.
    return stack
        .replace(message, '')
        .split('\n')
        .filter((line) => STACK_FRAME_PATTERN.test(line));
}

function buildError(name: string, code: unknown, stackFrames: string[]): Error {
    // Crashlytics shows the message and not the name, so the message repeats it.
    const message = isIdentifier(code) ? `${name} (${code})` : name;
    return Object.assign(new Error(message), { name, stack: [message, ...stackFrames].join('\n') });
}

/**
 * Returns an error with only the type, code and stack frames of `thrownValue`. Its message,
 * cause and other properties can hold a caption, an address or a token, and are left out.
 */
export function scrubError(thrownValue: unknown): Error {
    if (!(thrownValue instanceof Error)) return buildError('NonError', typeof thrownValue, []);
    const name = isIdentifier(thrownValue.name) ? thrownValue.name : 'Error';
    const code = 'code' in thrownValue ? thrownValue.code : undefined;
    return buildError(name, code, extractStackFrames(thrownValue));
}
