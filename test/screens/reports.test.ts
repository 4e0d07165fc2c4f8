import { expect, it } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { attendanceApi } from '../../core/contracts/attendance';
import { lastFullPeriod } from '../../core/domain/reportPeriods';
import { newCompany, today } from '../support/company';
import { press, signIn } from '../support/screens';
import { createTestPorts } from '../support/testPorts';
import { addWorker, markOf } from '../support/workforce';

it('last week’s attendance is saved as a PDF, which opens in the share sheet', async () => {
  const { admin, projectId, addMember } = await newCompany();
  const { from, to } = lastFullPeriod(today(), 'isoWeek');
  await admin.call(
    attendanceApi.mark,
    markOf(await addWorker(admin, projectId), from),
  );
  const saved = new Map();
  const phone = createTestPorts({
    fileStore: {
      async save(fileName, mediaType, content) {
        saved.set(`cache/${fileName}`, content);
        return { uri: `cache/${fileName}`, fileName, mediaType };
      },
    },
  });

  await signIn(await addMember('supervisor'), phone);
  await press('Reports', 'tab');
  await press(/The muster roll/);
  await press('Last week', 'radio');
  expect(await screen.findByText('P')).toBeOnTheScreen();
  await press('Share PDF');

  await waitFor(() => expect(phone.shared).toHaveLength(1));
  const [file] = phone.shared;
  expect(file).toMatchObject({
    fileName: `Attendance Lake View ${from} ${to}.pdf`,
    mediaType: 'application/pdf',
  });
  expect(await saved.get(file.uri).text()).toMatch(/^%PDF-.*%%EOF\n$/s);
});
