import { verifyCodeResponseSchema, type VerifyCodeBody } from '@pinfolk/contract';
import { noop, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { INLINE_ERROR_OPTIONS } from './queryClient';

export function useRequestCodeMutation(): UseMutationResult<void, Error, string> {
    const { api } = useServices();
    return useMutation({
        ...INLINE_ERROR_OPTIONS,
        mutationFn: (email) => api.request('POST', '/auth/code', { body: { email } }),
    });
}

export function useVerifyCodeMutation(): UseMutationResult<void, Error, VerifyCodeBody> {
    const { api, sessionManager } = useServices();
    return useMutation({
        ...INLINE_ERROR_OPTIONS,
        mutationFn: async (body) => {
            const { token, userId, isNew } = await api.request('POST', '/auth/verify', {
                body,
                schema: verifyCodeResponseSchema,
            });
            await sessionManager.startSession({ token, userId, hasProfile: !isNew });
        },
    });
}

export function useSignOutMutation(): UseMutationResult<void, Error, void> {
    const { api, sessionManager } = useServices();
    return useMutation({
        // Signing out must also work offline; the only copy of the token is deleted either way.
        mutationFn: () =>
            sessionManager.signOut(() => api.request('DELETE', '/auth/session').catch(noop)),
    });
}

export function useSignOutEverywhereMutation(): UseMutationResult<void, Error, void> {
    const { api, sessionManager } = useServices();
    return useMutation({
        mutationFn: () => sessionManager.signOut(() => api.request('DELETE', '/auth/sessions')),
    });
}
