import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface AnchoredLabelProps extends ViewProps {
  centerX: number;
  chartWidth: number;
}

/** Centres its content on `centerX`, as far as the edges of the chart allow. It is hidden until it is measured. */
export function AnchoredLabel({ centerX, chartWidth, style, ...props }: AnchoredLabelProps): ReactNode {
  const [width, setWidth] = useState(0);
  const translateX = Math.max(0, Math.min(chartWidth - width, centerX - width / 2));
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[{ position: 'absolute', left: 0, opacity: width > 0 ? 1 : 0, transform: [{ translateX }] }, style]}
      {...props}
    />
  );
}
