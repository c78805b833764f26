import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card.js';
import { Divider } from './Divider.js';

/** A card of rows with dividers between them. */
export function RowGroup({ style, children }) {
  return (
    <Card style={[styles.group, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { gap: 0, paddingHorizontal: 14, paddingVertical: 1 } });
