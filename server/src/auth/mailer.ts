import { createTransport } from 'nodemailer';

export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

/** Below the app's request timeout, so that an SMTP outage reaches the member as a 503. */
const SMTP_TIMEOUT_MS = 8_000;

export interface Mailer {
    sendSignInCode(email: string, code: string): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
    const transport = createTransport({
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
    });
    return {
        async sendSignInCode(email, code) {
            await transport.sendMail({
                from: sender,
                to: { name: '', address: email },
                subject: `${code} is your Pinfolk code`,
                text: [
                    `Your Pinfolk code is ${code}.`,
                    `Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once.`,
                    "If you didn't ask for a code, you can ignore this message.",
                ].join('\n\n'),
            });
        },
    };
}
