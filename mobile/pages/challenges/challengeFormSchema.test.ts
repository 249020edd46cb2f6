import { createChallengeFormSchema } from './challengeFormSchema';

const VALUES = {
  id: '00000000-0000-4000-8000-000000000002',
  title: 'Lunch club',
  minEffort: 60,
  targetMinutes: '60',
  startDay: 'today',
  dayCount: 3,
};

function parseForm(overrides) {
  return createChallengeFormSchema('2027-03-11').safeParse({ ...VALUES, ...overrides });
}

// Tests run in New York, where daylight saving time starts on 14 March 2027.
it.each([
  ['today', '2027-03-11T05:00:00.000Z', '2027-03-14T05:00:00.000Z'],
  ['tomorrow', '2027-03-12T05:00:00.000Z', '2027-03-15T04:00:00.000Z'],
  ['nextMonday', '2027-03-15T04:00:00.000Z', '2027-03-18T04:00:00.000Z'],
])('runs from local midnight to local midnight when it starts %s', (startDay, startsAt, endsAt) => {
  expect(parseForm({ startDay }).data).toMatchObject({ startsAt, endsAt });
});

it('accepts minutes with surrounding spaces', () => {
  expect(parseForm({ targetMinutes: ' 90 ' }).data.targetMinutes).toBe(90);
});

it.each(['', 'an hour', '1,000', '20.5'])(
  'explains that "%s" is not valid as minutes',
  (targetMinutes) => {
    expect(parseForm({ targetMinutes }).error.issues).toMatchObject([
      { path: ['targetMinutes'], message: 'Enter the minutes in digits only, such as 60.' },
    ]);
  },
);
