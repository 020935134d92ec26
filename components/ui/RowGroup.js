import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "../../theme";
import Card from "./Card";
import Divider from "./Divider";

/** A card of a few rows with dividers between them. Long lists use CardList. */
export default function RowGroup({ style, children }) {
  return (
    <Card style={[styles.group, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: spacing.xs, paddingHorizontal: spacing.md + 2 },
});
