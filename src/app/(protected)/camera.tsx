import type { ReactElement } from 'react';
import { CameraScreen } from '@/components/camera/CameraScreen';
import { ThemeScope } from '@/contexts/ThemeContext';

export default function CameraRoute(): ReactElement {
    return (
        <ThemeScope colorScheme="dark">
            <CameraScreen />
        </ThemeScope>
    );
}
