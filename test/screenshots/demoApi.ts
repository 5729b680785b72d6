import { createFakeDependencies } from '../../dev/fake-api/fakeDependencies';
import { createMemoryRepositories } from '../../dev/fake-api/memoryRepositories';
import { MemoryStore } from '../../dev/fake-api/memoryStore';
import { createMemoryMailer } from '../../dev/memoryMailer';
import type { DemoMembers } from '../../dev/seed/members';
import { seedDemoData } from '../../dev/seed/seedDemoData';
import { ensureCityIndex } from '../../server/scripts/cityIndex/compileCityIndex';
import { buildApp } from '../../server/src/buildApp';
import { loadGeonamesGeocoder } from '../../server/src/geo/geonames/geonamesGeocoder';
import { createHttpClient } from '../support/factories';

/** Starts the fake API with the demo data. `restoreDemoData` undoes every later change. */
export async function startDemoApi() {
    await ensureCityIndex();
    const store = new MemoryStore();
    const mailer = createMemoryMailer();
    const dependencies = await createFakeDependencies({
        repositories: createMemoryRepositories(store),
        geocoder: await loadGeonamesGeocoder(),
        mailer,
    });
    const sessions = await seedDemoData(dependencies);
    const snapshots = Object.values(store).map((table) => ({ table, rows: table.filter({}) }));
    const app = buildApp(dependencies);
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    const api = { url, readSignInCode: mailer.readSignInCode };
    const memberEntries = Object.entries(sessions).map(([name, session]) => [
        name,
        { ...session, ...createHttpClient(api, session.token) },
    ]);

    return {
        ...api,
        members: Object.fromEntries(memberEntries) as DemoMembers,
        restoreDemoData() {
            for (const { table, rows } of snapshots) {
                table.delete({});
                table.insert(...rows);
            }
        },
        async stop() {
            app.server.closeAllConnections();
            await app.close();
            await dependencies.removeFiles();
        },
    };
}

export type DemoApi = Awaited<ReturnType<typeof startDemoApi>>;
