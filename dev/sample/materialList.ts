import type { SampleFirm } from './sample';

export interface SampleMaterial {
  name: string;
  unit: string;
  rate: number;
  vendor: SampleFirm;
  /** What one delivery brings. */
  load: number;
  reorderLevel: number;
  /** For one unit of the BOQ item with this code. */
  norms: Record<string, number>;
}

export const CEMENT: SampleMaterial = {
  name: 'Cement OPC 53',
  unit: 'bags',
  rate: 360,
  vendor: 'cementVendor',
  load: 400,
  reorderLevel: 150,
  norms: { '1.2': 4.4, '1.3': 7, '2.3': 7, '3.1': 0.6, '3.2': 0.1 },
};

export const MATERIALS: SampleMaterial[] = [
  CEMENT,
  {
    name: 'TMT bars Fe 500D',
    unit: 'kg',
    rate: 52,
    vendor: 'steelVendor',
    load: 6000,
    reorderLevel: 1000,
    norms: { '2.1': 1000 },
  },
  {
    name: 'Crushed sand',
    unit: 'm³',
    rate: 1250,
    vendor: 'quarryVendor',
    load: 40,
    reorderLevel: 10,
    norms: { '1.2': 0.45, '1.3': 0.45, '2.3': 0.45, '3.2': 0.015 },
  },
  {
    name: 'Aggregate 20 mm',
    unit: 'm³',
    rate: 950,
    vendor: 'quarryVendor',
    load: 60,
    reorderLevel: 15,
    norms: { '1.2': 0.9, '1.3': 0.85, '2.3': 0.85 },
  },
  {
    name: 'AAC blocks 200 mm',
    unit: 'nos',
    rate: 72,
    vendor: 'cementVendor',
    load: 1200,
    reorderLevel: 300,
    norms: { '3.1': 40 },
  },
  {
    name: 'Vitrified tiles 600 × 600',
    unit: 'boxes',
    rate: 860,
    vendor: 'cementVendor',
    load: 120,
    reorderLevel: 20,
    norms: { '5.1': 0.7 },
  },
];
