import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { seedDemoData } from '../seed/seedDemoData';
import { assertPortsAreFree } from './assertPortsAreFree';
import { runBundlers } from './bundlers';
import { runCleanup } from './cleanup';
import { createDevelopmentDependencies, startDevelopmentApi } from './developmentApi';
import { getHostConfig } from './hostConfig';
import { describeServers, describeStorage } from './startupMessages';

async function runServers(shutdownSignal: AbortSignal): Promise<void> {
    const { values } = parseArgs({
        options: { lan: { type: 'boolean', default: false }, host: { type: 'string' } },
    });
    const hostConfig = getHostConfig(values.lan, values.host);
    await assertPortsAreFree(hostConfig.listenAddress);
    const databaseUrl = process.env.DATABASE_URL;
    console.log(describeStorage(databaseUrl));

    const dependencies = await createDevelopmentDependencies(hostConfig, databaseUrl);
    await startDevelopmentApi(dependencies, hostConfig);
    const sessions = await seedDemoData(dependencies);
    // Checked only after seeding, so that Ctrl-C never leaves the demo data half written.
    if (shutdownSignal.aborted) return;

    console.log(describeServers(hostConfig, sessions));
    await Promise.race([once(shutdownSignal, 'abort'), runBundlers(hostConfig)]);
}

const shutdown = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutdown.abort());

try {
    await runServers(shutdown.signal);
} catch (error) {
    console.error(String(error));
    process.exitCode = 1;
} finally {
    await runCleanup();
}
