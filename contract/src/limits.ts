export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_GROUP_NAME_LENGTH = 30;
export const MAX_PLACE_NAME_LENGTH = 100;
export const MAX_CAPTION_LENGTH = 500;
export const MAX_COMMENT_LENGTH = 500;

export const MAX_MEDIA_ITEM_COUNT = 4;
export const MAX_MEDIA_BYTES = 200 * 1024 * 1024;
export const MAX_PHOTO_PIXEL_COUNT = 100_000_000;
export const MAX_PHOTO_EDGE_PX = 2048;
export const MIN_TRIM_LENGTH_MS = 1_000;
export const MAX_TRIM_LENGTH_MS = 60_000;

/** Width of the `medium` size of a photo. */
export const MEDIUM_WIDTH_PX = 1080;
/** Short edge of the `thumbnail` size of a photo, which is shown cropped to a square. */
export const THUMBNAIL_SHORT_EDGE_PX = 400;

export const MAX_FRIEND_COUNT = 1_000;
export const MAX_GROUP_COUNT = 100;

export const PAGE_SIZE = 20;
export const MAX_PIN_COUNT = 300;
/** Age limit of the posts on the Map and in a City Thread. */
export const RECENT_POST_DAYS = 90;

export const SIGN_IN_CODE_LENGTH = 6;
export const INVITE_TOKEN_LENGTH = 22;
export const INVITE_LIFETIME_DAYS = 7;
