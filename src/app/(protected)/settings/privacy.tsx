import type { ReactElement } from 'react';
import { TopicList, type Topic } from '@/components/settings/TopicList';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

const TOPICS: Topic[] = [
    {
        icon: 'people-outline',
        title: 'Who sees your posts',
        text: 'Only people who follow you and whom you follow back: all of them, or the groups you choose. New friends and new group members also see earlier posts. Anyone who sees a post could take a screenshot.',
    },
    {
        icon: 'eye-off-outline',
        title: 'Who sees you',
        text: 'There is no search and no public profile. People you follow see your name and photo. No member sees your e-mail address, your friend list or your groups.',
    },
    {
        icon: 'chatbubble-outline',
        title: 'Likes and comments',
        text: 'Yours show only to your own friends who can see that post.',
    },
    {
        icon: 'location-outline',
        title: 'Location',
        text: 'A post has a place only if you add one. The location that a camera hides inside photos and videos is removed.',
    },
    {
        icon: 'cut-outline',
        title: 'Trimmed videos',
        text: "Friends watch only the part you keep. The file they receive starts at the keyframe before your trim, which can be a few seconds earlier. The rest isn't stored.",
    },
    {
        icon: 'server-outline',
        title: 'The server',
        text: "Posts aren't end-to-end encrypted. Whoever operates this Pinfolk server can read what is stored on it. Deleted photos and videos are erased within 24 hours.",
    },
    {
        icon: 'map-outline',
        title: 'Google',
        text: 'Google serves the map, so it learns which areas you look at, but not your posts. If the app crashes, Google Crashlytics gets technical details without any of your content. On Android, the QR scanner can send Google usage statistics.',
    },
];

export default function PrivacyScreen(): ReactElement {
    return (
        <ScrollScreen title="Who sees what">
            <TopicList topics={TOPICS} />
        </ScrollScreen>
    );
}
