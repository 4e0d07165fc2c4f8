export { SheetImportScreen } from './SheetImportScreen';
export { useSheetImport, type SheetImport } from './useSheetImport';
