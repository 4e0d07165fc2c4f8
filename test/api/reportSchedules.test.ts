import { accountApi } from '../../core/contracts/accounts';
import { memberApi } from '../../core/contracts/members';
import { progressApi } from '../../core/contracts/progress';
import { reportScheduleApi as api } from '../../core/contracts/reportSchedules';
import { reportTemplateApi } from '../../core/contracts/reportTemplates';
import { builtInLayout } from '../../core/domain/reportLayout';
import { lastFullPeriod } from '../../core/domain/reportPeriods';
import { confirmAddress, readMail } from '../../dev/mail';
import { daysAgo, PASSWORD, today } from '../support/company';
import { runSql } from '../support/database';
import { siteWithContractor } from '../support/fieldNotes';
import { runJob } from '../support/jobs';
import { readPdf } from '../support/reports';
import { settledDeliveries } from '../support/reportSchedules';
import { siteClock } from '../support/workforce';

const lastWeek = () => lastFullPeriod(today(), 'isoWeek');
const confirm = member => confirmAddress(member, member.user.email);
const reportsTo = async (member, address = member.user.email) =>
  (await readMail(member, address)).flatMap(({ subject, attachments }) =>
    attachments.map(({ fileName, base64 }) => ({
      subject,
      fileName,
      bytes: Buffer.from(base64, 'base64'),
    })),
  );

async function newSite() {
  const site = await siteWithContractor();
  const { admin, projectId } = site;
  await confirm(admin);
  const input = {
    projectId,
    template: 'progress',
    frequency: 'weekly',
    format: 'csv',
    recipients: [admin.user.id],
  };
  return {
    ...site,
    input,
    schedule: (fields = {}, author = admin) =>
      author.call(api.create, { ...input, ...fields }),
    statesOf: async schedule =>
      (await settledDeliveries(admin, schedule)).map(({ state }) => state),
  };
}

