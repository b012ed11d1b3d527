import isEqual from 'fast-deep-equal';
import { memo, type ComponentType, type ReactElement } from 'react';

/** Each query gives new objects, so rows are compared by value: only those that changed redraw. */
export function memoRow<Props extends object>(
  Row: (props: Props) => ReactElement,
): ComponentType<Props> {
  return memo(Row, isEqual);
}
