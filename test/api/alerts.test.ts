import { accountApi } from '../../core/contracts/accounts';
import { alertApi } from '../../core/contracts/alerts';
import { debitNoteApi } from '../../core/contracts/debitNotes';
import { memberApi } from '../../core/contracts/members';
import { partyApi } from '../../core/contracts/parties';
import { confirmAddress, waitForMail } from '../../dev/mail';
import { inboxOf, newAlertingCompany } from '../support/alerts';
import { PASSWORD, visitor } from '../support/company';
import { runSql } from '../support/database';

describe('the inbox', () => {
  it('shows a waiting approval to admins alone, until it is decided', async () => {
    const { admin, engineer, projectId, draftDebitNote } =
      await newAlertingCompany();
    const { id } = await draftDebitNote();

    expect(await inboxOf(admin)).toMatchObject({
      unreadCount: 1,
      items: [
        {
          kind: 'debitNoteToApprove',
          refId: id,
          projectId,
          projectName: 'Lake View',
          text: '₹5,000.00 against Kale Civil Works.',
          isRead: false,
        },
      ],
    });
    expect((await inboxOf(engineer)).items).toEqual([]);

    await admin.call(debitNoteApi.approve, { id });
    expect(await inboxOf(admin)).toMatchObject({ unreadCount: 0, items: [] });
  });

  it('keeps read marks for each user apart', async () => {
    const { admin, addMember, draftDebitNote } = await newAlertingCompany();
    const partner = await addMember('admin');
    await draftDebitNote();
    await draftDebitNote();
    await draftDebitNote('1', partner);
    const [newest] = (await inboxOf(admin)).items;

    expect(await admin.call(alertApi.markRead, { id: newest.id })).toEqual({
      ...newest,
      isRead: true,
    });
    expect((await inboxOf(admin, { unreadOnly: true })).items).toHaveLength(2);
    await admin.call(alertApi.markAllRead, {});

    expect((await inboxOf(admin)).unreadCount).toBe(0);
    expect((await inboxOf(partner)).unreadCount).toBe(2);
  });

  it('pages, newest first, and counts all that is unread', async () => {
    const { admin, draftDebitNote } = await newAlertingCompany();
    const older = await draftDebitNote();
    const newer = await draftDebitNote();

    const first = await inboxOf(admin, { limit: 1 });

    expect(first).toMatchObject({
      unreadCount: 2,
      items: [{ refId: newer.id }],
    });
    expect(await inboxOf(admin, { cursor: first.nextCursor })).toMatchObject({
      items: [{ refId: older.id }],
      nextCursor: null,
    });
  });

  it('shows a contractor their own party’s alerts only', async () => {
    const { party, addParty, addMember, assignNote, draftDebitNote } =
      await newAlertingCompany();
    const contractor = await addMember('contractor', party.id);
    const rival = await addMember('contractor', (await addParty()).id);
    await draftDebitNote();
    const note = await assignNote();

    const { items } = await inboxOf(contractor);

    expect(items).toMatchObject([
      {
        kind: 'noteAssigned',
        refId: note.id,
        text: `To put right: ${note.text}`,
      },
    ]);
    expect((await inboxOf(rival)).items).toEqual([]);
    expect(
      (await rival.refused(alertApi.markRead, { id: items[0].id })).status,
    ).toBe(404);
  });

  it('follows a change of role at once', async () => {
    const { admin, engineer, draftDebitNote } = await newAlertingCompany();
    const { id } = engineer.user;
    await draftDebitNote();

    await admin.call(memberApi.update, { id, role: 'admin' });
    expect((await inboxOf(engineer)).items).toHaveLength(1);
    await admin.call(memberApi.update, { id, role: 'supervisor' });
    expect((await inboxOf(engineer)).items).toEqual([]);
  });

  it('stores no name, and words an alert in the reader’s language', async () => {
    const { admin, party, companyId, draftDebitNote } =
      await newAlertingCompany();
    await draftDebitNote();
    await admin.call(partyApi.update, {
      id: party.id,
      name: 'Kale & $t(alerts.title)',
    });

    const { items } = await inboxOf(admin.with({ 'accept-language': 'hi' }));
    const stored = await runSql('select * from alerts where company_id = $1', [
      companyId,
    ]);

    expect(items[0].text).toBe('Kale & $t(alerts.title) के नाम ₹5,000.00।');
    expect(JSON.stringify(stored)).not.toContain('Kale');
  });

  it('is emptied, with the choices, when the last member deletes their data', async () => {
    const { admin, engineer, companyId, draftDebitNote } =
      await newAlertingCompany();
    await draftDebitNote();
    await admin.call(alertApi.choose, { group: 'stock', shouldMail: false });

    await engineer.call(accountApi.erase, { password: PASSWORD });
    await admin.call(accountApi.erase, { password: PASSWORD });

    expect(
      await runSql(
        'select id from alerts where company_id = $1 union select id from alert_choices where company_id = $1',
        [companyId],
      ),
    ).toEqual([]);
  });
});

