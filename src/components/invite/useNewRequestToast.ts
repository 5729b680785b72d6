import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { REQUEST_POLL_INTERVAL_MS, useRequestsQuery } from '@/api/requests';
import { useIsScreenActive } from '@/hooks/useIsScreenActive';
import { useShowToast } from '@/hooks/useShowToast';
import { getFirstName } from '@/lib/names';

/** Polls for requests while the screen is active, and announces each one that arrives. */
export function useNewRequestToast(): void {
    const showToast = useShowToast();
    const isActive = useIsScreenActive();
    const requests = useRequestsQuery({
        refetchInterval: isActive && REQUEST_POLL_INTERVAL_MS,
    }).data;
    const previousRequestsRef = useRef(requests);

    useEffect(() => {
        const previousUserIds = previousRequestsRef.current?.map(({ user }) => user.id);
        previousRequestsRef.current = requests;
        if (!isActive || !previousUserIds) return;

        const newRequest = requests?.find(({ user }) => !previousUserIds.includes(user.id));
        if (!newRequest) return;
        showToast({
            message: `${getFirstName(newRequest.user.displayName)} follows you`,
            tone: 'success',
            action: { label: 'View', onPress: () => router.navigate('/requests') },
        });
    }, [requests, isActive, showToast]);
}
