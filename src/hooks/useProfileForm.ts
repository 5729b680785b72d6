import { MAX_DISPLAY_NAME_LENGTH, type UserSummary } from '@pinfolk/contract';
import { useState } from 'react';
import { useSaveProfileMutation, type ProfileInput } from '@/api/profile';
import { describeError } from '@/lib/errorMessages';
import { describeNameError } from '@/lib/nameValidation';
import { exportAvatar } from '@/services/avatarExport';
import { useGalleryPicker } from './useGalleryPicker';
import { useShowToast } from './useShowToast';

export interface ProfileForm {
    /** The member as edited so far. A newly picked avatar is in `avatarUri`. */
    user: UserSummary;
    avatarUri: ProfileInput['avatarUri'];
    errorMessage: string | undefined;
    hasChanges: boolean;
    isSaving: boolean;
    isSaved: boolean;
    changeDisplayName(text: string): void;
    pickAvatar(): Promise<void>;
    removeAvatar(): void;
    saveProfile(): void;
}

export function useProfileForm(initialUser: UserSummary): ProfileForm {
    const [displayName, setDisplayName] = useState(initialUser.displayName);
    const [avatarUri, setAvatarUri] = useState<ProfileInput['avatarUri']>();
    const [errorMessage, setErrorMessage] = useState<string>();
    const { pickMedia } = useGalleryPicker();
    const showToast = useShowToast();
    const mutation = useSaveProfileMutation();
    const isAvatarChanged = avatarUri !== undefined;

    return {
        user: {
            id: initialUser.id,
            displayName,
            avatarKey: isAvatarChanged ? null : initialUser.avatarKey,
        },
        avatarUri,
        errorMessage,
        hasChanges: isAvatarChanged || displayName !== initialUser.displayName,
        isSaving: mutation.isPending,
        isSaved: mutation.isSuccess,
        changeDisplayName(text) {
            setDisplayName(text);
            setErrorMessage(undefined);
        },
        async pickAvatar() {
            const [photo] = await pickMedia({ types: ['photo'], selectionLimit: 1 });
            if (!photo) return;
            try {
                setAvatarUri(await exportAvatar(photo));
            } catch {
                showToast({ message: "Couldn't use that photo. Try another one.", tone: 'error' });
            }
        },
        removeAvatar: () => setAvatarUri(null),
        saveProfile() {
            const nameError = describeNameError(displayName, MAX_DISPLAY_NAME_LENGTH);
            setErrorMessage(nameError);
            if (nameError !== undefined || mutation.isPending) return;
            mutation.mutate(
                { displayName, avatarUri },
                { onError: (error) => setErrorMessage(describeError(error)) },
            );
        },
    };
}
