// How a report looks in print. Its words arrive as JSON strings, which Typst
// never reads as markup.
#let report = json(bytes(sys.inputs.report))
#let fonts = json(bytes(sys.inputs.fonts))

#let primary = rgb("#1A508C")
#let tint = rgb("#E6F0FA")
#let ink = rgb("#1E293B")
#let secondary = rgb("#64748B")
#let hairline = 0.5pt + rgb("#E2E8F0")

#let margin = 36pt
#let padding = 4pt
#let body-width = 297mm - 2 * margin
#let alignments = (left: left, right: right)
#let right-to-left = regex("[\p{Arabic}\p{Hebrew}]")

#let note = text.with(size: 9pt, fill: secondary)

// Typst lets a word that is too wide run over, so that one may break anywhere.
#let breakable(word, width) = {
  if measure(word, width: width).width < width { return word }
  // A zero-width space keeps Arabic joined, but lets a line's last letter overhang.
  let break-point = if right-to-left in word { sym.zws } else { box() }
  word.clusters().join(break-point)
}

#let fitted(words, width) = {
  let body = words.split(" ").map(word => breakable(word, width)).join(" ")
  // Between Unicode's isolate marks, a text runs in the direction of its first
  // letter, and cannot reorder what stands beside it.
  if right-to-left in words { "\u{2068}" + body + "\u{2069}" } else { body }
}

#let listing((columns, rows), ..last-row) = context {
  let shares = columns.map(column => column.share).sum()
  let widths = columns.map(column => body-width * column.share / shares)
  let header-cell(column) = table.cell(
    fill: primary,
    text(fill: white, weight: "semibold", column.label),
  )
  table(
    columns: widths,
    align: columns.map(column => alignments.at(column.align)),
    table.header(..columns.map(header-cell)),
    ..for row in rows {
      row.zip(widths).map(((words, width)) => fitted(words, width - 2 * padding))
    },
    ..last-row,
  )
}

#set document(title: report.title)
#set text(
  font: fonts,
  size: 8pt,
  fill: ink,
  lang: report.language,
  // Lines are as high in every font.
  top-edge: 0.97em,
  bottom-edge: -0.24em,
)
#set par(leading: 0.15em, spacing: padding)
#set page(
  paper: "a4",
  flipped: true,
  margin: (rest: margin, bottom: margin + 20pt),
  footer-descent: 2 * padding,
  footer: context align(right, note[#report.footer #counter(page).display()]),
)
#set table(inset: padding, stroke: (x: none, y: hairline))
#set table.cell(breakable: false)
#show table: set block(above: 16pt)

#text(font: "Montserrat", weight: "bold", size: 20pt, fill: primary, report.title)

#for parts in report.notes {
  par(note(context parts.map(part => fitted(part, body-width)).join("  ·  ")))
}

#if report.chart.rows != () { listing(report.chart) }

#listing(report.records, table.cell(
  colspan: report.records.columns.len(),
  fill: tint,
  text(size: 9pt, weight: "semibold")[
    #report.totals.count #h(1fr) #report.totals.amount
  ],
))
