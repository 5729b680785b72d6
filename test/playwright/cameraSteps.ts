import { expect, type Page } from '@playwright/test';
import type { Phone } from './phone';

type Point = { x: number; y: number };

export async function pickFromGallery(
    phone: Phone,
    files: Parameters<Phone['queueGallerySelection']>[0],
) {
    phone.queueGallerySelection(files);
    await phone.pressButton('Choose from gallery');
    await expect(phone.page.getByRole('button', { name: 'Next' })).toBeEnabled();
}

export function selectOption({ page }: Phone, name: string) {
    return page.getByRole('radio', { name }).click();
}

/** Waits until the element has stopped moving. */
async function measureElement(page: Page, testId: string) {
    const element = await page.getByTestId(testId).elementHandle();
    await element.waitForElementState('stable');
    return element.boundingBox();
}

export async function dragPointer({ mouse }: Page, start: Point, translation: Point) {
    await mouse.move(start.x, start.y);
    await mouse.down();
    await mouse.move(start.x + translation.x, start.y + translation.y, { steps: 8 });
    await mouse.up();
}

export async function dragCropCorner({ page }: Phone, translation: Point) {
    await dragPointer(page, await measureElement(page, 'crop-frame'), translation);
}

/** `fraction` is a part of the filmstrip's width; it is negative for a drag to the left. */
export async function dragTrimHandle({ page }: Phone, handle: 'start' | 'end', fraction: number) {
    const viewport = await measureElement(page, 'filmstrip-viewport');
    const { x, y, width, height } = await measureElement(page, `trim-${handle}-handle`);
    const center = { x: x + width / 2, y: y + height / 2 };
    await dragPointer(page, center, { x: fraction * viewport.width, y: 0 });
}
