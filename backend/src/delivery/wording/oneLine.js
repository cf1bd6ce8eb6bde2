import { lineField } from '@picket/core';

const anyLine = lineField(Infinity);

/** A line break in a name must not start a new header, or a line that looks like ours. */
export const oneLine = (text) => anyLine.parse(text);