describe('report schedules', () => {
  it('mails last week’s report as a PDF through SMTP', async () => {
    const { admin, addBoqItem, schedule, statesOf } = await newSite();
    const { id: boqItemId } = await addBoqItem();
    await admin.call(progressApi.log, {
      boqItemId,
      qty: '25',
      date: lastWeek().to,
    });
    await admin.call(progressApi.log, { boqItemId, qty: '7', date: today() });

    expect(await statesOf(await schedule({ format: undefined }))).toEqual([
      'sent',
    ]);
    const [{ subject, fileName, bytes }] = await reportsTo(admin);
    expect(subject).toMatch(/^Progress.*Lake View/);
    expect(fileName).toContain(`${lastWeek().from} ${lastWeek().to}.pdf`);
    expect((await readPdf(bytes)).text).toContain('1,250.00');
  });

  it('ends a month at the project’s midnight', async () => {
    const { admin, schedule } = await newSite();
    const endOf = async now => {
      const made = await schedule({ frequency: 'monthly' }, admin.at(now));
      await admin.call(api.remove, made);
      return made.nextPeriodEnd;
    };
    expect(await endOf('2026-03-31T18:29:00Z')).toBe('2026-03-31');
    expect(await endOf('2026-03-31T18:30:00Z')).toBe('2026-04-30');
  });

  it('catches up on each missed week once, however many jobs run', async () => {
    const { admin, schedule, statesOf } = await newSite();
    const made = await schedule({}, admin.at(siteClock(daysAgo(21), '12:00')));
    await Promise.all([1, 2, 3].map(() => runJob('queueScheduledReports')));
    await admin.call(api.update, {
      id: made.id,
      recipients: [admin.user.id, admin.user.id],
    });

    expect(await statesOf(made)).toEqual(Array(4).fill('sent'));
    const names = (await reportsTo(admin)).map(({ fileName }) => fileName);
    expect([names.length, new Set(names).size]).toEqual([4, 4]);
  });

  it('skips no missed week when it is changed before catching up', async () => {
    const { admin, schedule, statesOf } = await newSite();
    const { id } = await schedule(
      {},
      admin.at(siteClock(daysAgo(14), '12:00')),
    );
    expect(await statesOf(await admin.call(api.update, { id }))).toHaveLength(
      3,
    );
  });

  it.each([
    ['tries again when the mail server is busy', 'busy.example', 'sent', 1],
    ['shows that an address was refused', 'gone.example', 'rejected', 0],
  ])('%s', async (_, domain, state, count) => {
    const { admin, schedule, statesOf } = await newSite();
    const address = `${admin.user.id}@${domain}`;
    await runSql('update users set email = $1 where id = $2', [
      address,
      admin.user.id,
    ]);

    expect(await statesOf(await schedule())).toEqual([state]);
    expect(await reportsTo(admin, address)).toHaveLength(count);
  });

  it('sends a contractor their own rows only', async () => {
    const { addMember, addNote, addParty, partyId, schedule, statesOf } =
      await newSite();
    const contractor = await addMember('contractor', partyId);
    await confirm(contractor);
    const capturedAt = siteClock(lastWeek().to, '10:00');
    await addNote({ capturedAt });
    await addNote({
      capturedAt,
      text: 'Cracked lintel',
      partyId: (await addParty({ name: 'Rival' })).id,
    });

    await statesOf(
      await schedule({ template: 'quality', recipients: [contractor.user.id] }),
    );
    const text = (await reportsTo(contractor))[0].bytes.toString();
    expect(text).toContain('Honeycombing');
    expect(text).not.toMatch(/Cracked|Rival/);
  });

  it('judges address, role and membership at each sending', async () => {
    const { admin, addMember, schedule, statesOf } = await newSite();
    const partner = await addMember('admin');
    const { id } = partner.user;
    const made = await schedule({ template: 'ledger', recipients: [id] });
    const [delivery] = await settledDeliveries(admin, made);
    const retryAs = async role => {
      await admin.call(memberApi.update, { id, role });
      await admin.call(api.retry, delivery);
      return statesOf(made);
    };
    expect(delivery.state).toBe('unconfirmed');

    await confirm(partner);
    expect(await retryAs('engineer')).toEqual(['notAllowed']);
    expect(await retryAs('admin')).toEqual(['sent']);
    expect(await admin.refused(api.retry, delivery)).toMatchObject({
      status: 409,
      current: { state: 'sent' },
    });

    await admin.call(memberApi.remove, { id });
    await admin.call(api.update, { id: made.id, frequency: 'monthly' });
    expect((await statesOf(made)).sort()).toEqual(['notAllowed', 'sent']);
    expect(await reportsTo(partner)).toHaveLength(1);
  });

  it('keeps an engineer to their own schedules, and to reports that they may see', async () => {
    const { addMember, input, schedule } = await newSite();
    const engineer = await addMember('engineer');
    const { id } = await schedule();
    const own = await schedule({}, engineer);

    expect((await engineer.call(api.list, {})).items).toEqual([own]);
    for (const operation of [
      api.read,
      api.update,
      api.remove,
      api.deliveries,
    ]) {
      expect((await engineer.refused(operation, { id })).status).toBe(404);
    }
    for (const operation of [api.create, api.update]) {
      expect(
        (
          await engineer.refused(operation, {
            ...input,
            id: own.id,
            template: 'ledger',
          })
        ).status,
      ).toBe(403);
    }
  });

  it('drops the schedules of an erased account, and takes it off the others', async () => {
    const { admin, addMember, schedule } = await newSite();
    const engineer = await addMember('engineer');
    await schedule({}, engineer);
    await schedule({ recipients: [engineer.user.id] });
    const shared = await schedule({
      recipients: [engineer.user.id, admin.user.id],
    });
    await engineer.call(accountApi.erase, { password: PASSWORD });

    expect((await admin.call(api.list, {})).items).toEqual([
      { ...shared, recipients: [admin.user.id] },
    ]);
    expect(await settledDeliveries(admin, shared)).toMatchObject([
      { recipientId: admin.user.id },
    ]);
  });

  it('sends a saved template until it is deleted', async () => {
    const { admin, schedule, statesOf } = await newSite();
    const { id } = await admin.call(reportTemplateApi.create, {
      ...builtInLayout('progress'),
      name: 'For the bank',
    });
    await statesOf(await schedule({ template: id }));
    expect((await reportsTo(admin))[0].subject).toMatch(/^For the bank/);

    await admin.call(reportTemplateApi.remove, { id });
    expect((await admin.call(api.list, {})).items).toEqual([]);
  });
});
