import { profileSchema, type Profile } from '@pinfolk/contract';
import {
    useMutation,
    useQuery,
    type UseMutationResult,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { INLINE_ERROR_OPTIONS, PERSISTED_QUERY_OPTIONS } from './queryClient';

export const PROFILE_QUERY_KEY = ['profile'] as const;

export function useProfileQuery(): UseQueryResult<Profile> {
    const { api } = useServices();
    return useQuery({
        ...PERSISTED_QUERY_OPTIONS,
        queryKey: PROFILE_QUERY_KEY,
        queryFn: ({ signal }) => api.request('GET', '/me', { schema: profileSchema, signal }),
    });
}

export interface ProfileInput {
    displayName: string;
    /** A local JPEG. null removes the avatar; undefined keeps it. */
    avatarUri?: string | null;
}

/** Creates the profile if the session has none, and otherwise updates it. */
export function useSaveProfileMutation(): UseMutationResult<Profile, Error, ProfileInput> {
    const { api, queryClient, sessionManager, sessionStore } = useServices();
    return useMutation({
        ...INLINE_ERROR_OPTIONS,
        mutationFn: async ({ displayName, avatarUri }) => {
            const avatarKey = avatarUri
                ? (await api.uploadMedia({ uri: avatarUri, mimeType: 'image/jpeg' })).key
                : avatarUri;
            const method = sessionStore.getState().session?.hasProfile ? 'PATCH' : 'POST';
            return api.request(method, '/me', {
                body: { displayName, avatarKey },
                schema: profileSchema,
            });
        },
        onSuccess: async (profile) => {
            // Cached posts and comments embed the previous name and avatar.
            void queryClient.invalidateQueries();
            queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
            await sessionManager.markProfileCreated();
        },
    });
}
