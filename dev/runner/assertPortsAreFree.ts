import { once } from 'node:events';
import { createServer } from 'node:net';
import * as PORTS_BY_NAME from '../ports';

export async function assertPortsAreFree(listenAddress: string): Promise<void> {
    for (const [name, port] of Object.entries(PORTS_BY_NAME)) {
        const server = createServer().listen(port, listenAddress);
        await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
            throw new Error(
                `port ${port} is not available (${code}). ` +
                    `Stop the process that uses it, or change ${name} in dev/ports.ts.`,
            );
        });
        await once(server.close(), 'close');
    }
}
