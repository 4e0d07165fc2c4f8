import { accountApi } from '../../core/contracts/accounts';
import { inviteApi } from '../../core/contracts/members';
import { securityApi } from '../../core/contracts/security';
import { confirmAddress, requestCode } from '../../dev/mail';
import { inMinutes, otherThan, refusalsOf } from '../support/accounts';
import {
  newCompany,
  newEmail,
  PASSWORD as password,
  signedIn,
  signUp,
  visitor,
} from '../support/company';

const pin = '730514';
const anyone = visitor();

const signIn = async input =>
  signedIn(anyone, await anyone.call(accountApi.signIn, input));
const signInByCode = async email =>
  signIn({ email, code: await requestCode(anyone, email) });
const statusOfMe = async client =>
  (await client.send(accountApi.me, {})).status;

describe('a one-time code', () => {
  test('gets the same answer for a known and an unknown address', async () => {
    const ask = async email => {
      const response = await anyone.send(accountApi.requestCode, { email });
      return [
        response.status,
        await response.text(),
        await anyone.refused(accountApi.signIn, { email, code: 'x' }),
      ];
    };
    const known = await ask((await signUp()).user.email);
    expect(known).toEqual(await ask(newEmail()));
    expect(known[0]).toBe(202);
  });

  test('signs up a confirmed account, whatever the case and spaces', async () => {
    const email = newEmail();
    const code = await requestCode(anyone, email);
    expect(
      await anyone.refused(accountApi.signIn, { email, code }),
    ).toMatchObject({ code: 'noAccount' });
    const { user } = await anyone.call(accountApi.signUp, {
      email: ` ${email.toUpperCase()} `,
      name: 'Ira',
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });
    expect(user).toMatchObject({
      email,
      isConfirmed: true,
      hasPassword: false,
    });
  });

  test('works once, even when it is sent five times at once', async () => {
    const { email } = (await signUp()).user;
    const code = await requestCode(anyone, email);
    const responses = await Promise.all(
      Array.from({ length: 5 }, () =>
        anyone.send(accountApi.signIn, { email, code }),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 401, 401, 401, 401,
    ]);
  });

  test('works for ten minutes, and for its own address only', async () => {
    const [{ user }, other] = await Promise.all([signUp(), signUp()]);
    const input = {
      email: user.email,
      code: await requestCode(anyone, user.email),
    };
    expect(
      await anyone.refused(accountApi.signIn, {
        ...input,
        email: other.user.email,
      }),
    ).toMatchObject({ status: 401 });
    expect(
      await anyone.at(inMinutes(10)).refused(accountApi.signIn, input),
    ).toMatchObject({ code: 'wrongCode' });
    await anyone.at(inMinutes(9)).call(accountApi.signIn, input);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong tries answers %i', async (tries, status) => {
    const { email } = (await signUp()).user;
    const code = await requestCode(anyone, email);
    await refusalsOf(tries, () =>
      anyone.refused(accountApi.signIn, { email, code: otherThan(code) }),
    );
    expect((await anyone.send(accountApi.signIn, { email, code })).status).toBe(
      status,
    );
  });

  test('can’t be asked for, or guessed at, without end', async () => {
    const email = newEmail();
    await Promise.all(
      Array.from({ length: 10 }, () =>
        anyone.call(accountApi.requestCode, { email }),
      ),
    );
    expect(
      await anyone.refused(accountApi.requestCode, { email }),
    ).toMatchObject({ status: 429 });
    await anyone.at(inMinutes(61)).call(accountApi.requestCode, { email });
    expect(
      await refusalsOf(31, () =>
        anyone.refused(accountApi.signIn, { email, code: 'x' }),
      ),
    ).toEqual(['tooOften', ...Array(30).fill('wrongCode')]);
  });
});

