import { indentApi, type Indent } from '../../../../core/contracts/indents';
import type { InputOf } from '../../../../core/contracts/operation';
import { suggestedDay } from '../../../../core/domain/indents';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { useWrite } from '../../../shared/infrastructure/query';
import { useIndentTexts } from './useIndentTexts';

interface IndentSheetViewModel {
  initialValues: object;
  save(input: InputOf<typeof indentApi.create>): Promise<unknown>;
}

export function useIndentSheet(
  indent: Indent | undefined,
): IndentSheetViewModel {
  const projectId = useProject().id;
  const { today } = useWorkspace();
  const { open } = useIndentTexts();
  const create = useWrite(indentApi.create);
  const update = useWrite(indentApi.update);
  return {
    initialValues: indent ?? {
      projectId,
      neededBy: suggestedDay(today),
      lines: [{ materialId: null }],
    },
    save: input =>
      indent ? update({ ...input, id: indent.id }) : create(input).then(open),
  };
}
