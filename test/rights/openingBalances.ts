import { openingBalanceApi as openings } from '../../core/contracts/openingBalances';
import { right } from '../support/rights/right';

const VERIFIERS = ['admin', 'engineer'];

const newOpening = async ({ projectId, addParty }) => ({
  projectId,
  partyId: (await addParty()).id,
  owed: '100',
});
const created = async world =>
  world.admin.call(openings.create, await newOpening(world));
const drafted = async world => ({ id: (await created(world)).id });
const verified = async world => ({
  id: (await world.engineer.call(openings.verify, await drafted(world))).id,
});

export const rights = [
  right(openings.list, VERIFIERS, async world => {
    const { projectId, partyId } = await created(world);
    return { projectId, partyId };
  }),
  right(openings.read, VERIFIERS, drafted),
  right(openings.create, ['admin'], newOpening),
  right(openings.update, ['admin'], drafted),
  right(openings.remove, ['admin'], drafted),
  right(openings.verify, VERIFIERS, drafted),
  right(openings.approve, ['admin'], verified),
  right(openings.reject, VERIFIERS, verified),
];
