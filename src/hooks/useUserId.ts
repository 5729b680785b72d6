import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';

/** The signed-in member's id; undefined while the protected screens unmount after a sign-out. */
export function useUserId(): string | undefined {
    return useStore(useServices().sessionStore, (state) => state.session?.userId);
}
