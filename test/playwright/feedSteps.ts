import type { Phone } from './phone';

/** Scrolls the Feed to the card at `index`. */
export async function showFeedCard({ page }: Phone, index: number) {
    await page
        .getByRole('button', { name: /^(Photo|Video) / })
        .first()
        .waitFor();
    await page.getByTestId('feed-pager').evaluate((pager, cardIndex) => {
        pager.scrollTop = cardIndex * pager.clientHeight;
    }, index);
}
