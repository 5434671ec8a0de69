// How a report looks in print. pdfkit's own tables can't repeat a header row.
import path from 'node:path';
import PDFDocument from 'pdfkit';

const fontFile = name =>
  path.join(import.meta.dirname, `../../../assets/fonts/${name}.ttf`);

const REGULAR = fontFile('Inter-Regular');
const STRONG = fontFile('Inter-SemiBold');

const STYLES = {
  // Montserrat has no Greek, so it never prints what a user wrote.
  title: {font: fontFile('Montserrat-Bold'), size: 20, ink: '#1A508C'},
  note: {font: REGULAR, size: 9, ink: '#64748B'},
  header: {font: STRONG, size: 8, ink: '#FFFFFF', fill: '#1A508C'},
  row: {font: REGULAR, size: 8, ink: '#1E293B'},
  total: {font: STRONG, size: 9, ink: '#1E293B', fill: '#E6F0FA'},
};

const HAIRLINE = '#E2E8F0';
const MARGIN = 36;
const FOOT_HEIGHT = 20;
const PADDING = 4;

const TOTAL_COLUMNS = [{share: 1}, {share: 3, align: 'right'}];

// pdfkit keeps the layout of every word for good, unless it is given font
// features. That is about 1.5 GB for 100,000 rows of titles, numbers and amounts, so
// those are laid out each time, with the slow features turned off.
const UNSHAPED = Object.fromEntries(
  ['calt', 'ccmp', 'dnom', 'frac', 'kern', 'locl', 'mark', 'mkmk', 'numr'].map(
    feature => [feature, false],
  ),
);

// Inter has no other scripts. Left in, an Arabic or Hebrew word would also make
// pdfkit print the number beside it backwards.
const UNPRINTABLE =
  /[^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{sc=Common}\p{sc=Inherited}]/gu;

const printable = text => text.normalize().replace(UNPRINTABLE, '□');

const inStyle = (pdf, {font, size, ink}) => pdf.font(font, size).fillColor(ink);

const sharesOf = columns => columns.reduce((all, {share}) => all + share, 0);

/** Gives each {share, align?, isVaried?} its place across the page. */
function placeCells({page}, columns, texts) {
  const pointsAShare = (page.width - 2 * MARGIN) / sharesOf(columns);
  return columns.map(({share, align, isVaried}, index) => ({
    text: printable(texts[index]),
    x: MARGIN + sharesOf(columns.slice(0, index)) * pointsAShare + PADDING,
    options: {
      width: share * pointsAShare - 2 * PADDING,
      align,
      features: isVaried ? {...UNSHAPED} : undefined,
    },
  }));
}

function layOutRow(pdf, columns, texts, style) {
  const cells = placeCells(inStyle(pdf, style), columns, texts);
  const heights = cells.map(cell =>
    pdf.heightOfString(cell.text, cell.options),
  );
  return {cells, style, height: Math.max(...heights) + 2 * PADDING};
}

function drawRow(pdf, {cells, style, height}) {
  const top = pdf.y;
  const width = pdf.page.width - 2 * MARGIN;
  if (style.fill) {
    pdf.rect(MARGIN, top, width, height).fill(style.fill);
  } else {
    pdf.rect(MARGIN, top + height, width, 0.5).fill(HAIRLINE);
  }
  inStyle(pdf, style);
  for (const {text, x, options} of cells) {
    pdf.text(text, x, top + PADDING, options);
  }
  pdf.y = top + height;
}

/** A4 pages on their side. Each ends with the `footer` and its number. */
export function startPaper({title, language, footer}) {
  const pdf = new PDFDocument({
    size: 'A4',
    layout: 'landscape',
    margin: MARGIN,
    font: REGULAR,
    lang: language,
    info: {Title: title, Creator: 'Foredue'},
    autoFirstPage: false,
  });
  let pageNumber = 0;
  let table;

  function turnPage() {
    pageNumber += 1;
    pdf.addPage();
    const footerTop = pdf.page.maxY() - FOOT_HEIGHT + 2 * PADDING;
    inStyle(pdf, STYLES.note);
    pdf.text(`${footer} ${pageNumber}`, MARGIN, footerTop, {align: 'right'});
    pdf.y = MARGIN;
  }

  const fits = height => pdf.y + height <= pdf.page.maxY() - FOOT_HEIGHT;

  function startTable(columns) {
    const labels = columns.map(({label}) => label);
    table = {columns, header: layOutRow(pdf, columns, labels, STYLES.header)};
    pdf.moveDown(1.5);
  }

  function addToTable(columns, texts, style) {
    const row = layOutRow(pdf, columns, texts, style);
    const isHeaded = () => table.headedPage === pageNumber;
    if (!fits(row.height + (isHeaded() ? 0 : table.header.height))) {
      turnPage();
    }
    if (!isHeaded()) {
      drawRow(pdf, table.header);
      table.headedPage = pageNumber;
    }
    drawRow(pdf, row);
  }

  turnPage();
  inStyle(pdf, STYLES.title).text(title);

  return {
    addNote: text =>
      inStyle(pdf, STYLES.note).moveDown(0.3).text(printable(text)),
    /** Its columns each have a `label`, which is repeated on every page. */
    startTable,
    addRow: texts => addToTable(table.columns, texts, STYLES.row),
    addTotal: texts => addToTable(TOTAL_COLUMNS, texts, STYLES.total),
    /** The bytes of the pages that were finished since it was last asked. */
    takeFinished: () => pdf.read(),
    /** Ends the file, and gives a stream of the bytes not yet taken. */
    finish() {
      pdf.end();
      return pdf;
    },
  };
}
