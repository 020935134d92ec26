import StoredPhoto from "./StoredPhoto";

/**
 * A record's photo with its upload state: a rounded square of `size`, or a large one shaped by `style`.
 * `fallback` shows without a `photoKey` and until the photo is on the phone. A tap opens the full screen; inside a
 * pressable row, pass `canOpen={false}`.
 */
export default function RecordPhoto({ photoKey, size, style, fallback = null, canOpen = true }) {
  if (!photoKey) {
    return fallback;
  }
  const square = size && { width: size, height: size, borderRadius: size * 0.32 };
  return (
    <StoredPhoto photoKey={photoKey} fallback={fallback} canOpen={canOpen} isLarge={!size} style={[square, style]} />
  );
}
