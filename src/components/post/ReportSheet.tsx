import type { Post, ReportReason } from '@pinfolk/contract';
import { useState, type ReactElement } from 'react';
import { useReportPostMutation } from '@/api/reports';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SheetMessage } from '@/components/ui/SheetMessage';
import { useConfirmBlock } from '@/hooks/useConfirmBlock';
import { describeError } from '@/lib/errorMessages';
import { getFirstName } from '@/lib/names';

const REASONS: { value: ReportReason; title: string; subtitle: string }[] = [
    { value: 'spam', title: 'Spam', subtitle: 'Advertising, scams or repeated posts' },
    { value: 'abuse', title: 'Abuse', subtitle: 'Harassment, threats or harm' },
    { value: 'other', title: 'Something else', subtitle: "It doesn't belong on Pinfolk" },
];

interface ReportSheetProps {
    post: Post;
    onClose(): void;
}

function ReportSentSheet({ post, onClose }: ReportSheetProps): ReactElement {
    const confirmBlock = useConfirmBlock();
    const firstName = getFirstName(post.author.displayName);

    async function blockAuthor(): Promise<void> {
        if (await confirmBlock(post.author)) onClose();
    }

    return (
        <Sheet
            onClose={onClose}
            footer={
                <>
                    <Button
                        label={`Block ${firstName}`}
                        variant="destructive"
                        onPress={blockAuthor}
                    />
                    <Button label="Done" variant="secondary" onPress={onClose} />
                </>
            }>
            <SheetMessage
                icon="checkmark"
                tone="primary"
                title="Report sent"
                message={`${firstName} isn't told. To stop seeing each other's posts, you can also block them.`}
            />
        </Sheet>
    );
}

export function ReportSheet({ post, onClose }: ReportSheetProps): ReactElement {
    const [reason, setReason] = useState<ReportReason | null>(null);
    const report = useReportPostMutation();
    if (report.isSuccess) return <ReportSentSheet post={post} onClose={onClose} />;

    return (
        <Sheet
            title="Report this post"
            onClose={onClose}
            footer={
                <>
                    {report.error && <FieldError message={describeError(report.error)} />}
                    <Button
                        label="Send report"
                        isDisabled={reason === null}
                        isLoading={report.isPending}
                        onPress={() => reason && report.mutate({ postId: post.id, reason })}
                    />
                </>
            }>
            {REASONS.map(({ value, title, subtitle }) => (
                <ListRow
                    key={value}
                    title={title}
                    subtitle={subtitle}
                    selection={{ role: 'radio', isSelected: value === reason }}
                    onPress={() => setReason(value)}
                />
            ))}
        </Sheet>
    );
}
