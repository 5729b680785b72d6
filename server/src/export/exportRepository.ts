import type { QueryContext } from '../db/database';
import type { CommentRow } from '../db/tables';

type ExportedComment = Pick<CommentRow, 'id' | 'postId' | 'text' | 'createdAt'>;

export interface ExportRepository {
    /** All that `writerId` wrote, also under posts that they can no longer see. Newest first. */
    listComments(writerId: string): Promise<ExportedComment[]>;
}

export function createExportRepository({ db }: QueryContext): ExportRepository {
    return {
        listComments: (writerId) =>
            db
                .selectFrom('comments')
                .select(['id', 'postId', 'text', 'createdAt'])
                .where('userId', '=', writerId)
                .orderBy('createdAt', 'desc')
                .execute(),
    };
}
