import { router } from 'expo-router';
import type { ButtonProps } from '@/components/ui/Button';

/** The action of every empty state that a first friend would fill. */
export const ADD_FRIEND_ACTION: ButtonProps = {
    label: 'Add friend',
    icon: 'qr-code-outline',
    onPress: () => router.navigate('/my-qr'),
};
