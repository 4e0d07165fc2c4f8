import { fontOf, type Font } from './fonts';
import type { TextStyle } from './look';
import { isShaped, runsOf } from './runs';

type Pdf = PDFKit.PDFDocument;

interface Piece {
  text: string;
  font: Font;
  width: number;
  wordSpacing: number;
}

/** A line that is ready to draw. Its widths are for type of size 1. */
interface SetLine {
  width: number;
  isShaped: boolean;
  pieces: Piece[];
}

const FIGURE = /^\D{0,6}\d[\d\s.,’]{2,}\D{0,5}$/;
const FROM_A_SPACE = /(\s\D*)/;
const TWO_DIGITS = /\D*\d{0,2}/g;
const MOST_REMEMBERED = 5000;

const plainPiece = (pdf: Pdf, text: string, font: Font): Piece => ({
  text,
  font,
  width: pdf.font(font, 1).widthOfString(text),
  wordSpacing: 0,
});

/** pdfkit shapes each new word, slowly. No two amounts are alike, so each is set as short words with no gaps. */
function digitsPiece(pdf: Pdf, digits: string, font: Font): Piece {
  const words = digits.match(TWO_DIGITS)!.filter(Boolean);
  const wordSpacing = -pdf.font(font, 1).widthOfString(' ');
  const width = words.reduce((sum, word) => sum + pdf.widthOfString(word), 0);
  return { text: words.join(' '), font, width, wordSpacing };
}

const piecesOf = (pdf: Pdf, line: string, isBold?: boolean): Piece[] =>
  FIGURE.test(line) && !isShaped(line)
    ? line
        .split(FROM_A_SPACE)
        .filter(Boolean)
        .map(part =>
          (/^\s/.test(part) ? plainPiece : digitsPiece)(
            pdf,
            part,
            fontOf(undefined, isBold),
          ),
        )
    : runsOf(line).map(({ text, script }) =>
        plainPiece(pdf, text, fontOf(script, isBold)),
      );

/** A table repeats its dates, names and marks, and each cell is measured before it is drawn. */
const setLines = new WeakMap<Pdf, Map<string, SetLine>[]>();

function setLine(pdf: Pdf, text: string, { isBold }: TextStyle): SetLine {
  if (!setLines.has(pdf)) {
    setLines.set(pdf, [new Map(), new Map()]);
  }
  const known = setLines.get(pdf)![isBold ? 1 : 0]!;
  let line = known.get(text);
  if (!line) {
    const pieces = piecesOf(pdf, text, isBold);
    const width = pieces.reduce((sum, piece) => sum + piece.width, 0);
    line = { width, pieces, isShaped: isShaped(text) };
    if (known.size >= MOST_REMEMBERED) {
      known.clear();
    }
    known.set(text, line);
  }
  return line;
}

export const widthOf = (pdf: Pdf, text: string, style: TextStyle): number =>
  setLine(pdf, text, style).width * style.size;

/** Keeps the typed text for searching and copying. Readers place it by the axes at the mark, which pdfkit keeps upside down. */
function asTyped(pdf: Pdf, actual: string, draw: () => void): void {
  const flip = (): Pdf => pdf.save().transform(1, 0, 0, -1, 0, pdf.page.height);
  flip().markContent('Span', { actual });
  flip();
  draw();
  pdf.restore().endMarkedContent().restore();
}

export function drawLine(
  pdf: Pdf,
  text: string,
  x: number,
  baseline: number,
  style: TextStyle,
): void {
  const line = setLine(pdf, text, style);
  const draw = (): void => {
    let left = x;
    for (const piece of line.pieces) {
      pdf.font(piece.font, style.size).text(piece.text, left, baseline, {
        lineBreak: false,
        baseline: 'alphabetic',
        wordSpacing: piece.wordSpacing * style.size,
      });
      left += piece.width * style.size;
    }
  };
  if (line.isShaped) {
    asTyped(pdf, text, draw);
  } else if (text) {
    draw();
  }
}
