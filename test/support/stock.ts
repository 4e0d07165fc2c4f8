import { materialApi } from '../../core/contracts/materials';
import { stockApi } from '../../core/contracts/stock';
import { stockCountApi } from '../../core/contracts/stockCounts';
import { newCompany, today } from './company';

/** A company with one material, a vendor and a contractor. */
export async function newStore(materialFields = {}, companyFields = {}) {
  const company = await newCompany(companyFields);
  const { admin, projectId } = company;
  const addMaterial = (fields = {}) =>
    admin.call(materialApi.create, {
      projectId,
      name: 'Cement',
      unit: 'bags',
      reorderLevel: '0',
      ...fields,
    });
  const material = await addMaterial(materialFields);
  const vendor = await company.addParty({
    type: 'vendor',
    name: 'Bhima Depot',
  });
  const contractor = await company.addParty();
  const usual = {
    receive: { vendorId: vendor.id, rate: '400', qualityGrade: 'A' },
    issue: { toPartyId: contractor.id },
  };
  const entry = (kind, qty, fields = {}) => ({
    materialId: material.id,
    kind,
    qty,
    date: today(),
    ...usual[kind],
    ...fields,
  });
  return {
    ...company,
    material,
    vendor,
    contractor,
    addMaterial,
    entry,
    move: (kind, qty, fields = {}) =>
      admin.call(stockApi.record, entry(kind, qty, fields)),
    refusedMove: (kind, qty, fields = {}) =>
      admin.refused(stockApi.record, entry(kind, qty, fields)),
    stock: (id = material.id) => admin.call(materialApi.read, { id }),
    count: (countedQty, date = today()) =>
      admin.call(stockCountApi.submit, {
        projectId,
        date,
        lines: [{ materialId: material.id, countedQty }],
      }),
  };
}
