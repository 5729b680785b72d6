import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { RunningApi } from './factories';

const { TEST_API_URL = '', TEST_MAIL_DIRECTORY = '' } = process.env;

/** The fake API that Jest's global setup started; see test/jest/apiProcess.ts. */
export const testApi: RunningApi = {
    url: TEST_API_URL,
    readSignInCode: (email) => readFileSync(join(TEST_MAIL_DIRECTORY, email), 'utf8'),
};

/** Makes the mailer fail for `email` until the returned function is called. */
export function rejectMail(email: string) {
    const markerPath = join(TEST_MAIL_DIRECTORY, `${email}.rejected`);
    writeFileSync(markerPath, '');
    return () => rmSync(markerPath);
}
