import { expect, it } from '@jest/globals';
import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { DayInput } from '../../src/native/DayInput';
import { newCompany } from '../support/company';
import { openTab, press, signIn } from '../support/screens';
import { createTestPorts } from '../support/testPorts';

const tapDay = date =>
  fireEventAsync(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    date,
  );

it('the iOS calendar changes a date on Done, and not when it is closed', async () => {
  const { addBoqItem, admin } = await newCompany();
  await addBoqItem();
  await signIn(admin, createTestPorts({ DayInput }));
  await openTab('Site');
  await press(/Concrete/);
  await press('Log progress');

  await press('Date');
  await tapDay(new Date(2026, 2, 8, 23, 30));
  await press('Done');
  await press('Date');
  await tapDay(new Date(2026, 2, 1));
  await press('Close');

  expect(screen.getByRole('button', { name: 'Date' })).toHaveTextContent(
    '8 Mar 2026',
  );
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
});
