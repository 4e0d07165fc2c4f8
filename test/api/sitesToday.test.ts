import { advanceApi } from '../../core/contracts/advances';
import { attendanceApi } from '../../core/contracts/attendance';
import { companyApi } from '../../core/contracts/companies';
import { projectApi } from '../../core/contracts/projects';
import { addDays } from '../../core/domain/calendar';
import { daysAgo, newCompany } from '../support/company';
import { addWorker, markOf, siteClock } from '../support/workforce';

const DAY = daysAgo(10);

it('adds up each site’s own today', async () => {
  const firm = await newCompany();
  const owner = firm.admin.at(siteClock(DAY, '09:00'));
  const abroad = await owner.call(projectApi.create, {
    ...firm.project,
    timeZone: 'America/Denver',
  });
  await owner.call(companyApi.update, { overtimeFactor: '2' });
  const contractorId = (await firm.addParty()).id;
  const crew = [
    [{}, { otHours: '2' }],
    [{ dailyWage: '655' }, { status: 'half' }],
    [{}, { status: 'absent' }],
    [{ kind: 'piece', pieceRate: '40' }, {}],
    [{ paidBy: 'contractor', contractorId }, { otHours: '1' }],
    [{}, { date: addDays(DAY, -1) }],
    [{ projectId: abroad.id }, { date: addDays(DAY, -1) }],
  ];
  let worker;
  for (const [terms, mark] of crew) {
    worker = await addWorker(owner, firm.projectId, terms);
    await owner.call(attendanceApi.mark, markOf(worker, DAY, mark));
  }
  for (const partyId of [worker.partyId, contractorId]) {
    await owner.call(advanceApi.give, {
      projectId: abroad.id,
      partyId,
      amount: '500',
      date: addDays(DAY, -1),
    });
  }

  expect(await owner.call(attendanceApi.today, {})).toMatchObject({
    sites: [
      {
        date: DAY,
        onRoll: 6,
        present: 3,
        half: 1,
        absent: 1,
        unmarked: 1,
        wageCost: '1527.50',
      },
      { date: addDays(DAY, -1), headcount: 1, wageCost: '800.00' },
    ],
    total: {
      onRoll: 7,
      headcount: 5,
      otHours: '3',
      wageCost: '2327.50',
      advances: '500.00',
    },
  });
});
