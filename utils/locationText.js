/** "27.03610, 81.16690". The fifth decimal is about a metre. */
export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
