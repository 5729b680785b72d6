import { useState, type ReactElement } from 'react';
import { App } from '@/App';
import { createPreviewDeviceServices } from './device/deviceServices';
import { PhoneFrame } from './system/PhoneFrame';
import './system/page.css';

const MAX_PHONE_WIDTH_PX = 600;
const isDesktopWindow = window.innerWidth > MAX_PHONE_WIDTH_PX;

export function PreviewRoot(): ReactElement {
    const [deviceServices] = useState(createPreviewDeviceServices);

    if (isDesktopWindow) return <PhoneFrame />;
    return <App deviceServices={deviceServices} />;
}
