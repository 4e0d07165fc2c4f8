import type { ReportKey } from '../../../../core/domain/reportSources';
import { readAttendance } from './attendance';
import { readDaily } from './daily';
import { readLedger } from './ledger';
import { readMaterials } from './materials';
import { readPayroll } from './payroll';
import { readProgress } from './progress';
import { readQuality } from './quality';
import { readReconciliation } from './reconciliation';
import type { Source } from './source';
import { readCash, readLeavers, readOutput } from './trends';
import { readVariations } from './variations';

export const SOURCES: Record<ReportKey, Source> = {
  progress: readProgress,
  materials: readMaterials,
  attendance: readAttendance,
  payroll: readPayroll,
  ledger: readLedger,
  quality: readQuality,
  cashFlow: readCash,
  productivity: readOutput,
  turnover: readLeavers,
  variations: readVariations,
  reconciliation: readReconciliation,
  daily: readDaily,
};
