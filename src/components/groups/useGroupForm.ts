import { MAX_GROUP_NAME_LENGTH, type Friend } from '@pinfolk/contract';
import { useEffect, useState } from 'react';
import {
    useDeleteGroupMutation,
    useGroupsQuery,
    useSaveGroupMutation,
    type GroupInput,
} from '@/api/groups';
import { useServices } from '@/contexts/ServicesContext';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { describeError } from '@/lib/errorMessages';
import { isSameName } from '@/lib/names';
import { describeNameError } from '@/lib/nameValidation';
import { navigateBack } from '@/services/navigation';

interface GroupForm {
    name: string;
    memberIds: string[];
    nameError: string | undefined;
    saveError: string | undefined;
    isSaving: boolean;
    changeName(name: string): void;
    toggleMember(userId: string): void;
    /** Calls `onInvalidName` instead of saving when it sets `nameError`. */
    saveGroup(onInvalidName: () => void): void;
    confirmDelete(): Promise<void>;
}

/** Leaves the screen once the group is saved or deleted. */
export function useGroupForm(initialGroup: GroupInput, friends: Friend[]): GroupForm {
    const { dialogs } = useServices().device;
    const { data: groups = [] } = useGroupsQuery();
    const saveMutation = useSaveGroupMutation();
    const deleteMutation = useDeleteGroupMutation();
    const [name, setName] = useState(initialGroup.name);
    const [nameError, setNameError] = useState<string>();
    const [toggledIds, setToggledIds] = useState<string[]>([]);
    const [initialMemberIds] = useState(() => new Set(initialGroup.memberIds));

    const memberIds = friends
        .map(({ id }) => id)
        .filter((id) => initialMemberIds.has(id) !== toggledIds.includes(id));
    const hasChanges = name !== initialGroup.name || toggledIds.length > 0;
    const isFinished = saveMutation.isSuccess || !deleteMutation.isIdle;

    function findNameError(): string | undefined {
        const isDuplicate = groups.some(
            (group) => group.id !== initialGroup.id && isSameName(group.name, name),
        );
        if (isDuplicate) return 'You already have a group with this name.';
        return describeNameError(name, MAX_GROUP_NAME_LENGTH);
    }

    useDiscardGuard(hasChanges && !isFinished);
    useEffect(() => {
        if (isFinished) navigateBack();
    }, [isFinished]);

    return {
        name,
        memberIds,
        nameError,
        saveError: saveMutation.isError ? describeError(saveMutation.error) : undefined,
        isSaving: saveMutation.isPending,
        changeName(newName) {
            setName(newName);
            setNameError(undefined);
        },
        toggleMember(userId) {
            setToggledIds((ids) =>
                ids.includes(userId) ? ids.filter((id) => id !== userId) : [...ids, userId],
            );
        },
        saveGroup(onInvalidName) {
            const error = findNameError();
            setNameError(error);
            if (error === undefined) saveMutation.mutate({ id: initialGroup.id, name, memberIds });
            else onInvalidName();
        },
        async confirmDelete() {
            const isConfirmed = await dialogs.confirm({
                title: `Delete ${initialGroup.name}?`,
                message:
                    'Its members stay your friends, but no longer see the posts you shared only with this group.',
                confirmLabel: 'Delete',
                isDestructive: true,
            });
            if (isConfirmed && initialGroup.id !== undefined) {
                deleteMutation.mutate(initialGroup.id);
            }
        },
    };
}
