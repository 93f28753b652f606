import { calculateNextOrderDate, findReorderRestriction } from './eligibility';

describe('findReorderRestriction', () => {
  const openMs = Date.parse('2027-06-30T23:00Z');

  it('names the open date until midnight UK time', () => {
    expect(
      findReorderRestriction('2027-07-01', [], Date.parse('2027-06-30T22:59Z')),
    ).toEqual({
      reason: 'not_open',
      message: 'You can reorder from Thursday 1 July.',
    });
  });

  it('returns null from midnight UK time', () => {
    expect(findReorderRestriction('2027-07-01', [], openMs)).toBeNull();
  });

  it.each([
    ['in_review', 'in_review'],
    ['rejected', 'no_date'],
  ] as const)('explains a first order that is %s as %s', (status, expected) => {
    expect(
      findReorderRestriction(null, [{ kind: 'treatment', status }], openMs)
        ?.reason,
    ).toBe(expected);
  });

  it('ignores a supplement order in review', () => {
    expect(
      findReorderRestriction(
        '2027-07-01',
        [{ kind: 'supplements', status: 'in_review' }],
        openMs,
      ),
    ).toBeNull();
  });
});

describe('calculateNextOrderDate', () => {
  it.each([
    ['a first order', '2027-01-08T10:00Z', null, '2027-01-29'],
    ['a prompt reorder', '2027-01-08T10:00Z', '2027-01-08', '2027-02-05'],
    ['a late reorder', '2027-01-08T10:00Z', '2026-12-01', '2027-01-29'],
    ['an approval after UK midnight', '2027-06-30T23:30Z', null, '2027-07-22'],
  ])('handles %s', (_description, approvedAt, previousOpensOn, expected) => {
    expect(
      calculateNextOrderDate(Date.parse(approvedAt), 28, previousOpensOn),
    ).toBe(expected);
  });
});
