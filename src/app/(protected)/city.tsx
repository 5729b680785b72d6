import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CityThreadScreen } from '@/components/city/CityThreadScreen';

export default function CityRoute(): ReactElement {
    const { cityKey } = useLocalSearchParams();
    // A link can omit or repeat the parameter.
    if (typeof cityKey !== 'string' || cityKey === '') return <Redirect href="/map" />;
    return <CityThreadScreen key={cityKey} cityKey={cityKey} />;
}
