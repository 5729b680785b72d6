import * as Haptics from 'expo-haptics';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { ItemStrip } from '@/components/composer/ItemStrip';
import { PostForm } from '@/components/composer/PostForm';
import { useDraftActions } from '@/components/drafts/useDraftActions';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/contexts/ServicesContext';
import { useAddFromGallery } from '@/hooks/useAddFromGallery';
import { useDraft } from '@/hooks/useDrafts';
import { navigateBack, navigateToTab } from '@/services/navigation';

/** Edits the tray or, with `draftId`, a draft. Each change is saved, so leaving loses nothing. */
export default function ComposerScreen(): ReactElement {
    const { composer, draftManager, draftStore, toastStore } = useServices();
    const navigation = useNavigation();
    const params = useLocalSearchParams<{ draftId?: string }>();
    // Share replaces the tray while this screen is still on its way out.
    const [{ draftId, isNewPost }] = useState(() => ({
        draftId: params.draftId ?? draftStore.getState().tray.id,
        isNewPost: params.draftId === undefined,
    }));
    const draft = useDraft(draftId);
    const gallery = useAddFromGallery(draftId);
    const actions = useDraftActions(draftId, isNewPost ? () => navigateToTab('/') : navigateBack);

    useEffect(
        () => navigation.addListener('beforeRemove', () => draftManager.closeDraft(draftId)),
        [navigation, draftManager, draftId],
    );

    function sharePost(): void {
        void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
        // An item's removal can no longer be undone.
        toastStore.getState().dismissToast();
        draftManager.shareDraft(draftId);
        navigateToTab('/');
    }

    return (
        <Screen>
            <Header
                title={isNewPost ? 'New post' : 'Edit draft'}
                action={
                    <IconButton
                        icon="trash-outline"
                        iconSize={22}
                        accessibilityLabel="Discard post"
                        isDisabled={actions.isDiscarding}
                        onPress={actions.confirmDiscard}
                    />
                }
            />
            {draft && (
                <PostForm
                    fields={draft}
                    onChange={(fields) => composer.setFields(draftId, fields)}
                    offlineMessage="Offline · Will post later"
                    submitAction={{
                        label: 'Share',
                        isDisabled:
                            draft.items.length === 0 || gallery.isAdding || actions.isDiscarding,
                        onPress: sharePost,
                    }}>
                    <ItemStrip
                        items={draft.items}
                        isAdding={gallery.isAdding}
                        onAdd={gallery.addFromGallery}
                    />
                </PostForm>
            )}
        </Screen>
    );
}
