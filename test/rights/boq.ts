import { boqApi } from '../../core/contracts/boq';
import { right } from '../support/rights/right';

const READERS = ['admin', 'engineer', 'storekeeper', 'supervisor'];
const EDITORS = ['admin', 'engineer'];

const anItem = async ({ addBoqItem }) => ({ id: (await addBoqItem()).id });

export const rights = [
  right(boqApi.list, READERS, async ({ addBoqItem }) => ({
    projectId: (await addBoqItem()).projectId,
  })),
  right(boqApi.read, READERS, anItem),
  right(boqApi.create, EDITORS, ({ projectId }) => ({
    projectId,
    description: 'Plaster',
  })),
  right(boqApi.update, EDITORS, async world => ({
    ...(await anItem(world)),
    rate: '60',
  })),
  right(boqApi.remove, EDITORS, anItem),
];
