import { startTransition, useState } from 'react';

/** Returns `[width, onLayout]` for a view. `width` is 0 until a background render after its layout. */
export function useLayoutWidth() {
  const [width, setWidth] = useState(0);

  function handleLayout({ nativeEvent }) {
    const layoutWidth = nativeEvent.layout.width;
    // A hidden screen can report a width of 0.
    if (layoutWidth > 0) startTransition(() => setWidth(layoutWidth));
  }

  return [width, handleLayout];
}
