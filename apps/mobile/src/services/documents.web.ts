/** In a browser expo-print ignores its HTML and prints the app, so the page gets a frame of its own. */
export async function printPage(html: string) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: 'Page to print' });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}

/** A browser's print dialog saves the PDF. */
export const sharePageAsPdf = null;

export async function saveCsv(name: string, text: string) {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}
