import { eq, inArray, sql } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type {
  SheetCommit,
  SheetImported,
  SheetPreview,
} from '../../../core/contracts/sheets';
import type { workerImportApi } from '../../../core/contracts/workerImport';
import type { WorkerFacts } from '../../../core/contracts/workers';
import type { MemberContext } from '../../shared/context';
import { insertMany } from '../../shared/database/bulk';
import { one, owned } from '../../shared/database/records';
import { previewStore } from '../../shared/sheets/previews';
import { findingAt } from '../../shared/sheets/tableSpec';
import { toWords } from '../../shared/sheets/titles';
import { parties } from '../parties';
import { findProject, refuseIfClosed, todayOn } from '../projects';
import { addWorkers } from './addWorkers';
import { readWorkerSheet } from './readWorkerSheet';
import { workers } from './tables';

export const previews = previewStore<WorkerFacts>('workers');

/** Each contractor's id by name, with case and punctuation set aside. */
async function readContractors(
  context: MemberContext,
): Promise<Map<string, string>> {
  const rows = await context.tx
    .select()
    .from(parties)
    .where(
      owned(
        context,
        parties,
        inArray(parties.type, ['contractor', 'subcontractor']),
      ),
    );
  return new Map(rows.map(({ id, name }) => [toWords(name), id]));
}

async function readNamesOnSite(
  context: MemberContext,
  projectId: string,
): Promise<Set<string>> {
  const { names } = await one(
    context.tx
      .select({ names: sql<string[] | null>`json_agg(${parties.name})` })
      .from(workers)
      .innerJoin(parties, eq(parties.id, workers.partyId))
      .where(owned(context, workers, eq(workers.projectId, projectId))),
  );
  return new Set(names?.map(toWords));
}

export async function previewImport(
  context: MemberContext,
  { projectId, file, options }: ParsedInputOf<typeof workerImportApi.preview>,
): Promise<SheetPreview<WorkerFacts>> {
  const project = await findProject(context, projectId);
  refuseIfClosed(project, context.now);
  const bytes = await file.bytes();
  const days = {
    startDate: project.startDate,
    today: todayOn(context, project),
  };
  const { layout, rows, findings } = await readWorkerSheet(
    bytes,
    days,
    options,
  );
  const names = await readNamesOnSite(context, projectId);
  const contractors = new Set((await readContractors(context)).keys());
  for (const row of rows) {
    const { name, contractorName } = row.worker;
    if (names.has(toWords(name))) {
      findings.push(
        findingAt(row, 'doubtful', {
          code: 'workerNameRepeated',
          params: { name },
        }),
      );
    }
    names.add(toWords(name));
    if (contractorName && !contractors.has(toWords(contractorName))) {
      findings.push(
        findingAt(row, 'doubtful', {
          code: 'contractorIsNew',
          params: { name: contractorName },
        }),
      );
      contractors.add(toWords(contractorName));
    }
  }
  return previews.save(context, {
    targetId: projectId,
    bytes,
    layout,
    findings,
    items: rows.map(row => row.worker),
  });
}

export const commitImport = (
  context: MemberContext,
  input: SheetCommit,
): Promise<SheetImported> =>
  previews.commit(context, input, async (projectId, items) => {
    const contractors = await readContractors(context);
    const newContractors: (typeof parties.$inferInsert)[] = [];
    const given = items.map(({ contractorName: name, ...worker }) => {
      if (name && !contractors.has(toWords(name))) {
        const id = newId();
        contractors.set(toWords(name), id);
        newContractors.push({ id, type: 'contractor', name });
      }
      return {
        ...worker,
        id: newId(),
        contractorId: name && contractors.get(toWords(name)),
      };
    });
    await insertMany(context, parties, newContractors);
    await addWorkers(context, projectId, given);
  });
