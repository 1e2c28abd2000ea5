import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import PDFDocument from 'pdfkit';

// PDF's built-in fonts have no Polish or Vietnamese letters.
const archivo = (weight: string) =>
  fileURLToPath(import.meta.resolve(`@expo-google-fonts/archivo/${weight}/Archivo_${weight}.ttf`));
const colors = { ink: '#0C1533', soft: '#4C5677', rule: '#D5DBEC', accent: '#1238C4' };
const [margin, padding] = [40, 4];

export interface Column {
  title: string;
  /** Its share of the page's width. */
  share: number;
  align?: 'right';
}

export type Pdf = ReturnType<typeof createPdf>;

/** US Letter pages, set like the app's bills. */
export function createPdf(options: { title: string; lang: string; layout: 'portrait' | 'landscape' }) {
  const { title, lang, layout } = options;
  const doc = new PDFDocument({
    size: 'LETTER',
    layout,
    margin,
    lang,
    info: { Title: title },
    autoFirstPage: false,
    bufferPages: true,
  });
  doc.registerFont('regular', archivo('400Regular')).registerFont('strong', archivo('600SemiBold'));
  const fullWidth = () => doc.page.width - 2 * margin;
  const fits = (height: number) => doc.y + height <= doc.page.maxY();
  const pen = (font: 'regular' | 'strong', size: number, color = colors.ink) =>
    doc.font(font).fontSize(size).fillColor(color);
  const rule = (from: number, width: number, color: string) =>
    doc
      .moveTo(from, doc.y)
      .lineTo(margin + fullWidth(), doc.y)
      .lineWidth(width)
      .stroke(color);

  /** Drawn by hand, since pdfkit's own tables repeat no header on later pages. */
  function table(columns: Column[], rows: string[][], total?: string[], size = 8) {
    const unit = fullWidth() / columns.reduce((sum, { share }) => sum + share, 0);
    const boxes = columns.map(({ share, align }) => ({
      width: share * unit - 2 * padding,
      align: align ?? ('left' as const),
    }));
    const header = columns.map((column) => column.title);

    function row(cells: string[], font: 'regular' | 'strong', underlined: boolean) {
      pen(font, size);
      const height = Math.max(...cells.map((cell, index) => doc.heightOfString(cell, boxes[index]))) + 2 * padding;
      if (!fits(height + (cells === header ? 30 : 0))) {
        doc.addPage();
        if (cells !== header) row(header, 'strong', true);
        pen(font, size);
      }
      const top = doc.y;
      let left = margin + padding;
      for (const [index, box] of boxes.entries()) {
        doc.text(cells[index] ?? '', left, top + padding, box);
        left += box.width + 2 * padding;
      }
      doc.y = top + height;
      rule(margin, underlined ? 1 : 0.5, underlined ? colors.ink : colors.rule);
    }

    doc.y += 12;
    row(header, 'strong', true);
    for (const cells of rows) row(cells, 'regular', cells === rows.at(-1));
    if (total) row(total, 'strong', false);
    doc.y += 8;
  }

  return {
    table,
    page() {
      doc.addPage();
      pen('strong', 18, colors.accent).text(title, margin, margin).moveDown(0.6);
    },
    /** Without a value it leaves a line to write on. */
    field(label: string, value?: string | null) {
      const valueLeft = margin + 130;
      doc.y += value ? 4 : 16;
      const top = doc.y;
      pen('regular', 9, colors.soft).text(label, margin, top + 1);
      if (value) pen('strong', 10).text(value.normalize(), valueLeft, top);
      else rule(valueLeft, 0.5, colors.soft).y += 3;
    },
    note: (text: string) => void pen('regular', 9, colors.soft).text(text, margin, doc.y + 4),
    finish(footer: (page: number, pages: number) => string): Promise<Buffer> {
      const { count } = doc.bufferedPageRange();
      for (let page = 0; page < count; page++) {
        doc.switchToPage(page);
        pen('regular', 8, colors.soft).text(footer(page + 1, count), margin, doc.page.height - 30, {
          lineBreak: false,
        });
      }
      doc.end();
      return buffer(doc);
    },
  };
}
