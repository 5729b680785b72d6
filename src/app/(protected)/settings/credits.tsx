import type { ReactElement } from 'react';
import { TopicList, type Topic } from '@/components/settings/TopicList';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

const TOPICS: Topic[] = [
    {
        icon: 'earth-outline',
        title: 'GeoNames',
        text: 'City names and coordinates are adapted from geonames.org, under the Creative Commons Attribution 4.0 licence.',
    },
    { icon: 'map-outline', title: 'Google Maps', text: 'Map data © Google and its suppliers.' },
    {
        icon: 'text-outline',
        title: 'Inter',
        text: 'Typeface by the Inter Project Authors, under the SIL Open Font License 1.1.',
    },
    { icon: 'shapes-outline', title: 'Ionicons', text: 'Icons by Ionic, under the MIT licence.' },
];

export default function CreditsScreen(): ReactElement {
    return (
        <ScrollScreen title="Credits">
            <TopicList topics={TOPICS} />
        </ScrollScreen>
    );
}
