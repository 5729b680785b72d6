import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { RunningApi } from './factories';

const mailDirectory = process.env.TEST_MAIL_DIRECTORY!;

/** The fake API that Jest's global setup started; see test/jest/apiProcess.ts. */
export const testApi: RunningApi = {
    url: process.env.TEST_API_URL!,
    readSignInCode: (email) => readFileSync(join(mailDirectory, email), 'utf8'),
};

/** Makes the mailer fail for `email` until the returned function is called. */
export function rejectMail(email: string) {
    const markerPath = join(mailDirectory, `${email}.rejected`);
    writeFileSync(markerPath, '');
    return () => rmSync(markerPath);
}
