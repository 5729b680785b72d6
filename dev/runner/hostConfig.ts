import { networkInterfaces } from 'node:os';
import { API_PORT } from '../ports';

export interface HostConfig {
    isLan: boolean;
    listenAddress: string;
    /** The host in printed URLs and invite links. */
    publicHost: string;
    apiUrl: string;
}

function getLanAddress(): string {
    const lanInterface = Object.values(networkInterfaces())
        .flat()
        .find((entry) => entry?.family === 'IPv4' && !entry.internal);
    if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address');
    return lanInterface.address;
}

/** `host` replaces the first interface's address, which can belong to a VPN or a container bridge. */
export function getHostConfig(isLan: boolean, host?: string): HostConfig {
    const publicHost = isLan ? (host ?? getLanAddress()) : 'localhost';
    return {
        isLan,
        listenAddress: isLan ? '0.0.0.0' : '127.0.0.1',
        publicHost,
        apiUrl: `http://${publicHost}:${API_PORT}`,
    };
}
