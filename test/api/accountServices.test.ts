import { accountApi } from '../../core/contracts/accounts';
import { securityApi } from '../../core/contracts/security';
import { addLanguage, createTranslator } from '../../core/locales/translator';
import { localEnvironment } from '../../dev/localEnvironment';
import { confirmAddress, waitForMail } from '../../dev/mail';
import { verifyPin, verifyPinOrDevice } from '../../server/features/accounts';
import { queueMail } from '../../server/features/mail';
import { connect } from '../../server/shared/database/connect';
import { inCompany } from '../../server/shared/database/tenancy';
import { readAccessToken } from '../../server/shared/http/accessTokens';
import { readSettings } from '../../server/shared/settings';
import { newCompany, PASSWORD as password, visitor } from '../support/company';

const { TEST_DATABASE_URL, TEST_SMTP_URL } = process.env;
const services = {
  settings: readSettings(localEnvironment(TEST_DATABASE_URL, TEST_SMTP_URL)),
  database: connect(TEST_DATABASE_URL, console.error),
  ports: { clock: { now: () => new Date().toISOString() } },
  translator: createTranslator(),
};

afterAll(() => services.database.pool.end());

/** Runs `work` as another feature's handler would, for the holder of these tokens. */
async function asHandlerFor({ accessToken }, work) {
  const bearer = await readAccessToken(services.settings, accessToken);
  return inCompany(services, bearer.companyId, context =>
    work({ ...context, ...bearer }),
  );
}

test('mail goes to a confirmed address only, in its owner’s language, with its files', async () => {
  await addLanguage(services.translator, 'hi');
  const { admin } = await newCompany();
  const { id, email } = await admin.call(accountApi.update, { language: 'hi' });
  const mailReport = () =>
    asHandlerFor(admin, context =>
      queueMail(context, id, t => ({
        subject: `${t('accounts.email')}\r\nBcc: other@firm.example`,
        text: 'Report',
        attachments: [
          { fileName: 'हाज़िरी.csv', mediaType: 'text/csv', content: 'a,b' },
        ],
      })),
    );

  expect(await mailReport()).toBe(false);
  await confirmAddress(admin, email);
  expect(await mailReport()).toBe(true);
  expect(await waitForMail(admin, email, 1, /Report/)).toMatchObject([
    {
      to: email,
      subject: 'ई-मेल Bcc: other@firm.example',
      attachments: [{ fileName: 'हाज़िरी.csv', base64: btoa('a,b') }],
    },
  ]);
});

test('a device secret stands for the PIN in its own sign-in, until the PIN changes', async () => {
  const { admin } = await newCompany();
  const pin = '730514';
  await admin.call(securityApi.setPin, { pin, password });
  const proof = await admin.call(securityApi.enrolDevice, { pin });
  const otherDevice = await visitor().call(accountApi.signIn, {
    email: admin.user.email,
    password,
  });
  const verify = (caller, given) =>
    asHandlerFor(caller, context => verifyPinOrDevice(context, given));

  await asHandlerFor(otherDevice, context => verifyPin(context, pin));
  await verify(admin, proof);
  await expect(verify(admin, {})).rejects.toThrow('wrongDeviceSecret');
  await expect(verify(otherDevice, proof)).rejects.toThrow('wrongDeviceSecret');
  await admin.call(securityApi.setPin, { pin: '415037', password });
  await expect(verify(admin, proof)).rejects.toThrow('wrongDeviceSecret');
  await expect(verify(admin, { pin })).rejects.toThrow('wrongPin');
});
