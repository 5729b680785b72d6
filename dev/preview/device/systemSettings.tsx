import type { PermissionName } from '../settings';
import { setAppState } from '../system/appState';
import { showDialog } from '../system/showDialog';
import { getPermissionStatus, PERMISSION_LABELS, setPermission } from './permissions';

/** As on a phone, the app is in the background while the settings are open. */
export async function openSystemSettings(): Promise<void> {
    const permissionNames = Object.keys(PERMISSION_LABELS) as PermissionName[];

    setAppState('background');
    await showDialog({
        title: 'Allow Pinfolk to Access',
        content: permissionNames.map((name) => (
            <label key={name}>
                {PERMISSION_LABELS[name]}
                <input
                    type="checkbox"
                    defaultChecked={getPermissionStatus(name) === 'granted'}
                    onChange={(event) => setPermission(name, event.target.checked)}
                />
            </label>
        )),
        buttons: [{ label: 'Back to Pinfolk', style: 'default' }],
    });
    setAppState('active');
}
