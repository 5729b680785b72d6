import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on a loopback port, which keeps the messages it receives. */
export async function startSmtpServer(port = 0) {
    const messages: { recipients: string[]; source: string }[] = [];
    const smtp = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        async onData(stream, session, callback) {
            const recipients = session.envelope.rcptTo.map((recipient) => recipient.address);
            messages.push({ recipients, source: await text(stream) });
            callback();
        },
    });
    await once(smtp.listen(port, '127.0.0.1'), 'listening');

    return {
        url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
        messages,
        readSignInCode(email: string) {
            const message = messages.findLast(({ recipients }) => recipients.includes(email));
            const code = message?.source.match(/^Subject: .*?(\d{6})/m)?.[1];
            if (!code) throw new Error(`no message to ${email} has a code in its subject`);
            return code;
        },
        close: () => new Promise<void>((resolve) => smtp.close(resolve)),
    };
}
