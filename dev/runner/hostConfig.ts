import { networkInterfaces } from 'node:os';

export interface HostConfig {
    isLan: boolean;
    listenAddress: string;
    /** The host in printed URLs and invite links. */
    publicHost: string;
}

export function getHostConfig(isLan: boolean): HostConfig {
    if (!isLan) return { isLan, listenAddress: '127.0.0.1', publicHost: 'localhost' };

    const lanInterface = Object.values(networkInterfaces())
        .flat()
        .find((entry) => entry?.family === 'IPv4' && !entry.internal);
    if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address');
    return { isLan, listenAddress: '0.0.0.0', publicHost: lanInterface.address };
}
