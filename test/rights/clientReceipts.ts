import { clientReceiptApi } from '../../core/contracts/clientReceipts';
import { today } from '../support/company';
import { right } from '../support/rights/right';

const receipt = ({ projectId }) => ({
  projectId,
  amount: '5000',
  date: today(),
});
const stored = async world => ({
  id: (await world.admin.call(clientReceiptApi.create, receipt(world))).id,
});

export const rights = [
  right(clientReceiptApi.list, ['admin'], ({ projectId }) => ({ projectId })),
  right(clientReceiptApi.create, ['admin'], receipt),
  right(clientReceiptApi.update, ['admin'], stored),
  right(clientReceiptApi.remove, ['admin'], stored),
];
