import { useRef, type ReactElement } from 'react';
import { View, type CellRendererProps, type LayoutChangeEvent } from 'react-native';

/**
 * react-native-web wraps a pinned heading, which then reports that it lies at 0. The list would
 * lose its place, and mount the same rows over and over.
 */
export function MeasuredCell({
  style,
  onLayout,
  children,
}: CellRendererProps<unknown>): ReactElement {
  const ref = useRef<View & HTMLElement>(null);
  const report = (event: LayoutChangeEvent): void => {
    const { layout } = event.nativeEvent;
    const above = layout.y === 0 && ref.current?.parentElement?.previousElementSibling;
    const y = above instanceof HTMLElement ? above.offsetTop + above.offsetHeight : layout.y;
    onLayout?.({ ...event, nativeEvent: { layout: { ...layout, y } } });
  };
  return (
    <View ref={ref} style={style} onLayout={report}>
      {children}
    </View>
  );
}
