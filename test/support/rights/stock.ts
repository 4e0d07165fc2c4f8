import { materialApi } from '../../../core/contracts/materials';
import { stockApi } from '../../../core/contracts/stock';
import { today } from '../company';

export const STORE_USERS = ['admin', 'engineer', 'storekeeper'];

export const aMaterial = ({ projectId }) => ({
  projectId,
  name: `Cement ${crypto.randomUUID()}`,
  unit: 'bags',
  reorderLevel: '5',
});

export const newMaterialId = async world =>
  (await world.admin.call(materialApi.create, aMaterial(world))).id;

export const aReceipt = async world => ({
  materialId: await newMaterialId(world),
  kind: 'receive',
  qty: '100',
  date: today(),
  vendorId: (await world.addParty({ type: 'vendor' })).id,
  rate: '400',
  qualityGrade: 'A',
});

export const received = async world =>
  world.admin.call(stockApi.record, await aReceipt(world));

export const anIssue = async world => ({
  materialId: (await received(world)).materialId,
  kind: 'issue',
  qty: '50',
  date: today(),
  toPartyId: world.partyId,
  boqItemId: (await world.addBoqItem()).id,
});

export const issued = async world =>
  world.admin.call(stockApi.record, await anIssue(world));
