import type { Formats } from '../../../../core/locales/formats';
import { COLOURS } from './look';
import type { Box } from './text';

/** The document, and the room between its side margins. */
export interface Canvas extends Box {
  pdf: PDFKit.PDFDocument;
  formats: Formats;
  photos: Map<string, Uint8Array>;
}

/** A strip across the page that is never split. Everything is measured into bands before a page is drawn. */
export interface Band {
  height: number;
  draw?(top: number): void;
  /** Drawn first if this band starts a page. */
  head?: Band;
  shouldKeepWithNext?: boolean;
  shouldStartPage?: boolean;
}

export function rule(
  pdf: PDFKit.PDFDocument,
  { x, width }: Box,
  y: number,
  colour: string = COLOURS.line,
): void {
  pdf
    .moveTo(x, y)
    .lineTo(x + width, y)
    .stroke(colour);
}

export function shade(
  pdf: PDFKit.PDFDocument,
  { x, width }: Box,
  top: number,
  height: number,
  colour: string,
): void {
  pdf.save().rect(x, top, width, height).fill(colour).restore();
}
