/** A phone's list measures its pinned headings rightly, so it keeps its own cells. */
export const MeasuredCell = undefined;