describe('someone who signed up with another person’s address', () => {
  test.each([
    ['signs in', accountApi.signIn],
    ['signs up', accountApi.signUp],
    ['resets the password', accountApi.resetPassword],
  ])('loses every way in when its owner %s by code', async (_, entrance) => {
    const [{ admin: squatter }, accomplice] = await Promise.all([
      newCompany(),
      signUp(),
    ]);
    const { email } = squatter.user;
    await squatter.call(securityApi.setPin, { pin, password });
    const backDoor = await squatter.call(inviteApi.create, {
      email: accomplice.user.email,
      role: 'admin',
    });

    const code = await requestCode(anyone, email);
    const owner = signedIn(
      anyone,
      await anyone.call(entrance, {
        email,
        code,
        name: 'Owner',
        newPassword: 'the owner’s own',
      }),
    );

    expect(await statusOfMe(squatter)).toBe(401);
    expect(
      await anyone.refused(accountApi.refresh, {
        refreshToken: squatter.refreshToken,
      }),
    ).toMatchObject({ status: 401 });
    expect(
      await anyone.refused(accountApi.signIn, { email, password }),
    ).toMatchObject({ status: 401 });
    expect(await accomplice.refused(inviteApi.accept, backDoor)).toMatchObject({
      code: 'unknownInvite',
    });
    expect(owner.user).toMatchObject({ isConfirmed: true, hasPin: false });
    expect((await owner.call(securityApi.listDevices, {})).items).toMatchObject(
      [{ isCurrent: true }],
    );
  });

  test('keeps no sign-in that raced with its owner’s', async () => {
    const { email } = (await signUp()).user;
    const code = await requestCode(anyone, email);
    const tryPassword = () => signIn({ email, password }).catch(() => anyone);
    const [before, , after] = await Promise.all([
      tryPassword(),
      signIn({ email, code }),
      tryPassword(),
    ]);
    expect([await statusOfMe(before), await statusOfMe(after)]).toEqual([
      401, 401,
    ]);
  });

  test('gains nothing from an invite without its code, and can’t confirm the address with one', async () => {
    const [{ admin }, squatter] = await Promise.all([newCompany(), signUp()]);
    const { email } = squatter.user;
    const invite = await admin.call(inviteApi.create, { email, role: 'admin' });
    expect((await signIn({ email, password })).user.companyId).toBeNull();
    expect(
      await squatter.refused(inviteApi.accept, { code: invite.id }),
    ).toMatchObject({ code: 'unknownInvite' });
    expect(
      (await squatter.call(inviteApi.accept, invite)).user.isConfirmed,
    ).toBe(false);
  });
});

test('a confirmed account keeps its password and devices when it signs in by code', async () => {
  const person = await signUp();
  await confirmAddress(person, person.user.email);
  expect((await signInByCode(person.user.email)).user.hasPassword).toBe(true);
  expect(await statusOfMe(person)).toBe(200);
});

test('a new password needs the old one, and signs the other devices out', async () => {
  const phone = await signUp();
  const { email } = phone.user;
  const laptop = await signIn({ email, password });
  const newPassword = 'something quite else';
  expect(
    await phone.refused(securityApi.setPassword, {
      password: 'a slip',
      newPassword,
    }),
  ).toMatchObject({ status: 422, code: 'wrongPassword' });
  expect(
    await phone.refused(securityApi.setPassword, { code: '1', newPassword }),
  ).toMatchObject({ status: 422, code: 'wrongCode' });
  expect(
    await phone.refused(securityApi.setPassword, { newPassword }),
  ).toMatchObject({ status: 400 });
  await phone.call(securityApi.setPassword, { password, newPassword });
  expect([await statusOfMe(phone), await statusOfMe(laptop)]).toEqual([
    200, 401,
  ]);
  await anyone.refused(accountApi.signIn, { email, password });
  await signIn({ email, password: newPassword });
});

test('a lost device is signed out from another', async () => {
  const laptop = await signUp();
  const phone = await signIn({
    email: laptop.user.email,
    password,
    deviceLabel: 'Pixel 8',
  });
  const { items } = await laptop.call(securityApi.listDevices, {});
  expect(items).toMatchObject([
    { label: 'Pixel 8', isCurrent: false },
    { isCurrent: true },
  ]);
  await laptop.call(securityApi.signOutDevice, items[0]);
  expect([await statusOfMe(laptop), await statusOfMe(phone)]).toEqual([
    200, 401,
  ]);
});

test('five wrong PINs lock it, also when tried at once, until it is set again', async () => {
  const person = await signUp();
  const tryWrong = () =>
    person.refused(securityApi.enrolDevice, { pin: otherThan(pin) });
  expect(await tryWrong()).toMatchObject({ status: 422, code: 'pinNotSet' });
  await person.call(securityApi.setPin, { pin, password });
  await refusalsOf(4, tryWrong);
  await person.call(securityApi.enrolDevice, { pin });

  expect(await refusalsOf(7, tryWrong)).toEqual([
    ...Array(3).fill('pinLocked'),
    ...Array(4).fill('wrongPin'),
  ]);
  expect(await person.refused(securityApi.enrolDevice, { pin })).toMatchObject({
    status: 422,
    code: 'pinLocked',
  });
  await person.call(securityApi.setPin, {
    pin,
    code: await requestCode(anyone, person.user.email),
  });
  await person.call(securityApi.enrolDevice, { pin });
});
