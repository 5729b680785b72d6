import type { UserSummary } from '@pinfolk/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import { Avatar } from './Avatar';

const MAX_AVATAR_COUNT = 3;

interface AvatarStackProps {
    users: UserSummary[];
    /** The color behind the stack, which outlines each avatar. */
    backgroundColor?: ColorName;
}

export function AvatarStack({ users, backgroundColor = 'canvas' }: AvatarStackProps): ReactElement {
    const { tw } = useTheme();
    return (
        <View style={tw`flex-row`}>
            {users.slice(0, MAX_AVATAR_COUNT).map((user, index) => (
                <View key={user.id} style={index > 0 && tw`-ml-1.5`}>
                    <Avatar user={user} size={34} border={{ color: backgroundColor, width: 2 }} />
                </View>
            ))}
        </View>
    );
}
