import type * as tables from '../../server/src/db/tables';

/** Column values that must all be equal, or a predicate. */
type Condition<Row> = Partial<Row> | ((row: Row) => boolean);

function toPredicate<Row>(condition: Condition<Row>): (row: Row) => boolean {
    if (typeof condition === 'function') return condition;
    const columns = Object.keys(condition) as (keyof Row)[];
    return (row) => columns.every((column) => row[column] === condition[column]);
}

/** Rows are replaced, never mutated, so a returned row is a snapshot as in a database. */
class MemoryTable<Row> {
    rows: Row[] = [];

    insert(...rows: Row[]): void {
        this.rows.push(...rows);
    }

    /** Inserts `row` unless a row matches `uniqueKey`, and returns whether it did. */
    insertIfAbsent(uniqueKey: Partial<Row>, row: Row): boolean {
        if (this.has(uniqueKey)) return false;
        this.insert(row);
        return true;
    }

    upsert(uniqueKey: Partial<Row>, row: Row): void {
        if (!this.insertIfAbsent(uniqueKey, row)) this.update(uniqueKey, row);
    }

    find(condition: Condition<Row>): Row | undefined {
        return this.rows.find(toPredicate(condition));
    }

    has(condition: Condition<Row>): boolean {
        return this.rows.some(toPredicate(condition));
    }

    filter(condition: Condition<Row>): Row[] {
        return this.rows.filter(toPredicate(condition));
    }

    /** Skips undefined values, as Kysely does. */
    update(condition: Condition<Row>, changes: Partial<Row>): void {
        const isMatch = toPredicate(condition);
        const entries = Object.entries(changes).filter(([, value]) => value !== undefined);
        const values = Object.fromEntries(entries);
        this.rows = this.rows.map((row) => (isMatch(row) ? { ...row, ...values } : row));
    }

    /** Returns the deleted rows. */
    delete(condition: Condition<Row>): Row[] {
        const deletedRows = new Set(this.filter(condition));
        this.rows = this.rows.filter((row) => !deletedRows.has(row));
        return [...deletedRows];
    }
}

export class MemoryStore {
    readonly users = new MemoryTable<tables.UserRow>();
    readonly sessions = new MemoryTable<tables.SessionRow>();
    readonly signInCodes = new MemoryTable<tables.SignInCodeRow>();
    readonly rateLimits = new MemoryTable<tables.RateLimitRow>();
    readonly follows = new MemoryTable<tables.FollowRow>();
    readonly friendships = new MemoryTable<tables.FriendshipRow>();
    readonly blocks = new MemoryTable<tables.BlockRow>();
    readonly groups = new MemoryTable<tables.GroupRow>();
    readonly groupMembers = new MemoryTable<tables.GroupMemberRow>();
    readonly posts = new MemoryTable<tables.PostRow>();
    readonly postGroups = new MemoryTable<tables.PostGroupRow>();
    readonly postViewers = new MemoryTable<tables.PostViewerRow>();
    readonly media = new MemoryTable<tables.MediaRow>();
    readonly likes = new MemoryTable<tables.LikeRow>();
    readonly comments = new MemoryTable<tables.CommentRow>();
    readonly reports = new MemoryTable<tables.ReportRow>();
}
