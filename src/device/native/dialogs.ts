import { Alert, type AlertButton } from 'react-native';
import type { DialogService } from '../system';

export const dialogs: DialogService = {
    confirm({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) {
        return new Promise((resolve) => {
            const buttons: AlertButton[] = [
                { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
                {
                    text: confirmLabel,
                    style: isDestructive ? 'destructive' : 'default',
                    onPress: () => resolve(true),
                },
            ];
            Alert.alert(title, message, buttons, {
                cancelable: true,
                onDismiss: () => resolve(false),
            });
        });
    },
};
