import type { ActivityPage } from '@pinfolk/contract';
import { min } from 'date-fns/min';
import type { AppDependencies } from '../dependencies';
import { buildPage, MIN_TIMESTAMP, type Cursor } from '../http/pagination';
import { lockUsers } from '../users/userLocks';

export async function getActivityPage(
    { repositories }: AppDependencies,
    userId: string,
    cursor: Cursor,
): Promise<ActivityPage> {
    const [user, events] = await Promise.all([
        repositories.users.find({ id: userId }),
        repositories.activity.listEvents(userId, cursor),
    ]);
    const readUntil = user?.activityReadUntil ?? MIN_TIMESTAMP;
    return buildPage(events.map((event) => ({ ...event, isUnread: event.createdAt > readUntil })));
}

/** The read position never moves backward, nor into the future. */
export function markActivityRead(
    { repositories, clock }: AppDependencies,
    userId: string,
    readUntil: string,
): Promise<void> {
    const activityReadUntil = min([readUntil, clock.now()]).toISOString();
    return repositories.runTransaction(async (transaction) => {
        const { caller } = await lockUsers(transaction, userId);
        if (activityReadUntil > (caller.activityReadUntil ?? MIN_TIMESTAMP)) {
            await transaction.users.update(userId, { activityReadUntil });
        }
    });
}
