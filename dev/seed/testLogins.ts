import type { SeedAccount } from './accounts';

export const TEST_PASSWORD = 'exerta-dev';

export const TEST_LOGINS = {
  runner: {
    email: 'maya@example.com',
    description: 'A runner who also lifts, with 16 weeks of history',
    displayName: 'Maya Chen',
    age: 30,
    sex: 'female',
    weightKg: 61,
    restingHr: 60,
  },
  beginner: {
    email: 'sam@example.com',
    description: 'A beginner without a monitor, with 16 weeks of history',
    displayName: 'Sam Reyes',
    age: 52,
    sex: 'male',
    weightKg: 92,
    restingHr: 72,
  },
  newcomer: {
    email: 'nora@example.com',
    description: 'No history',
    displayName: 'Nora Haddad',
    age: 24,
    sex: 'female',
    weightKg: 68,
    restingHr: 65,
  },
} satisfies Record<string, SeedAccount & { description: string }>;
