/** The PDF's margins in points. Android reads them from the CSS `@page` rule, and iOS from a print option. */
export const PAGE_MARGINS = { top: 40, right: 44, bottom: 48, left: 44 };
