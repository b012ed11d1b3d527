import { PAGE_MARGIN, type Exporter } from './exporter.types';

/** Frees the last export, which the browser may still be reading when its call returns. */
let release: (() => void) | undefined;

export const exporter: Exporter = {
  cssPageMargin: PAGE_MARGIN,

  async shareCsv(fileName, text) {
    release?.();
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: 'text/csv;charset=utf-8' }));
    link.download = fileName;
    link.click();
    release = () => URL.revokeObjectURL(link.href);
  },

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
