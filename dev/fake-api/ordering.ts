import { PAGE_ROW_LIMIT, type Cursor } from '../../server/src/http/pagination';

interface SortableRow {
    createdAt: string;
    id?: string;
}

function getSortKey({ createdAt, id = '' }: SortableRow): string {
    return createdAt + id;
}

export function sortNewestFirst<Row extends SortableRow>(rows: Row[]): Row[] {
    return rows.toSorted((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1));
}

export function selectPageRows<Row extends Cursor>(rows: Row[], cursor: Cursor): Row[] {
    const precedingRows = rows.filter((row) => getSortKey(row) < getSortKey(cursor));
    return sortNewestFirst(precedingRows).slice(0, PAGE_ROW_LIMIT);
}
