export const sheets = {
  problems: {
    notASheet:
      'This file can’t be read as a table. Save it as an Excel workbook (.xlsx) or as CSV, and try again.',
    oldOrLockedWorkbook:
      'This is an old Excel file (.xls), or it has a password. Save it as .xlsx with no password, and try again.',
    emptyFile: 'This file is empty.',
    brokenQuotes:
      'A quotation mark in row {{row}} is not closed properly. Mend it, or save the file as .xlsx.',
    tooLargeUnpacked:
      'This workbook is too large. The limit is {{megabytes}} MB unpacked. Copy the sheet into a new workbook.',
    tooManySheetRows:
      'A sheet in this file is too long. The limit is {{limit, quantity}} rows. Split it and import each part.',
    tooManyCells:
      'This workbook spans too many cells. The limit is {{limit, quantity}}. Copy the table into a new workbook.',
    sheetNotFound:
      'There is no sheet “{{sheet}}” with anything in it. Choose one of: {{sheets}}.',
    notAColumn: 'Name a column by its letter, such as E, or add two with E+F.',
    unknownColumnKey: 'This import has no column “{{key}}”. It has: {{keys}}.',
    onlyNumbersAdd: 'Only columns of numbers can be added together.',
    columnNotFound:
      'No “{{title}}” column was found. Choose the sheet, the header row or the column.',
    columnGuessed:
      'Column {{column}} was chosen by what it holds, not by its title. Check the columns.',
    columnRepeated:
      'Several columns are titled “{{title}}”. Column {{column}} was used.',
    decimalMarkGuessed:
      '“{{value}}” can be read two ways, and was read as {{reading}}. If that is wrong, change the decimal mark.',
    cellError: 'Column {{column}} holds the spreadsheet error {{value}}',
    cellNotCalculated:
      'Column {{column}} holds a formula with no result. Open the file in a spreadsheet and save it again.',
    cellNotANumber:
      '“{{value}}” in column {{column}} can’t be read as a number.',
    cellNegative: '{{value}} in column {{column}} is below zero.',
    cellTooLarge:
      '{{value}} in column {{column}} is too large. The limit is 15 digits.',
    cellTooLong:
      'The text in column {{column}} is longer than {{limit, quantity}} characters.',
    cellNotADate: '“{{value}}” in column {{column}} can’t be read as a date.',
    cellAmbiguousDate:
      '“{{value}}” in column {{column}} could have the day or the month first. Choose the date order.',
    cellBlank: 'Column {{column}} is empty.',
    rowTooWide:
      'This row has more cells than the header. Put quotation marks round any value that holds the separator.',
    rowIsTotal: 'A total.',
  },
};

export const boqImport = {
  problems: {
    rowIsNote: 'Text with no quantity or rate.',
    rowIsNoItem: 'No description, so not an item.',
    amountAlone:
      'An amount of {{amount, quantity}} with no unit, quantity or rate, so not an item. If it is a lump sum, give it a quantity of 1 and a rate.',
    amountWithoutPrice:
      'The file shows an amount of {{amount, quantity}}, but the quantity or the rate is missing. The item is kept with no value.',
    amountDiffers:
      'The file shows {{amount, quantity}}, but quantity × rate is {{product, quantity}}. The quantity and rate are kept.',
    descriptionBorrowed:
      'This item has no description, so the text above it or its code stands in.',
    textShortened:
      'Text longer than {{limit, quantity}} characters was shortened.',
  },
};
