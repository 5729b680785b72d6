import type { ReactElement } from 'react';
import { ScanScreen } from '@/components/invite/ScanScreen';
import { ThemeScope } from '@/contexts/ThemeContext';

export default function ScanRoute(): ReactElement {
    return (
        <ThemeScope colorScheme="dark">
            <ScanScreen />
        </ThemeScope>
    );
}
