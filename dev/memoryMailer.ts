import type { Mailer } from '../server/src/auth/mailer';

interface MemoryMailer extends Mailer {
    /** Returns the code in the newest message to `email`. */
    readSignInCode(email: string): string;
}

export function createMemoryMailer(): MemoryMailer {
    const codesByEmail = new Map<string, string>();
    return {
        sendSignInCode: async (email, code) => {
            codesByEmail.set(email, code);
        },
        readSignInCode: (email) => {
            const code = codesByEmail.get(email);
            if (!code) throw new Error(`no sign-in code was sent to ${email}`);
            return code;
        },
    };
}
