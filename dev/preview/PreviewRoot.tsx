import { useState, type ReactElement } from 'react';
import { App } from '@/App';
import { createPreviewDeviceServices } from './device/deviceServices';
import { FontScaleStyle } from './system/FontScaleStyle';
import { PhoneFrame } from './system/PhoneFrame';
import './system/page.css';

const MAX_PHONE_WIDTH_PX = 600;
const isDesktopWindow = window.innerWidth > MAX_PHONE_WIDTH_PX;

export function PreviewRoot(): ReactElement {
    const [deviceServices] = useState(createPreviewDeviceServices);

    if (isDesktopWindow) return <PhoneFrame />;
    return (
        <>
            <FontScaleStyle />
            <App deviceServices={deviceServices} />
        </>
    );
}
