import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MAX_CONTROL_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsCompactWidth } from '@/hooks/useIsCompactWidth';

interface FeedCaptionProps {
    caption: string;
    isExpanded: boolean;
    /** An expanded caption scrolls beyond this height. */
    maxHeight: number;
    onToggle(): void;
}

/** Measures the whole text once, so give it `key={caption}`. */
export function FeedCaption(props: FeedCaptionProps): ReactElement {
    const { caption, isExpanded, onToggle } = props;
    const { tw, fontScale } = useTheme();
    const [isLong, setIsLong] = useState(false);
    const collapsedLineCount = useIsCompactWidth() ? 1 : 2;
    const lineHeight = TEXT_VARIANTS.caption.lineHeight * fontScale;
    // "Show more" takes a line too, so a caption with one more line is shown whole.
    const collapsedHeight = (collapsedLineCount + 1.25) * lineHeight;

    return (
        <>
            <ScrollView
                nestedScrollEnabled
                bounces={false}
                scrollsToTop={false}
                scrollEnabled={isExpanded}
                onContentSizeChange={(_width, height) =>
                    height > collapsedHeight && setIsLong(true)
                }
                style={{ maxHeight: isLong ? props.maxHeight : collapsedHeight }}>
                <Pressable accessible={false} disabled={!isLong} onPress={onToggle}>
                    <Text
                        variant="caption"
                        numberOfLines={isLong && !isExpanded ? collapsedLineCount : undefined}>
                        {caption}
                    </Text>
                </Pressable>
            </ScrollView>
            {isLong && (
                <Touchable
                    aria-expanded={isExpanded}
                    onPress={onToggle}
                    style={tw`-mb-5 min-h-11 self-start pt-0.5 pr-6 pb-5`}>
                    <Text variant="caption" weight="semibold" maxFontScale={MAX_CONTROL_FONT_SCALE}>
                        {isExpanded ? 'Show less' : 'Show more'}
                    </Text>
                </Touchable>
            )}
        </>
    );
}
