import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { MAX_CONTROL_FONT_SCALE } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { formatDuration } from '@/lib/format';
import type { TrimRange } from '@/lib/mediaEdits';
import { getTrimLengthMs } from '@/lib/trimRange';

/** `7.0 s · 0:05 to 0:12`. A screen reader announces each change. */
export function TrimSummary({ range }: { range: TrimRange }): ReactElement {
    const { tw } = useTheme();
    const lengthText = `${(getTrimLengthMs(range) / 1000).toFixed(1)} s`;
    const rangeText = `${formatDuration(range.startMs)} to ${formatDuration(range.endMs)}`;

    useAnnouncement(`${lengthText}, ${rangeText}`);

    return (
        <Text
            variant="caption"
            maxFontScale={MAX_CONTROL_FONT_SCALE}
            color="label-secondary"
            isCentered
            style={tw`px-5 tabular-nums`}>
            <Text
                variant="caption"
                maxFontScale={MAX_CONTROL_FONT_SCALE}
                weight="bold"
                style={tw`tabular-nums`}>
                {lengthText}
            </Text>
            {` · ${rangeText}`}
        </Text>
    );
}
