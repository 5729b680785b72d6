import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { INLINE_ERROR_OPTIONS } from '@/api/queryClient';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/hooks/useShowToast';
import { buildEditPostHref } from '@/lib/routes';

interface DraftActions {
    isOpening: boolean;
    isDiscarding: boolean;
    /** Opens the Composer, or Edit post if the draft turns out to be published. */
    editDraft(): void;
    confirmDiscard(): Promise<void>;
}

export function useDraftActions(draftId: string, onDiscarded?: () => void): DraftActions {
    const { device, draftManager } = useServices();
    const showToast = useShowToast();

    const errorOptions = {
        ...INLINE_ERROR_OPTIONS,
        onError(): void {
            showToast({
                message:
                    "Can't check whether this was already posted. Try again when you're online.",
                tone: 'error',
            });
        },
    };
    const openMutation = useMutation({
        ...errorOptions,
        mutationFn: () => draftManager.openDraft(draftId),
        onSuccess: ({ isPublished }) =>
            router.navigate(
                isPublished
                    ? buildEditPostHref(draftId)
                    : { pathname: '/composer', params: { draftId } },
            ),
    });
    const discardMutation = useMutation({
        ...errorOptions,
        mutationFn: () => draftManager.discardDraft(draftId),
    });

    return {
        isOpening: openMutation.isPending,
        isDiscarding: discardMutation.isPending,
        editDraft: () => openMutation.mutate(),
        async confirmDiscard() {
            const isConfirmed = await device.dialogs.confirm({
                title: 'Discard this post?',
                message:
                    "Its caption, and any photos or videos that aren't in your gallery, will be deleted.",
                confirmLabel: 'Discard',
                cancelLabel: 'Keep',
                isDestructive: true,
            });
            if (isConfirmed) discardMutation.mutate(undefined, { onSuccess: onDiscarded });
        },
    };
}
