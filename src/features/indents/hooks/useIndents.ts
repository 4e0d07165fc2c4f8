import { useState } from 'react';
import { indentApi, type Indent } from '../../../../core/contracts/indents';
import type { IndentState } from '../../../../core/domain/indents';
import type { LoadableList } from '../../../shared/application/loadable';
import { useProject } from '../../../shared/application/workspace';
import { usePagedList } from '../../../shared/infrastructure/query';
import { useLineSummary } from '../../stock';
import { useIndentTexts, type IndentTexts } from './useIndentTexts';

interface IndentsViewModel extends IndentTexts {
  indents: LoadableList<Indent>;
  state: IndentState | undefined;
  setState(state: IndentState | undefined): void;
  materialsOf(indent: Indent): string;
}

export function useIndents(awaitingMaterialId?: string): IndentsViewModel {
  const [state, setState] = useState<IndentState>();
  const summaryOf = useLineSummary();
  return {
    ...useIndentTexts(),
    indents: usePagedList(indentApi.list, {
      projectId: useProject().id,
      state,
      awaitingMaterialId,
    }),
    state,
    setState,
    materialsOf: ({ lines }) => summaryOf(lines),
  };
}
