import type { PickMediaOptions } from '@/device/gallery';
import type { LocalMedia } from '@/device/localMedia';
import { createFakePermission } from './permission';

export function createFakeGallery() {
    const queuedSelections: LocalMedia[][] = [];

    return {
        permission: createFakePermission(),
        /** Sets what the member selects in the next picker. Without it, they cancel. */
        queueSelection: (...items: LocalMedia[]) => void queuedSelections.push(items),
        pickMedia: jest.fn(async ({ types, selectionLimit }: PickMediaOptions) => {
            const items = queuedSelections.shift() ?? [];
            return items.filter(({ type }) => types.includes(type)).slice(0, selectionLimit);
        }),
        saveMedia: jest.fn(async () => {}),
    };
}
