export const sheets = {
  chooseFile: 'Choose a file',
  anotherFile: 'Another file',
  pickTitle: 'Excel or CSV, as it is',
  sheet: 'Sheet',
  adjust: 'Adjust columns',
  layout: 'Header in row {{row}}',
  noHeader: 'No header row',
  headerRow: 'Header row',
  headerRowHint: 'The row that holds the column titles, or 0 if there is none.',
  notInFile: 'Not in this file',
  addedHint: 'Choose several to add them up.',
  decimalMark: 'Decimal mark',
  point: 'Point: 1,234.50',
  comma: 'Comma: 1.234,50',
  dateOrder: 'Date order',
  dayFirst: 'Day first: 31/12',
  monthFirst: 'Month first: 12/31',
  readAgain: 'Read again',
  show: 'Rows to show',
  views: {
    items: 'To import',
    skipped: 'Skipped',
    doubtful: 'To check',
    ignored: 'Left out',
  },
  row: 'Row {{row}}',
  wholeSheet: 'This sheet',
  firstOnly:
    'The first {{shown, quantity}} of {{count, quantity}} are shown. All of them will be imported.',
  nothingFound: 'Nothing to import yet',
  nothingFoundHint: 'Choose another sheet, or say which columns to read.',
  skipped_one: '{{count, quantity}} row can’t be read and will be skipped.',
  skipped_other: '{{count, quantity}} rows can’t be read and will be skipped.',
  skipTitle: 'Import the rest?',
  skipConfirm: 'Skip and import',
  duplicate:
    'This sheet was already imported on {{when}}. Importing it again adds its rows a second time.',
  duplicateTitle: 'Import it again?',
  duplicateConfirm: 'Import again',
  commit_one: 'Import {{count, quantity}} row',
  commit_other: 'Import {{count, quantity}} rows',
  done_one: '{{count, quantity}} row imported',
  done_other: '{{count, quantity}} rows imported',
  problems: {
    nothingToImport: 'This sheet has no rows that can be imported.',
    importSkipsRows:
      'Rows that can’t be read: {{rows}}. Mend them in the file, or agree to skip them.',
    importedBefore:
      'This sheet has already been imported. Confirm to add its rows a second time.',
    previewCommitted: 'This import is already done. Nothing was added twice.',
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
      'Several columns have a title like “{{title}}”. Column {{column}} was used.',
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
  title: 'Import BOQ',
  hint: 'Choose the bill of quantities. You will see its items and total before anything is added to {{project}}.',
  priced: '{{priced, quantity}} priced · {{unpriced, quantity}} with no value',
  problems: {
    rowIsNote: 'Text with no quantity or rate.',
    rowIsNoItem: 'No description, so not an item.',
    amountAlone:
      'The amount {{amount, quantity}} has no quantity or rate, and is not the sum of the items under it. It is not in the total. If it is a lump sum, give it a quantity of 1 and a rate.',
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
