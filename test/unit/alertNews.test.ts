import { compareUnread } from '../../src/features/alerts/application/news';

const alert = minute => ({
  id: `${minute}`,
  createdAt: `2026-03-02T09:0${minute}:00.000Z`,
});
const page = (minutes, nextCursor = null) => ({
  items: minutes.map(alert),
  nextCursor,
});

describe('comparing pages of unread alerts', () => {
  it('finds what arrived and what went', () => {
    expect(compareUnread(page([2, 1]), page([3, 1]))).toEqual({
      arrived: [alert(3)],
      gone: [alert(2)],
    });
  });

  it('counts one that was raised earlier but committed later', () => {
    expect(compareUnread(page([2]), page([2, 1])).arrived).toEqual([alert(1)]);
  });

  it('does not count an old one that moves up from behind a full page', () => {
    expect(compareUnread(page([3, 2], 'more'), page([2, 1])).arrived).toEqual(
      [],
    );
  });
});
