import type { TFunction } from 'i18next';
import type { Approval } from '../../../core/contracts/approvals';
import type { FileAnswer } from '../../../core/contracts/fields';
import type { Fact, TableColumn } from '../../../core/contracts/table';
import type { ApprovalState } from '../../../core/domain/approval';
import { dayIn, type Instant } from '../../../core/domain/calendar';
import type { documents } from '../../../core/locales/en';
import type { Formats } from '../../../core/locales/formats';
import type { CompanyContext } from '../../shared/context';
import { formatsFor, pdfFile, type Block } from '../../shared/files';
import { readCompany } from '../companies';
import { findProject } from '../projects';

type Warning = keyof typeof documents.warnings;
type Signer = [role: keyof typeof documents.signers, caption?: string | null];
/** A block, or nothing where it doesn't apply. */
export type Part = Block | false | null | undefined;

interface Document {
  title: string;
  subtitle: string[];
  /** Follows the title in the file's name. */
  about: string;
  parts: Part[];
}

interface Letterhead {
  company: Awaited<ReturnType<typeof readCompany>>;
  formats: Formats;
  dayOf(instant: Instant): string;
  /** Who took the step, and when. Nobody, if an edit or a rejection has since undone it. */
  signerOf(record: Approval, step: 'verified' | 'approved'): Signer;
  print(document: Document): Promise<FileAnswer>;
}

export async function letterheadOf(
  context: CompanyContext,
  projectId: string,
): Promise<Letterhead> {
  const { name: projectName, timeZone } = await findProject(context, projectId);
  const company = await readCompany(context);
  const formats = formatsFor(context, timeZone);
  const dayOf = (instant: Instant): string =>
    formats.day(dayIn(timeZone, instant));
  return {
    company,
    formats,
    dayOf,
    signerOf(record, step) {
      const taken =
        record[`${step}By`] &&
        record.timeline.findLast(({ event }) => event === step);
      return [
        step,
        taken &&
          `${taken.byName ?? context.t('common.deletedUser')}, ${dayOf(taken.at)}`,
      ];
    },
    print: ({ title, subtitle, about, parts }) =>
      pdfFile(context, `${title} ${about}`, {
        title,
        subtitle: subtitle.join(' · '),
        companyName: company.name,
        projectName,
        timeZone,
        blocks: parts.filter(part => !!part),
      }),
  };
}

/** For records that have no running number: the random end of the id. */
export const referenceOf = ({ id }: { id: string }): string =>
  id.slice(-8).toUpperCase();

/** Heads a document that must not be taken as final. */
export const warning = (t: TFunction, which: Warning | undefined): Part =>
  which && { type: 'heading', text: t(`documents.warnings.${which}`) };

export const STATE_WARNINGS: Partial<Record<ApprovalState, Warning>> = {
  draft: 'draft',
  verified: 'verified',
  rejected: 'rejected',
  offset: 'cancelled',
};

export const knownFacts = (...facts: Fact[]): Block => ({
  type: 'facts',
  facts: facts.filter(fact => fact.value),
});

export const signatures = (t: TFunction, ...signers: Signer[]): Block => ({
  type: 'signatures',
  signers: signers.map(([role, caption]) => ({
    label: t(`documents.signers.${role}`),
    caption: caption ?? undefined,
  })),
});

export const itemColumns = (t: TFunction): TableColumn[] => [
  { label: t('documents.serial'), kind: 'serial' },
  { label: t('common.description'), kind: 'text' },
  { label: t('common.unit'), kind: 'text' },
];

export const priceColumns = (t: TFunction): TableColumn[] => [
  { label: t('common.rate'), kind: 'rate' },
  { label: t('common.amount'), kind: 'money' },
];
