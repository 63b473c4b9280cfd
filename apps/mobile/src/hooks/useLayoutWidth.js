import { useState } from 'react';

/** Returns `[width, onLayout]` for a view. `width` is 0 until its first layout. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);

  function handleLayout({ nativeEvent }) {
    // A hidden screen reports a width of 0.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return [width, handleLayout];
}
