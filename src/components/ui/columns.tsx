import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

interface ColumnsProps {
  children: ReactNode;
  /** The width, at a font scale of 1, below which a child moves to the next line. */
  minColumnWidth?: number;
  gap?: number;
}

/** Lays its children out in equal columns, which wrap on a narrow phone or with large text. */
export function Columns({ children, minColumnWidth = 120, gap = 12 }: ColumnsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.columns, { gap }]}>
      {Children.map(
        children,
        (child) =>
          child && (
            <View style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}>{child}</View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
});
