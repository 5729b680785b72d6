import { format } from 'node:util';

const loggedMessages: string[] = [];

// Throwing from the call itself would let React or a promise chain swallow the failure.
for (const method of ['error', 'warn'] as const) {
    console[method] = (...parameters) => {
        loggedMessages.push(`console.${method}: ${format(...parameters)}`);
    };
}

afterEach(() => {
    const messages = loggedMessages.splice(0);
    if (messages.length > 0) throw new Error(messages.join('\n\n'));
});
