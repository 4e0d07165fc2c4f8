import { readFileSync } from 'node:fs';
import { create } from 'fontkit';

export type Font = PDFKit.Mixins.PDFFontSource;

const opened = new Map<string, unknown>();

/** Parsing a font takes longer than drawing a short document, so a process does it once. */
export function fontOf(script: string | undefined, isBold?: boolean): Font {
  const name = `${script ?? ''}-${isBold && !script ? 'SemiBold' : 'Regular'}`;
  if (!opened.has(name)) {
    opened.set(
      name,
      create(readFileSync(`assets/pdf-fonts/NotoSans${name}.ttf`)),
    );
  }
  // pdfkit takes a parsed font, which its types don't yet say.
  return opened.get(name) as Font;
}
