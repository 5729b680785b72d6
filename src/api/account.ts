import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { DownloadOptions } from '@/device/files';
import { INLINE_ERROR_OPTIONS } from './queryClient';

export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
    const { api, sessionManager, toastStore } = useServices();
    return useMutation({
        mutationFn: () => sessionManager.signOut(() => api.request('DELETE', '/me')),
        onSuccess: () =>
            toastStore
                .getState()
                .showToast({ message: 'Your account was deleted.', isOverHeader: true }),
    });
}

type ExportOptions = Pick<DownloadOptions, 'onProgress' | 'signal'>;

/** Downloads the member's data, and resolves with the URI of the ZIP file. */
export function useExportMutation(): UseMutationResult<string, Error, ExportOptions> {
    const { api, device } = useServices();
    return useMutation({
        ...INLINE_ERROR_OPTIONS,
        mutationFn: (options) => {
            const { uri: url, headers } = api.getSource('/me/export');
            return device.files.downloadFile({ ...options, url, headers, fileName: 'Pinfolk.zip' });
        },
    });
}
