import { Image } from "react-native";

import { pictures } from "../../assets/pictures";

/** A decorative picture; `name` is a key of assets/pictures. A bundled file needs none of expo-image's loading states. */
export default function Picture({ name, size = 40, style }) {
  return <Image source={pictures[name]} fadeDuration={0} style={[{ width: size, height: size }, style]} aria-hidden />;
}
