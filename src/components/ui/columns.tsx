import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

interface ColumnsProps {
  children: ReactNode;
  /** The width, at a font scale of 1, below which a child moves to the next line. */
  minColumnWidth?: number;
  /** The relative width of each column. The default is equal widths. */
  weights?: number[];
  gap?: number;
}

/** Lays its children out in columns, which wrap on a narrow phone or with large text. */
export function Columns({
  children,
  minColumnWidth = 120,
  weights = [],
  gap = 12,
}: ColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.columns, { gap }]}>
      {Children.map(children, (child, index) => {
        const weight = weights[index] ?? 1;
        const style = {
          flexGrow: weight,
          flexShrink: 1,
          flexBasis: minColumnWidth * weight * fontScale,
        };
        return child && <View style={style}>{child}</View>;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
});
