import type { Duration } from 'date-fns';
import type { MemberName } from './members';
import type { DEMO_PLACES } from './places';

export interface DemoPost {
    author: MemberName;
    age: Duration;
    /** Files in `media/`. The poster of `name.mp4` is `name-poster.jpg`. */
    files: string[];
    caption: string;
    place?: keyof typeof DEMO_PLACES;
    /** The name of one of the author's groups. Without it, all friends see the post. */
    group?: string;
    likes?: MemberName[];
    comments?: [writer: MemberName, text: string][];
}
