import { RECENT_POST_DAYS, type BoundingBox } from '@pinfolk/contract';
import { getTimestampAfterDays, type Clock } from '../clock';
import type { AppDependencies } from '../dependencies';
import { getFriend } from '../friends/friendshipService';
import { getGroup } from '../groups/groupService';
import { MIN_TIMESTAMP } from '../http/pagination';
import type { PinFilter, SerializedPin } from './pinRepository';

function buildRecentFilter(box: BoundingBox, clock: Clock): PinFilter {
    return { ...box, minCreatedAt: getTimestampAfterDays(clock.now(), -RECENT_POST_DAYS) };
}

export async function getRecentPins(
    { repositories, clock }: AppDependencies,
    viewerId: string,
    box: BoundingBox,
    groupId: string | undefined,
): Promise<SerializedPin[]> {
    const filter = buildRecentFilter(box, clock);
    if (!groupId) return repositories.pins.listAll(viewerId, filter);

    const { memberIds } = await getGroup(repositories, viewerId, groupId);
    return repositories.pins.listByAuthors(viewerId, memberIds, filter);
}

/** Own posts have no age limit. */
export async function getOwnPins(
    { repositories }: AppDependencies,
    userId: string,
    box: BoundingBox,
): Promise<SerializedPin[]> {
    const filter = { ...box, minCreatedAt: MIN_TIMESTAMP };
    return repositories.pins.listByAuthors(userId, [userId], filter);
}

export async function getFriendPins(
    dependencies: AppDependencies,
    viewerId: string,
    friendId: string,
    box: BoundingBox,
): Promise<SerializedPin[]> {
    const { repositories, clock } = dependencies;
    const friend = await getFriend(dependencies, viewerId, friendId);
    const filter = buildRecentFilter(box, clock);
    return repositories.pins.listByAuthors(viewerId, [friend.id], filter);
}
