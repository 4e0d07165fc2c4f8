import { autoBindSteps, loadFeature } from 'jest-cucumber';
import { dashboardApi } from '../../core/contracts/dashboard';
import { progressApi } from '../../core/contracts/progress';
import { daysAgo, newCompany } from '../support/company';

autoBindSteps(
  [loadFeature('test/features/progress.feature')],
  [
    ({ given, when, then }) => {
      let company, item, entry;
      const expectFigures = async figures =>
        expect(
          await company.admin.call(dashboardApi.read, {
            id: company.projectId,
          }),
        ).toMatchObject(figures);
      const takingBack = qty => ({
        id: entry.id,
        qty,
        reason: 'Measured twice',
      });

      given(
        /^a BOQ item of (\d+) m³ at a rate of (\d+)$/,
        async (plannedQty, rate) => {
          company = await newCompany();
          item = await company.addBoqItem({ plannedQty, rate });
        },
      );
      when(/^(\d+) is logged (\d+) days ago$/, async (qty, days) => {
        entry = await company.admin.call(progressApi.log, {
          boqItemId: item.id,
          qty,
          date: daysAgo(days),
        });
      });
      when(/^(\d+) of it is taken back$/, qty =>
        company.admin.call(progressApi.correct, takingBack(qty)),
      );

      then(/^the project is (\d+)% complete$/, percentComplete =>
        expectFigures({ percentComplete }),
      );
      then(
        /^it is (\d+)% complete with each item capped$/,
        cappedPercentComplete => expectFigures({ cappedPercentComplete }),
      );
      then(/^the outlook is "(\w+)"$/, outlook =>
        expectFigures({ outlook, estimatedCompletion: null }),
      );
      then(/^the production rate is (\S+) a day$/, productionRate =>
        expectFigures({ productionRate }),
      );
      then(/^completion is estimated in (\d+) days$/, days =>
        expectFigures({ estimatedCompletion: daysAgo(-days) }),
      );
      then('the entry is flagged as above plan', () =>
        expect(entry.isAbovePlan).toBe(true),
      );
      then(/^taking back (\d+) more is refused$/, async qty =>
        expect(
          await company.admin.refused(progressApi.correct, takingBack(qty)),
        ).toMatchObject({ code: 'correctionTooLarge' }),
      );
    },
  ],
);
