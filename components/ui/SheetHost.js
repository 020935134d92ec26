import once from "lodash/once";
import uniqueId from "lodash/uniqueId";
import { useMemo, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { SheetContext, SheetHostContext } from "../../hooks/useSheets";
import { SHEET_ANIMATION_MILLISECONDS } from "./Sheet";

/**
 * Draws the open sheets above `children`. Each sheet is mounted here as a whole, with its own state:
 * a text input whose state lives across a portal receives its value late, which breaks Hindi input methods.
 */
export default function SheetHost({ children }) {
  const [sheets, setSheets] = useState([]);

  const host = useMemo(() => {
    function closeSheet(id) {
      Keyboard.dismiss();
      setSheets((current) => current.map((sheet) => (sheet.id === id ? { ...sheet, isClosing: true } : sheet)));
      const removeSheet = () => setSheets((current) => current.filter((sheet) => sheet.id !== id));
      setTimeout(removeSheet, SHEET_ANIMATION_MILLISECONDS);
    }

    function openSheet(Component, props) {
      const id = uniqueId();
      // The end of the animation calls `close` again, which must not dismiss the keyboard of the next sheet.
      const sheet = { id, Component, props, isClosing: false, close: once(() => closeSheet(id)) };
      Keyboard.dismiss();
      // A double tap must not open the same sheet twice.
      setSheets((current) => (findTopSheet(current)?.Component === Component ? current : [...current, sheet]));
    }

    return { openSheet };
  }, []);

  const topSheet = findTopSheet(sheets);

  return (
    <SheetHostContext value={host}>
      {/* aria-hidden would end the flattening of a collapsable view, which detaches every native view inside it. */}
      <View collapsable={false} aria-hidden={Boolean(topSheet)} style={styles.content}>
        {children}
      </View>
      {sheets.map((sheet) => (
        <View
          key={sheet.id}
          collapsable={false}
          aria-hidden={sheet !== topSheet}
          style={[styles.layer, sheet.isClosing && styles.closing]}
        >
          <SheetContext value={sheet}>
            <sheet.Component {...sheet.props} onClose={sheet.close} />
          </SheetContext>
        </View>
      ))}
    </SheetHostContext>
  );
}

function findTopSheet(sheets) {
  return sheets.findLast((sheet) => !sheet.isClosing);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { position: "absolute", inset: 0 },
  closing: { pointerEvents: "none" },
});
