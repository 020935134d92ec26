import Ionicons from "@expo/vector-icons/Ionicons";

import { colors } from "../../theme";

/** A decorative Ionicons glyph; the control around it carries the label. */
export default function Icon({ name, size = 22, color = "text" }) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
