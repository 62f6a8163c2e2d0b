export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24 } as const;

export const RADIUS = 8;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 48;

/** On a tablet or a desktop, content keeps to a column of this width. */
export const MAX_CONTENT_WIDTH = 640;

export const HEBREW_FONT = "NotoSansHebrew";

export const HEBREW_SIZES = { inline: 18, row: 24, table: 27, headword: 40 } as const;
export type HebrewSize = keyof typeof HEBREW_SIZES;

/** Leaves room for the marks above and below the letters. */
export const HEBREW_LINE_HEIGHT = 1.6;
