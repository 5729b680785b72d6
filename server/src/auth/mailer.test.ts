import { expect, onTestFinished, test } from 'vitest';
import { startApiForTest } from '../../../test/support/apiHarness';
import { expectError } from '../../../test/support/assertions';
import { createHttpClient, signIn } from '../../../test/support/factories';
import { startSmtpServer } from '../../../test/support/smtpServer';
import { createSmtpMailer } from './mailer';

async function startApiWithSmtp() {
    const smtp = await startSmtpServer();
    onTestFinished(smtp.close);
    const mailer = createSmtpMailer(smtp.url, 'Pinfolk <hello@example.com>');
    const { url } = await startApiForTest({ mailer });
    return { smtp, api: { url, readSignInCode: smtp.readSignInCode } };
}

test('the code in the subject line signs in', async () => {
    const { api, smtp } = await startApiWithSmtp();

    const account = await signIn(api, "o'brien+trips@example.com");

    expect(smtp.messages).toEqual([
        {
            recipients: [account.email],
            source: expect.stringContaining('From: Pinfolk <hello@example.com>'),
        },
    ]);
});

test('mail reaches an address with an internationalized domain name', async () => {
    const { api, smtp } = await startApiWithSmtp();

    await createHttpClient(api).request('POST', '/auth/code', { email: 'tom&ann@müller.example' });

    expect(smtp.messages[0].source).toContain('To: tom&ann@xn--mller-kva.example');
});

test('POST /auth/code answers 503 while the SMTP server is down', async () => {
    const { api, smtp } = await startApiWithSmtp();
    await smtp.close();

    const response = await createHttpClient(api).send('POST', '/auth/code', {
        email: 'gran@example.com',
    });

    expectError(response, 'mail_unavailable');
});

test('mail is delivered again when the SMTP server is back', async () => {
    const { api, smtp } = await startApiWithSmtp();
    const body = { email: 'gran@example.com' };
    await smtp.close();
    await createHttpClient(api).send('POST', '/auth/code', body);
    const restartedSmtp = await startSmtpServer(Number(new URL(smtp.url).port));
    onTestFinished(restartedSmtp.close);

    await createHttpClient(api).request('POST', '/auth/code', body);

    expect(restartedSmtp.messages).toHaveLength(1);
});
