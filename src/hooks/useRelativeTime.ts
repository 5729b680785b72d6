import { useEffect, useState } from 'react';
import { formatRelativeTime } from '@/lib/format';

const UPDATE_INTERVAL_MS = 60_000;

/** `formatRelativeTime` for a component that can stay mounted for days. */
export function useRelativeTime(timestamp: string): string {
    const [now, setNow] = useState(() => new Date());
    useEffect(() => {
        const timer = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
        return () => clearInterval(timer);
    }, []);
    return formatRelativeTime(timestamp, now);
}
