import type { ReactElement } from 'react';
import { MyQrScreen } from '@/components/invite/MyQrScreen';
import { BrandScreen } from '@/components/ui/BrandScreen';

export default function MyQrRoute(): ReactElement {
    return (
        <BrandScreen>
            <MyQrScreen />
        </BrandScreen>
    );
}
