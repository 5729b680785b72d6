import { subHours } from 'date-fns/subHours';
import type { AppDependencies } from '../dependencies';
import { deleteMediaObjects } from '../media/mediaObjects';
import { removeStaleUploadDirectories } from '../media/uploadDirectories';

/** Leaves the job an hour to meet the limit of 24 hours. */
const UPLOAD_LIFETIME_HOURS = 23;
/** The objects of a younger row may not all be written yet, if its owner was deleted mid-upload. */
const MIN_PURGE_AGE_HOURS = 1;
const BATCH_SIZE = 20;

/** Idempotent, and safe to run in several processes at once. A failing step stops no other. */
export async function purgeExpiredData(dependencies: AppDependencies): Promise<void> {
    const { repositories, temporaryDirectory, clock } = dependencies;
    const now = clock.now();
    const results = await Promise.allSettled([
        purgeMedia(dependencies, now),
        removeStaleUploadDirectories(temporaryDirectory, subHours(now, UPLOAD_LIFETIME_HOURS)),
        repositories.sessions.deleteExpired(now.toISOString()),
        repositories.signInCodes.deleteExpired(now.toISOString()),
        repositories.rateLimits.deleteExpired(now.toISOString()),
    ]);
    throwFirstRejection(results);
}

async function purgeMedia(
    { repositories, mediaStorage }: AppDependencies,
    now: Date,
): Promise<void> {
    const { media } = repositories;
    await media.markUnattachedDeleted(subHours(now, UPLOAD_LIFETIME_HOURS).toISOString());

    // The row is deleted last: it is the only record of the objects, so a failed run can resume.
    async function purgeItem(key: string): Promise<void> {
        await deleteMediaObjects(mediaStorage, key);
        await media.delete(key);
    }

    const maxCreatedAt = subHours(now, MIN_PURGE_AGE_HOURS).toISOString();
    let results: PromiseSettledResult<void>[];
    do {
        const keys = await media.listDeletedKeys(maxCreatedAt, BATCH_SIZE);
        results = await Promise.allSettled(keys.map(purgeItem));
    } while (results.some((result) => result.status === 'fulfilled'));
    throwFirstRejection(results);
}

function throwFirstRejection(results: PromiseSettledResult<void>[]): void {
    const rejection = results.find((result) => result.status === 'rejected');
    if (rejection) throw rejection.reason;
}
