import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ItemThumbnail } from '@/components/composer/ItemThumbnail';
import { useAudience } from '@/components/composer/useAudience';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { Draft } from '@/lib/draft';
import { canRetryDraft } from '@/lib/draftSummary';
import { formatCount } from '@/lib/format';
import { formatPlaceTitle } from '@/lib/places';
import { DraftStatus } from './DraftStatus';
import { useDraftActions } from './useDraftActions';

/** With less room than this, in units of the font scale, Retry moves below the status. */
const MIN_STATUS_WIDTH = 120;

export const DraftCard = memo(function DraftCard({ draft }: { draft: Draft }): ReactElement {
    const { tw, fontScale } = useTheme();
    const { draftManager } = useServices();
    const actions = useDraftActions(draft.id);
    const audience = useAudience(draft);
    const details = [
        formatCount(draft.items.length, 'item'),
        draft.place && formatPlaceTitle(draft.place, undefined),
        audience.title,
    ];

    return (
        <View style={tw`gap-3 rounded-2xl border border-separator bg-sheet p-3`}>
            <View style={tw`hairline-b flex-row items-center gap-3 border-separator pb-3`}>
                <ItemThumbnail item={draft.items[0]} width={64} height={64} />
                <View style={tw`flex-1 gap-0.5`}>
                    <Text
                        variant="caption"
                        color={draft.caption.trim() ? 'label' : 'label-tertiary'}
                        numberOfLines={2}>
                        {draft.caption.trim() || 'No caption'}
                    </Text>
                    <Text variant="metadata" color="label-secondary" numberOfLines={4}>
                        {details.filter(Boolean).join(' · ')}
                    </Text>
                </View>
            </View>
            {/* Retry comes and goes with the connection, so it must not move Edit and Discard. */}
            <View style={tw`flex-row flex-wrap items-center gap-2`}>
                <View style={[tw`grow`, { flexBasis: MIN_STATUS_WIDTH * fontScale }]}>
                    <DraftStatus state={draft.state} />
                </View>
                {canRetryDraft(draft) && (
                    <Button label="Retry" size="small" onPress={draftManager.retryDrafts} />
                )}
            </View>
            <View style={tw`flex-row flex-wrap gap-2`}>
                <Button
                    label="Edit"
                    variant="secondary"
                    size="small"
                    isLoading={actions.isOpening}
                    isDisabled={actions.isDiscarding}
                    style={tw`grow`}
                    onPress={actions.editDraft}
                />
                <Button
                    label="Discard"
                    variant="destructive"
                    size="small"
                    isLoading={actions.isDiscarding}
                    isDisabled={actions.isOpening}
                    style={tw`grow`}
                    onPress={actions.confirmDiscard}
                />
            </View>
        </View>
    );
});
