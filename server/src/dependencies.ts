import type { Mailer } from './auth/mailer';
import type { Clock } from './clock';
import type { Geocoder } from './geo/geocoder';
import type { LogStream } from './http/logging';
import type { MediaStorage } from './media/storage/mediaStorage';
import type { Repositories } from './repositories';

export interface AppSettings {
    /** The HMAC key for sign-in codes and rate-limit keys. */
    authSecret: string;
    /** Base of invite links, without a trailing slash. */
    publicUrl: string;
    /** Addresses and CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
    trustedProxies: string[];
    rateLimitPerMinute: number;
    authRateLimitPerMinute: number;
}

export interface AppDependencies {
    repositories: Repositories;
    mediaStorage: MediaStorage;
    mailer: Mailer;
    geocoder: Geocoder;
    clock: Clock;
    settings: AppSettings;
    /** Holds uploads while they are processed. */
    temporaryDirectory: string;
    /** Without it, nothing is logged. */
    logStream?: LogStream;
}
