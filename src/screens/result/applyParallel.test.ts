import { CARD } from '../../../tests/support/vaultFixtures';
import { applyParallel } from './applyParallel';

const NUMBERED_COPY = { ...CARD, serialNumber: 42, serialTotal: 199 };

test('the copy keeps the flags that its photo showed', () => {
  expect(
    applyParallel(
      { ...CARD, autograph: true },
      { ...CARD, id: 'blue', parallel: 'Blue' },
    ),
  ).toMatchObject({ id: 'blue', parallel: 'Blue', autograph: true });
});

test.each([
  ['the same print run', 'Blue', 199, [42, 199]],
  ['an unknown print run', 'Blue', null, [42, 199]],
  ['another print run', 'Gold', 10, [null, 10]],
  ['no numbering', null, null, [null, null]],
])(
  'a numbered copy moves to a version with %s',
  (_, parallel, serialTotal, expectedSerial) => {
    const card = applyParallel(NUMBERED_COPY, {
      ...CARD,
      parallel,
      serialTotal,
    });
    expect([card.serialNumber, card.serialTotal]).toEqual(expectedSerial);
  },
);
