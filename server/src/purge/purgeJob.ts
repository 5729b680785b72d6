import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import type { AppDependencies } from '../dependencies';
import { purgeExpiredData } from './purgeExpiredData';

const PURGE_INTERVAL_MS = 15 * 60 * 1000;

/** Purges now and at each interval. The returned function stops the job after its current run. */
export function startPurgeJob(
    dependencies: AppDependencies,
    logger: FastifyBaseLogger,
): () => Promise<void> {
    const abortController = new AbortController();
    const { signal } = abortController;

    async function runUntilAborted(): Promise<void> {
        while (!signal.aborted) {
            await purgeExpiredData(dependencies).catch((error: unknown) => {
                logger.error({ err: error }, 'purge failed');
            });
            // Rejects only on abort, which ends the loop.
            await sleep(PURGE_INTERVAL_MS, undefined, { signal }).catch(() => {});
        }
    }

    const completion = runUntilAborted();
    return () => {
        abortController.abort();
        return completion;
    };
}
