import { NO_SHARE, scoresOf, standingOf } from '../../core/domain/scores';

const scored = evidence =>
  scoresOf('contractor', {
    onTime: NO_SHARE,
    resolvedInTime: NO_SHARE,
    acceptedDeliveries: NO_SHARE,
    activeDays: NO_SHARE,
    openQualityNotes: 0,
    ...evidence,
  });

describe('scores', () => {
  it.each([
    [5, 50, false],
    [6, 40, true],
    [11, 0, true],
  ])(
    '%i open quality notes score %i',
    (openQualityNotes, quality, isFlagged) => {
      expect(standingOf(scored({ openQualityNotes }))).toEqual({
        overall: quality,
        isFlagged,
      });
    },
  );

  it('never rounds a score up to the pass mark', () => {
    const scores = scored({ onTime: { met: 499, of: 1000 } });
    expect(scores.punctuality).toBe(49);
    expect(standingOf(scores).isFlagged).toBe(true);
  });
});
