import { router } from 'expo-router';
import type { ButtonProps } from '@/components/ui/Button';

/** The action of every empty state that a post of the member's own would fill. */
export const NEW_POST_ACTION: ButtonProps = {
    label: 'New post',
    icon: 'camera-outline',
    onPress: () => router.navigate('/camera'),
};
