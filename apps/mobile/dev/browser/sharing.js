/** The sharing service for a browser, where sharing a file downloads it. */
export function createBrowserSharing() {
  return {
    async shareFile({ uri, fileName }) {
      const link = document.createElement('a');
      link.href = uri;
      link.download = fileName;
      link.click();
    },
  };
}
