import type { MouseEventHandler } from 'react';

/** For a button that can appear under the pointer between the two clicks of a double click. */
export function ignoreRepeatClick(onClick: () => void): MouseEventHandler {
  return ({ detail: clickCount }) => {
    if (clickCount <= 1) onClick();
  };
}
