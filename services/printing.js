import { printToFileAsync } from "expo-print";

// In points. Android takes its margins from the page's CSS, and iOS from the `margins` option.
const A4_SIZE = { short: 595, long: 842 };
const MARGINS = { top: 34, right: 34, bottom: 34, left: 34 };

export const printing = {
  /** Returns the URI of a PDF file in the cache directory. */
  async printToFile({ html, isLandscape }) {
    const [width, height] = isLandscape ? [A4_SIZE.long, A4_SIZE.short] : [A4_SIZE.short, A4_SIZE.long];
    // Without textZoom, Android applies the user's font scale to the document.
    const { uri } = await printToFileAsync({ html, width, height, margins: MARGINS, textZoom: 100 });
    return uri;
  },
};
