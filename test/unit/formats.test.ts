import { createFormats } from '../../core/locales/formats';

test.each(['ar-EG', 'bn-BD', 'ne-NP'])(
  'a device set to %s, with digits of its own, shows the amount',
  numberLocale => {
    const formats = createFormats({
      locale: 'en',
      numberLocale,
      currency: 'USD',
      timeZone: 'UTC',
    });
    expect(formats.money('1234567.5')).toBe('$1,234,567.50');
    expect(formats.quantity('1500.25')).toBe('1,500.25');
  },
);

test('times are written on the project’s clock', () => {
  const written = (timeZone, instant) =>
    createFormats({ locale: 'en-GB', currency: 'USD', timeZone }).dayAndTime(
      instant,
    );
  expect(written('Asia/Kolkata', '2026-03-01T19:00:00.000Z')).toBe(
    '2 Mar 2026, 0:30',
  );
  expect(written('Europe/Kyiv', '2026-07-01T09:05:00.000Z')).toBe(
    '1 Jul 2026, 12:05',
  );
});
