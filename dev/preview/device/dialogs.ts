import type { DialogService } from '@/device/system';
import { showDialog } from '../system/showDialog';

export const dialogs: DialogService = {
    confirm: ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive }) =>
        showDialog({
            title,
            content: message,
            buttons: [
                { label: cancelLabel, style: 'cancel' },
                { label: confirmLabel, style: isDestructive ? 'destructive' : 'default' },
            ],
        }),
};
