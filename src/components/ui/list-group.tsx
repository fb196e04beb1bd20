import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { radii, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/themes';

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's slice of a group's card, so that a virtualized list can draw the same card. */
export function ListCell({ isFirst, isLast, children }: ListCellProps): ReactElement {
  const { surface, outlineVariant } = useColors();
  return (
    <View
      style={[
        styles.cell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
        { backgroundColor: surface, borderColor: outlineVariant },
      ]}
    >
      {children}
      {!isLast && <Divider bold style={[styles.divider, isFirst && styles.firstDivider]} />}
    </View>
  );
}

/** A card of rows with dividers. Each direct child is one row. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListCell>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { borderLeftWidth: 1, borderRightWidth: 1 },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.list,
    borderTopRightRadius: radii.list,
  },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.list,
    borderBottomRightRadius: radii.list,
  },
  divider: { marginHorizontal: spacing.md },
  // Offsets the top border. FlashList ignores a one-pixel difference in height, and leaves a gap.
  firstDivider: { marginTop: -1 },
});
