/** A list of strings in two typed arrays, which load without parsing and stay off the JS heap. */
export interface StringTable {
    bytes: Buffer;
    /** String `i` occupies the bytes from `offsets[i]` up to `offsets[i + 1]`. */
    offsets: Uint32Array;
}

export function createStringTable(strings: string[]): StringTable {
    const offsets = new Uint32Array(strings.length + 1);
    let byteLength = 0;
    strings.forEach((text, index) => {
        byteLength += Buffer.byteLength(text);
        offsets[index + 1] = byteLength;
    });
    return { bytes: Buffer.from(strings.join('')), offsets };
}

export function getString({ bytes, offsets }: StringTable, index: number): string {
    return bytes.toString('utf8', offsets[index], offsets[index + 1]);
}

/** Returns the index of the first string of a sorted table that is not less than `text`. */
export function findLowerBound(table: StringTable, text: string): number {
    let low = 0;
    let high = table.offsets.length - 1;
    while (low < high) {
        const middle = Math.floor((low + high) / 2);
        if (getString(table, middle) < text) low = middle + 1;
        else high = middle;
    }
    return low;
}