describe('notification choices', () => {
  it('offers a role the groups that can reach it, all on', async () => {
    const { addMember } = await newAlertingCompany();
    const storekeeper = await addMember('storekeeper');

    const { choices } = await storekeeper.call(alertApi.choices, {});

    expect(choices).toContainEqual({
      group: 'stock',
      shouldPush: true,
      shouldMail: true,
    });
    expect(choices.map(({ group }) => group)).not.toContain('payments');
  });

  it('keeps both of two changes made together, and a muted alert in the inbox', async () => {
    const { admin, draftDebitNote } = await newAlertingCompany();
    await Promise.all([
      admin.call(alertApi.choose, { group: 'approvals', shouldPush: false }),
      admin.call(alertApi.choose, { group: 'approvals', shouldMail: false }),
    ]);
    await draftDebitNote();

    expect((await admin.call(alertApi.choices, {})).choices).toContainEqual({
      group: 'approvals',
      shouldPush: false,
      shouldMail: false,
    });
    expect(await inboxOf(admin)).toMatchObject({
      unreadCount: 1,
      items: [{ isMuted: true }],
    });
  });

  it('lets nobody switch off security alerts', async () => {
    const { admin } = await newAlertingCompany();

    expect(
      (
        await admin.refused(alertApi.choose, {
          group: 'security',
          shouldMail: false,
        })
      ).status,
    ).toBe(400);
  });
});

describe('mail', () => {
  const minutesAgo = minutes =>
    new Date(Date.now() - minutes * 60_000).toISOString();
  const digests = (member, count) =>
    waitForMail(member, member.user.email, count, /\/app\/alerts/);

  /** Ages the alerts in one step, so that a sweep that starts by itself can't split them. */
  async function ageAndSweep(companyId, exceptRefId = null) {
    await runSql(
      `update alerts set created_at = created_at - interval '31 minutes' where company_id = $1 and ref_id is distinct from $2`,
      [companyId, exceptRefId],
    );
    await runSql(`select enqueue_job('findAlertsToMail', '{}', null, null)`);
  }

  it('sends one digest of what stayed unread, once, to those who want it', async () => {
    const { admin, companyId, addMember, draftDebitNote, engineer } =
      await newAlertingCompany({ client: visitor().at(minutesAgo(120)) });
    const partner = await addMember('admin');
    for (const member of [admin, partner]) {
      await confirmAddress(member, member.user.email);
    }
    const draft = amount => draftDebitNote(amount, engineer.at(minutesAgo(0)));
    await partner.call(accountApi.update, { language: 'hi' });
    await partner.call(alertApi.choose, {
      group: 'approvals',
      shouldMail: false,
    });
    await draft('111');
    await admin.call(alertApi.markAllRead, {});
    await draft('222');
    await draft('333');
    const recent = await draft('444');

    await ageAndSweep(companyId, recent.id);
    const [first] = await digests(admin, 1);
    expect(first.subject).toBe('Rao Builders: 2 unread alerts');
    expect(first.text.match(/₹\d+/g)).toEqual(['₹333', '₹222']);

    await partner.call(alertApi.choose, {
      group: 'approvals',
      shouldMail: true,
    });
    await ageAndSweep(companyId);
    const [second] = await digests(admin, 2);
    expect(second.text.match(/₹\d+/g)).toEqual(['₹444']);
    expect(await digests(partner, 1)).toMatchObject([
      { subject: 'Rao Builders: डेबिट नोट पर मंज़ूरी चाहिए' },
    ]);
  });
});
