import { useCallback, useState } from 'react';

/** A view's size, or `initial` until it is known, and the `onLayout` handler that measures it. */
export default function useSize(initial = null) {
  const [size, setSize] = useState(initial);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    const [width, height] = [Math.round(layout.width), Math.round(layout.height)];
    // A screen hidden behind another measures as nothing on the web.
    if (width === 0) return;
    setSize((known) => (known?.width === width && known?.height === height ? known : { width, height }));
  }, []);
  return [size, onLayout];
}
