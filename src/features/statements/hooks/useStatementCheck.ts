import { useMemo, useState } from 'react';
import type { Statement } from '../../../../core/contracts/statements';
import {
  checkAgainstOlder,
  checkStatement,
  fingerprintOf,
  inOrderOfIssue,
  type StatementCheck,
} from '../../../../core/domain/statement';
import { createFormats, type Formats } from '../../../../core/locales/formats';
import { usePorts } from '../../../shared/application/services';
import { useTranslation } from '../../../shared/application/translation';
import { useAction } from '../../../shared/infrastructure/query';
import { usePickStatement } from './usePickStatement';

export interface CheckedStatement {
  statement: Statement;
  older: Statement | undefined;
  checks: StatementCheck[];
  isSound: boolean;
  fingerprint: string;
  /** In the statement's own currency: the reader may have no company, or another one. */
  formats: Formats;
}

interface CheckViewModel {
  result: CheckedStatement | undefined;
  isBusy: boolean;
  choose(): void;
  compare(): void;
}

/** Asks the server nothing: the server is the one being checked. */
export function useStatementCheck(): CheckViewModel {
  const { language } = useTranslation().i18n;
  const { device } = usePorts();
  const pick = usePickStatement();
  const { isBusy, run } = useAction();
  const [files, setFiles] = useState<{
    statement: Statement;
    older?: Statement;
  }>();

  const result = useMemo(() => {
    if (!files) {
      return undefined;
    }
    const { statement, older } = files;
    const checks = [
      ...checkStatement(statement),
      ...(older ? checkAgainstOlder(statement, older) : []),
    ];
    return {
      statement,
      older,
      checks,
      isSound: checks.every(check => check.isPassed),
      fingerprint: fingerprintOf(statement.publicKey),
      formats: createFormats({
        locale: language,
        currency: statement.company.currency,
        timeZone: device.timeZone(),
      }),
    };
  }, [files, language, device]);

  return {
    result,
    isBusy,
    choose: () =>
      run(() => pick().then(statement => statement && setFiles({ statement }))),
    compare: () =>
      run(async () => {
        const other = await pick();
        if (other && files) {
          const [older, statement] = inOrderOfIssue(other, files.statement);
          setFiles({ statement, older });
        }
      }),
  };
}
