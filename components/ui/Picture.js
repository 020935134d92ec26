import { Image } from "expo-image";

import { pictures } from "../../assets/pictures";

/** A decorative picture; `name` is a key of assets/pictures. */
export default function Picture({ name, size = 40, style }) {
  return <Image source={pictures[name]} style={[{ width: size, height: size }, style]} alt="" aria-hidden />;
}
