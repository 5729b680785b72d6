import { lanNetwork } from 'lan-network';
import { API_PORT } from '../ports';

export interface HostConfig {
    isLan: boolean;
    listenAddress: string;
    /** The host in printed URLs and invite links. */
    publicHost: string;
    apiUrl: string;
}

/** Asks as Metro does, so that both choose the same interface beside a VPN or a container bridge. */
async function getLanAddress(): Promise<string> {
    const { address, internal: isLoopback } = await lanNetwork({ noDhcp: true });
    if (isLoopback) throw new Error('--lan needs a network interface with an IPv4 address');
    return address;
}

export async function getHostConfig(isLan: boolean): Promise<HostConfig> {
    const publicHost = isLan ? await getLanAddress() : 'localhost';
    return {
        isLan,
        listenAddress: isLan ? '0.0.0.0' : '127.0.0.1',
        publicHost,
        apiUrl: `http://${publicHost}:${API_PORT}`,
    };
}
