import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '@/contexts/ServicesContext';

/** Ignores a link that matches no route. A redirect to a guarded route would have no effect. */
export default function NotFoundRoute(): null {
    const { sessionStore } = useServices();
    useFocusEffect(
        useCallback(() => {
            const { session } = sessionStore.getState();
            if (router.canGoBack()) router.back();
            else if (!session) router.replace('/sign-in');
            else router.replace(session.hasProfile ? '/' : '/profile-setup');
        }, [sessionStore]),
    );
    return null;
}
