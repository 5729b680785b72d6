import { idSchema, PAGE_SIZE } from '@pinfolk/contract';
import { z } from 'zod';
import type { Timestamp } from '../db/tables';
import { ApiError } from '../errors';

/** The sort key of the previous page's last row. Lists are ordered by both fields, descending. */
export interface Cursor {
    createdAt: Timestamp;
    id: string;
}

/** The extra row tells whether another page follows. */
export const PAGE_ROW_LIMIT = PAGE_SIZE + 1;
export const MIN_TIMESTAMP = new Date(0).toISOString();

const FIRST_PAGE_CURSOR: Cursor = {
    createdAt: '9999-12-31T23:59:59.999Z',
    id: 'ffffffff-ffff-ffff-ffff-ffffffffffff',
};

const cursorFieldsSchema = z.tuple([
    z.iso.datetime({ precision: 3 }).refine((timestamp) => timestamp >= MIN_TIMESTAMP),
    idSchema,
]);

export function decodeCursor(text: string | undefined): Cursor {
    if (!text) return FIRST_PAGE_CURSOR;
    const fields = Buffer.from(text, 'base64url').toString().split('_');
    const result = cursorFieldsSchema.safeParse(fields);
    if (!result.success) throw new ApiError('request_invalid', 'cursor: is malformed');
    const [createdAt, id] = result.data;
    return { createdAt, id };
}

function encodeCursor({ createdAt, id }: Cursor): string {
    return Buffer.from(`${createdAt}_${id}`).toString('base64url');
}

/** `rows` holds at most PAGE_ROW_LIMIT rows. */
export function buildPage<Row extends Cursor>(
    rows: Row[],
): { items: Row[]; nextCursor: string | null } {
    const items = rows.slice(0, PAGE_SIZE);
    const lastItem = items.at(-1);
    return {
        items,
        nextCursor: lastItem && rows.length > PAGE_SIZE ? encodeCursor(lastItem) : null,
    };
}
