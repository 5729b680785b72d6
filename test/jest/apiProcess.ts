import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createFakeDependencies } from '../../dev/fake-api/fakeDependencies';
import { buildApp } from '../../server/src/buildApp';
import { createFakeGeocoder } from '../fakes/geocoder';

// The tests run in other processes, and reach the mailer through files: see support/testApi.ts.
const mailDirectory = await mkdtemp(join(tmpdir(), 'pinfolk-mail-'));

async function sendSignInCode(email: string, code: string) {
    const mailboxPath = join(mailDirectory, email);
    if (existsSync(`${mailboxPath}.rejected`)) throw new Error('SMTP connection refused');
    await writeFile(mailboxPath, code);
}

const dependencies = await createFakeDependencies({
    mailer: { sendSignInCode },
    geocoder: createFakeGeocoder(),
});
const url = await buildApp(dependencies).listen({ host: '127.0.0.1', port: 0 });

async function stopProcess() {
    await Promise.all([
        dependencies.removeFiles(),
        rm(mailDirectory, { recursive: true, force: true }),
    ]);
    process.exit();
}

process.once('disconnect', stopProcess).once('SIGINT', stopProcess);
process.send?.({ TEST_API_URL: url, TEST_MAIL_DIRECTORY: mailDirectory });
