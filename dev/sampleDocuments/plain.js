import {makePdf} from './pdf.js';

const MARGIN = 56;
const HEADING_SIZES = {'#': 20, '##': 14};

/**
 * A PDF from a sketch of its layout, with one row on each line:
 *
 *     # A title
 *     ## A smaller heading
 *     A paragraph, which wraps.
 *     Cells | of equal | width
 *     ---
 *
 * The last starts a new page, and an empty line leaves a gap.
 */
export function plainPdf(sketch, pdfOptions = {}) {
  return makePdf(
    pdf => {
      for (const row of sketch.trim().split('\n')) {
        drawRow(pdf, row.trim());
      }
    },
    {margin: MARGIN, ...pdfOptions},
  );
}

function drawRow(pdf, row) {
  if (row === '---') {
    pdf.addPage();
    return;
  }
  const [, marks, text] = row.match(/^(?:(##?) )?(.*)/);
  pdf
    .font(marks ? 'Helvetica-Bold' : 'Helvetica')
    .fontSize(HEADING_SIZES[marks] ?? 10.5);

  const cells = text.split('|');
  const width = (pdf.page.width - 2 * MARGIN) / cells.length;
  const top = pdf.y;
  const bottoms = cells.map((cell, index) => {
    pdf.text(cell.trim() || ' ', MARGIN + index * width, top, {
      width: width - 14,
      align: marks ? 'center' : 'left',
    });
    return pdf.y;
  });
  pdf.y = Math.max(...bottoms) + 5;
}
