// The document is laid out at A4's width in CSS pixels; WebKit scales that width to the paper. Pages are filled to
// the height of US Letter at the same scale (1027 px), the shorter of the two paper sizes.
export const PAGE_WIDTH_PX = 794;
export const PAGE_MARGIN_PX = 48;
export const PAGE_HEADER_HEIGHT_PX = 50;
export const CONTENT_WIDTH_PX = PAGE_WIDTH_PX - 2 * PAGE_MARGIN_PX;
export const CONTENT_HEIGHT_PX = 910;

export const SECTION_GAP_PX = 20;
export const HEADING_HEIGHT_PX = 28;
export const TEXT_SIZE_PX = 12;
export const LINE_HEIGHT_PX = 17;
export const CELL_PADDING_PX = 6;
export const TABLE_HEADER_HEIGHT_PX = 40;
export const TITLE_SIZE_PX = 28;
export const TITLE_LINE_HEIGHT_PX = 34;
export const PORTRAIT_SIZE_PX = 76;
export const FIGURE_HEIGHT_PX = 70;
