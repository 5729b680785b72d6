import type { FastifyBaseLogger } from 'fastify';
import type { AppDependencies } from '../dependencies';
import { purgeExpiredData } from './purgeExpiredData';

const PURGE_INTERVAL_MS = 15 * 60 * 1000;

/** Purges now and at each interval. The returned function stops the job after its current run. */
export function startPurgeJob(
    dependencies: AppDependencies,
    logger: FastifyBaseLogger,
): () => Promise<void> {
    // Each run waits for the previous one, so that runs never overlap.
    let lastRun = Promise.resolve();

    function enqueueRun(): void {
        lastRun = lastRun
            .then(() => purgeExpiredData(dependencies))
            .catch((error: unknown) => logger.error({ err: error }, 'purge failed'));
    }

    enqueueRun();
    const timer = setInterval(enqueueRun, PURGE_INTERVAL_MS);
    return () => {
        clearInterval(timer);
        return lastRun;
    };
}
