import type * as z from 'zod';
import {
  clientReceiptApi,
  type ClientReceipt,
  type clientReceiptFields,
} from '../../../../core/contracts/clientReceipts';
import type { Day } from '../../../../core/domain/calendar';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { useAction, useWrite } from '../../../shared/infrastructure/query';
import { useDialogs } from '../../../shared/ui';

interface ClientReceiptSheetViewModel {
  today: Day;
  currency: string;
  save(input: z.input<typeof clientReceiptFields>): Promise<void>;
  remove: (() => void) | undefined;
}

export function useClientReceiptSheet(
  receipt: ClientReceipt | undefined,
  onRemoved: () => void,
): ClientReceiptSheetViewModel {
  const { t } = useTranslation();
  const { today, currency } = useWorkspace();
  const project = useProject();
  const formats = useFormats();
  const dialogs = useDialogs();
  const action = useAction();
  const create = useWrite(clientReceiptApi.create);
  const update = useWrite(clientReceiptApi.update);
  const remove = useWrite(clientReceiptApi.remove);
  return {
    today,
    currency,
    async save(input) {
      await (receipt
        ? update({ ...input, id: receipt.id })
        : create({ ...input, projectId: project.id }));
      dialogs.toast(t('common.saved'));
    },
    remove:
      receipt &&
      (() =>
        action.run(() => remove({ id: receipt.id }).then(onRemoved), {
          confirm: {
            title: t('clientReceipts.delete'),
            text: t('clientReceipts.deleteText', {
              amount: formats.money(receipt.amount),
            }),
            confirmLabel: t('common.delete'),
            isDanger: true,
          },
        })),
  };
}
