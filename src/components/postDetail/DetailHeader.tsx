import type { Post } from '@pinfolk/contract';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MoreButton } from '@/components/post/MoreButton';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useOpenMember } from '@/hooks/useOpenMember';
import { formatDate } from '@/lib/format';
import { navigateBack } from '@/services/navigation';

export function DetailHeader({ post }: { post: Post }): ReactElement {
    const { author, createdAt } = post;
    const { tw } = useTheme();
    const insets = useSafeAreaInsets();
    const openMember = useOpenMember();

    return (
        <View style={[tw`flex-row items-center px-1.5`, { paddingTop: insets.top }]}>
            <IconButton
                icon="chevron-back"
                iconSize={26}
                accessibilityLabel="Back"
                onPress={navigateBack}
            />
            <Touchable
                onPress={() => openMember(author.id)}
                style={tw`min-h-14 flex-1 flex-row items-center gap-2.5 py-1.5`}>
                <Avatar user={author} size={38} />
                <View style={tw`flex-1`}>
                    <Text weight="semibold" numberOfLines={1} maxFontScale={MAX_CONTROL_FONT_SCALE}>
                        {author.displayName}
                    </Text>
                    <Text
                        variant="metadata"
                        color="label-secondary"
                        maxFontScale={MAX_CONTROL_FONT_SCALE}>
                        {formatDate(createdAt)} · {format(createdAt, 'HH:mm')}
                    </Text>
                </View>
            </Touchable>
            <MoreButton post={post} isInPostDetail />
        </View>
    );
}
