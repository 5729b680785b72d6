import type { CreateReportBody } from '@pinfolk/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { INLINE_ERROR_OPTIONS } from './queryClient';

export function useReportPostMutation(): UseMutationResult<void, Error, CreateReportBody> {
    const { api } = useServices();
    return useMutation({
        ...INLINE_ERROR_OPTIONS,
        mutationFn: (body) => api.request('POST', '/reports', { body }),
    });
}
