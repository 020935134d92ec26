// A browser cannot print to a file, so the preview passes on the HTML that the phone would print.
export const previewPrinting = {
  printToFile: async ({ html }) => URL.createObjectURL(new Blob([html], { type: "text/html" })),
};

export const previewSharing = {
  async shareFile({ uri, bytes, fileName, mimeType }) {
    const link = document.createElement("a");
    link.href = uri ?? URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = uri ? `${fileName}.html` : fileName;
    link.click();
  },
  removeSharedFiles() {},
};
