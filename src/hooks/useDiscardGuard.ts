import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useServices } from '@/contexts/ServicesContext';

/** Asks before any way of leaving the screen, while it has unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
    const { dialogs } = useServices().device;
    const navigation = useNavigation();

    usePreventRemove(hasUnsavedChanges, async ({ data }) => {
        const isConfirmed = await dialogs.confirm({
            title: 'Discard your changes?',
            message: "They haven't been saved.",
            confirmLabel: 'Discard',
            cancelLabel: 'Keep editing',
            isDestructive: true,
        });
        if (isConfirmed) navigation.dispatch(data.action);
    });
}
