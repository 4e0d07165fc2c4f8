const words = (list: string): string[] => list.trim().split(/\s*,\s*/);

/** Titles of the columns that most site tables share, in the languages that bills are written in. */
export const HEADER_WORDS = {
  code: words(`
    code, item code, item no, item number, pay item, boq ref, ref, reference,
    s no, sl no, sr no, serial no, sn, item, no, #, id, position, pos, oz, nr,
    código, clave, partida, n°, nº, क्रम संख्या, क्र सं, क्रमांक, कोड, رقم البند`),
  description: words(`
    description, item description, description of item, description of work,
    particulars, item of work, desc, scope of work, work item, item name,
    descripción, descrição, discriminação, désignation, libellé, beschreibung,
    bezeichnung, kurztext, leistung, descrizione, omschrijving, concepto, uraian,
    विवरण, कार्य का विवरण, الوصف, activity, actividad, details, specification,
    work, name, item, मद`),
  unit: words(`
    unit, units, uom, unit of measure, unit of measurement, unidad, unidade, und,
    unid, ud, un, um, unité, einheit, me, unità, eenheid, satuan, इकाई, الوحدة, u, per`),
  quantity: words(`
    quantity, qty, total quantity, total qty, quantities, qnty, quant, cantidad,
    cant, quantidade, qtd, qtde, quantité, qté, menge, quantità, hoeveelheid,
    aantal, metrado, medición, मात्रा, الكمية, volume`),
  rate: words(`
    rate, unit rate, total rate, combined rate, unit price, unit cost,
    rate per unit, price per unit, cost per unit, rate unit, price unit, price, rates,
    precio unitario, valor unitario, vr unit, vr unitario, p unit, costo unitario, precio,
    preço unitário, preço, prix unitaire, prix, pu, einheitspreis, einzelpreis, ep,
    preis, prezzo unitario, prezzo, eenheidsprijs, prijs, harga satuan, दर,
    سعر الوحدة, السعر`),
  amount: words(`
    amount, total amount, amt, total price, total cost, line total, extension,
    extended price, total, value, cost, importe, valor total, vr total, precio total,
    parcial, preço total, montant, prix total, gesamtpreis, gp, betrag, importo,
    bedrag, totaal, jumlah harga, राशि, रकम, المبلغ, الإجمالي`),
};

const TOTAL =
  '(?:(?:grand|sub|page)[ -]?)?totals?|totale|totaal|sous-total|(?:zwischen|gesamt)?summe|suma|कुल(?: योग)?|योग';

/** A cell that says "total" and no more. */
export const ONLY_TOTAL = new RegExp(`^(?:${TOTAL})[\\s:.=-]*$`, 'iu');

export const MENTIONS_TOTAL = new RegExp(
  `(?<![\\p{L}\\p{M}])(?:${TOTAL}|(?:carried|brought) (?:forward|over|to)|[bc]/f)(?![\\p{L}\\p{M}])`,
  'iu',
);

export const UNITS =
  /^((sq|cu|r|l)?[. ]*(m|mt|mtr|metre|meter|ft|yd)s?[23²³]?|[scl][fy]|[scr]ft|ml|km|kgs?|t|ton(ne)?s?|qtl|l|ltr|litres?|gal|nos?|nr|each|ea|pcs?|pts?|points?|sets?|pairs?|bags?|lot|job|item|sum|l\.? ?s|und?|u|stk?|psch|gl|hrs?|days?|months?)\.?$/i;
