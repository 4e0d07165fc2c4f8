import { drawLine, widthOf } from './lines';
import { COLOURS, lineHeightOf, type TextStyle } from './look';

type Pdf = PDFKit.PDFDocument;

export interface Box {
  x: number;
  width: number;
}

const SHARE_BEFORE = { left: 0, center: 0.5, right: 1 };
const BASELINE = 1.05;
const SLACK = 0.01;
const graphemes = new Intl.Segmenter();

/** Breaks at spaces, and inside a word only when it is wider than the line. */
export function wrap(
  pdf: Pdf,
  text: string,
  width: number,
  style: TextStyle,
): string[] {
  const room = width + SLACK;
  return text.split(/\r?\n/).flatMap(typed => {
    const paragraph = typed.replace(/\p{Cc}/gu, ' ');
    if (widthOf(pdf, paragraph, style) <= room) {
      return [paragraph];
    }
    const pieces = paragraph
      .split(/(?<= )/)
      .flatMap(word =>
        widthOf(pdf, word.trimEnd(), style) > room
          ? Array.from(graphemes.segment(word), part => part.segment)
          : word,
      );
    const lines = [''];
    let used = 0;
    for (const piece of pieces) {
      if (used > 0 && used + widthOf(pdf, piece.trimEnd(), style) > room) {
        lines.push('');
        used = 0;
      }
      lines[lines.length - 1] += piece;
      used += widthOf(pdf, piece, style);
    }
    return lines.map(line => line.trimEnd());
  });
}

/** One line, cut short if need be. */
export function clip(
  pdf: Pdf,
  text: string,
  width: number,
  style: TextStyle,
): string {
  const [first = '', ...rest] = wrap(pdf, text, width - style.size, style);
  return rest.length > 0 ? `${first}…` : first;
}

/** Writes in the page's ink, unless the style has a colour. */
export function write(
  pdf: Pdf,
  lines: string[],
  box: Box,
  top: number,
  style: TextStyle,
): void {
  if (style.colour) {
    pdf.fillColor(style.colour);
  }
  const share = SHARE_BEFORE[style.align ?? 'left'];
  lines.forEach((line, at) => {
    const x = box.x + share * (box.width - widthOf(pdf, line, style));
    const y = top + at * lineHeightOf(style) + style.size * BASELINE;
    drawLine(pdf, line, x, y, style);
  });
  if (style.colour) {
    pdf.fillColor(COLOURS.ink);
  }
}
