import { expect, test } from '@playwright/test';
import { alertApi } from '../../core/contracts/alerts';
import { projectApi } from '../../core/contracts/projects';
import { chromiumOptions } from '../../dev/chromium';
import { devBrowserApp } from '../../dev/browserApp';
import { inboxOf, newAlertingCompany } from '../support/alerts';
import { fill, press, shown } from '../support/browser';
import { PASSWORD } from '../support/company';
import { newStore } from '../support/stock';

// Notifications need the whole browser.
test.use({ launchOptions: chromiumOptions() });

const bell = (page, count = 0) =>
  page.getByRole('button', {
    name: count ? `Alerts (${count})` : 'Alerts',
    exact: true,
  });

const notifications = page =>
  page.evaluate(() =>
    window.notifications.map(({ title, body }) => ({ title, body })),
  );

const firstSocketMessage = page =>
  new Promise(resolve =>
    page.on('websocket', socket => socket.once('framereceived', resolve)),
  );

const firstPoll = page =>
  page.waitForResponse(/\/alerts\?unreadOnly=true/, { timeout: 60_000 });

/** Signs in with notifications allowed, keeps those that the page makes, and waits until its gateway has answered. */
async function startListening(
  page,
  member,
  { url = process.env.TEST_SERVER_URL, firstAnswer = firstSocketMessage } = {},
) {
  await page.context().grantPermissions(['notifications']);
  await page.addInitScript(() => {
    window.notifications = [];
    window.Notification = new Proxy(Notification, {
      construct(Real, args) {
        window.notifications.push(new Real(...args));
        return window.notifications.at(-1);
      },
    });
  });
  const answered = firstAnswer(page);
  await page.goto(new URL('/app/', url).href);
  await fill(page, { 'E-mail': member.user.email, Password: PASSWORD });
  await press(page, 'Sign in');
  await answered;
}

async function expectLowStockPush(page, app = undefined) {
  const store = await newStore({ reorderLevel: '10' });
  await store.move('receive', '25');
  await startListening(page, await store.addMember('storekeeper'), app);

  await store.move('issue', '15');

  await expect
    .poll(() => notifications(page))
    .toEqual([
      {
        title: 'Low stock: Cement',
        body: 'Lake View: 10 bags left. The reorder level is 10.',
      },
    ]);
  await bell(page, 1).click();
  await shown(page, 'Low stock: Cement').click();
  await expect(page).toHaveURL(new RegExp(store.material.id));
}

test('acceptance: stock at the reorder level is pushed to the storekeeper by the socket gateway', ({
  page,
}) => expectLowStockPush(page));

test('acceptance: stock at the reorder level is pushed to the storekeeper by the polling gateway', async ({
  page,
}) => {
  test.slow();
  const { build, preview } = await import('vite');
  const config = {
    ...devBrowserApp(process.env.TEST_SERVER_URL, 0),
    logLevel: 'error',
    build: { outDir: test.info().outputPath('web'), minify: false },
    preview: { port: 0 },
  };
  await build(config);
  const web = await preview(config);
  try {
    await expectLowStockPush(page, {
      url: web.resolvedUrls.local[0],
      firstAnswer: firstPoll,
    });
  } finally {
    await web.close();
  }
});

test('a pressed notification opens its record in its own project', async ({
  page,
}) => {
  const { admin, project, draftDebitNote } = await newAlertingCompany();
  await admin.call(projectApi.create, { ...project, name: 'Hill Top' });
  await startListening(page, admin);
  await page.getByRole('button', { name: 'Lake View' }).click();
  await shown(page, 'Hill Top').click();
  const { id } = await draftDebitNote();
  await expect(bell(page, 1)).toBeVisible();

  await page.evaluate(() =>
    window.notifications[0].dispatchEvent(new Event('click')),
  );

  await expect(shown(page, 'Switched to Lake View')).toBeVisible();
  await expect(page).toHaveURL(new RegExp(id));
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: 'Lake View' })).toBeVisible();
  await expect(bell(page)).toBeVisible();
});

test('a group that is switched off reaches the bell only', async ({ page }) => {
  const { admin, draftDebitNote } = await newAlertingCompany();
  await startListening(page, admin);
  await press(page, 'Settings');
  await press(page, 'Notifications');
  await page.getByRole('switch', { name: 'Waiting approvals' }).first().click();
  await expect
    .poll(async () => (await admin.call(alertApi.choices, {})).choices)
    .toContainEqual({
      group: 'approvals',
      shouldPush: false,
      shouldMail: true,
    });
  await press(page, 'Back');
  await press(page, 'Back');

  await draftDebitNote();

  await bell(page, 1).click();
  await expect(
    shown(page, '₹5,000.00 against Kale Civil Works.'),
  ).toBeVisible();
  expect(await notifications(page)).toEqual([]);
  await press(page, 'Mark all read');
  await expect.poll(async () => (await inboxOf(admin)).unreadCount).toBe(0);
});

test('with the socket out of reach nothing complains, and alerts appear at the next open', async ({
  page,
}) => {
  const { admin, draftDebitNote } = await newAlertingCompany();
  await page.routeWebSocket(/alerts/, socket => socket.close());
  await startListening(page, admin, {
    firstAnswer: () => bell(page).waitFor(),
  });
  await draftDebitNote();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await page.reload();

  await expect(bell(page, 1)).toBeVisible();
});

test('a token that the socket refuses is renewed, and no alert is missed', async ({
  page,
}) => {
  const { admin, draftDebitNote } = await newAlertingCompany();
  const sockets = [];
  await page.routeWebSocket(/alerts/, socket =>
    socket.connectToServer().onMessage(message => {
      if (sockets[0] === socket) {
        void socket.close({ code: 4401 });
        return;
      }
      socket.send(message);
      sockets.push(socket);
    }),
  );
  await startListening(page, admin, {
    firstAnswer: () => expect.poll(() => sockets.length).toBe(1),
  });
  const renewal = page.waitForResponse(/auth\/refresh/);

  await draftDebitNote();

  await renewal;
  await expect
    .poll(() => notifications(page))
    .toMatchObject([{ title: 'Debit note to approve' }]);
});
