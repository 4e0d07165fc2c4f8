import { workerImportApi } from '../../core/contracts/workerImport';
import { workerApi } from '../../core/contracts/workers';
import { newCompany } from '../support/company';
import { addWorker, workerSheet } from '../support/workforce';

let company;

beforeAll(async () => {
  company = await newCompany();
});

const preview = (...lines) =>
  company.admin.call(
    workerImportApi.preview,
    workerSheet(company.projectId, ...lines),
  );
const problemsOf = ({ problems }) =>
  problems.map(({ row, outcome, code }) => [row, outcome, code]);

it('imports a register as a site keeps it, and says what it can’t', async () => {
  const { admin, project, projectId } = company;
  const patil = await company.addParty({ name: 'Patil Works' });
  await addWorker(admin, projectId, { name: 'Raju' });
  const read = await preview(
    'Labour register,,,,,,,',
    "Sr,Father's name,Name of workman,Designation,Contractor name,Wage per day (Rs),Piece rate,DOJ",
    '1,Bapu,Anil More,Mason,PATIL WORKS,"1,050.50",0,25/03/2024',
    '2,Hari,सुनीता पवार,Tiler,New Gang,-,45,',
    '3,Dada,RAJU,Helper,new gang,600,,02/04/2024',
    '4,Nana,No Wage,Helper,,,,',
    '5,Appa,Two Rates,Helper,Own,600,20,',
  );
  expect(problemsOf(read)).toEqual([
    [4, 'doubtful', 'contractorIsNew'],
    [5, 'doubtful', 'workerNameRepeated'],
    [6, 'skipped', 'dailyWageMissing'],
    [7, 'skipped', 'twoRatesGiven'],
  ]);

  await admin.call(workerImportApi.commit, { id: read.id, skipProblems: true });
  const { items } = await admin.call(workerApi.list, { projectId });
  const named = name => items.find(worker => worker.name === name);
  expect(items).toHaveLength(4);
  expect(named('Anil More')).toMatchObject({
    trade: 'Mason',
    contractorId: patil.id,
    dailyWage: '1050.5',
    joinedAt: '2024-03-25',
  });
  expect(named('सुनीता पवार')).toMatchObject({
    kind: 'piece',
    pieceRate: '45',
    contractorName: 'New Gang',
    joinedAt: project.startDate,
  });
  expect(named('RAJU')).toMatchObject({
    contractorId: named('सुनीता पवार').contractorId,
    joinedAt: '2024-04-02',
  });
});

it('reads one column of rates by each row’s type', async () => {
  const read = await preview(
    'Name;Type;Rate;Contractor;Paid by',
    'Asif;Daily;800;;',
    'Bala;Piece-rate;12,5;;Company',
    'Chotu;Muster;;Khan & Sons;Contractor',
    'Dev;Monthly;18000;;',
    'Esha;Full time;18000;;',
  );
  expect(read.items).toMatchObject([
    { kind: 'muster', dailyWage: '800', pieceRate: null },
    { kind: 'piece', dailyWage: null, pieceRate: '12.5' },
    { paidBy: 'contractor', dailyWage: null },
  ]);
  expect(problemsOf(read)).toContainEqual([5, 'skipped', 'wordNotKnown']);
});

it.each(['Monthly wage', 'Rate per hour', 'Total wages', 'OT rate'])(
  'never takes “%s” for a daily wage',
  async title => {
    const read = await preview(`Name,${title}`, 'Asif,18000');
    expect(read.items).toEqual([]);
    expect(problemsOf(read)).toEqual([[1, 'skipped', 'wageNotDaily']]);
  },
);
