import { COLOURS, lineHeightOf, type TextStyle } from './look';
import { isShaped, runsOf, type Run } from './runs';

type Pdf = PDFKit.PDFDocument;

export interface Box {
  x: number;
  width: number;
}

const FONTS = 'assets/pdf-fonts';
const BASELINE = 1.05;
const SLACK = 0.01;
const graphemes = new Intl.Segmenter();

const withFont = (pdf: Pdf, { script }: Run, style: TextStyle): Pdf =>
  pdf.font(
    `${FONTS}/NotoSans${script ?? ''}-${style.isBold && !script ? 'SemiBold' : 'Regular'}.ttf`,
    style.size,
  );

export const widthOf = (pdf: Pdf, text: string, style: TextStyle): number =>
  runsOf(text).reduce(
    (width, run) => width + withFont(pdf, run, style).widthOfString(run.text),
    0,
  );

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

function writeLine(
  pdf: Pdf,
  line: string,
  { x, width }: Box,
  y: number,
  style: TextStyle,
): void {
  const share = { left: 0, center: 0.5, right: 1 }[style.align ?? 'left'];
  let left = x + (share && share * (width - widthOf(pdf, line, style)));
  runsOf(line).forEach((run, at, runs) => {
    withFont(pdf, run, style).text(run.text, left, y + style.size * BASELINE, {
      lineBreak: false,
      baseline: 'alphabetic',
    });
    left += at + 1 < runs.length ? pdf.widthOfString(run.text) : 0;
  });
}

/** Keeps the typed text for searching and copying. Readers place it by the axes at the mark, which pdfkit keeps upside down. */
function asTyped(pdf: Pdf, actual: string, draw: () => void): void {
  const flip = (): Pdf => pdf.save().transform(1, 0, 0, -1, 0, pdf.page.height);
  flip().markContent('Span', { actual });
  flip();
  draw();
  pdf.restore().endMarkedContent().restore();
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
  lines.forEach((line, at) => {
    const y = top + at * lineHeightOf(style);
    if (isShaped(line)) {
      asTyped(pdf, line, () => writeLine(pdf, line, box, y, style));
    } else if (line) {
      writeLine(pdf, line, box, y, style);
    }
  });
  if (style.colour) {
    pdf.fillColor(COLOURS.ink);
  }
}
