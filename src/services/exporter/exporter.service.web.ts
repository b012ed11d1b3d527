import { PAGE_MARGIN, type Exporter } from './exporter.types';

/** Frees the last export, which the browser may still be reading when its call returns. */
let release: (() => void) | undefined;

async function download(fileName: string, text: string, type: string): Promise<void> {
  release?.();
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = fileName;
  link.click();
  release = () => URL.revokeObjectURL(link.href);
}

export const exporter: Exporter = {
  cssPageMargin: PAGE_MARGIN,

  shareCsv: (fileName, text) => download(fileName, text, 'text/csv;charset=utf-8'),

  shareBackup: (fileName, text) => download(fileName, text, 'application/json'),

  async sharePdf(_fileName, html) {
    release?.();
    const frame = document.createElement('iframe');
    frame.hidden = true;
    frame.srcdoc = html;
    release = () => frame.remove();
    await new Promise((resolve) => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },

  removeFiles: async () => release?.(),
};
