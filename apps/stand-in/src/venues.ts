import type { FeedRule } from '@tiptrack/core/feed';

export interface Person {
  employeeRef: string;
  displayName: string;
  email: string;
  role: string;
  /** 0 is Sunday. */
  weekdays: number[];
}

export interface Venue {
  settings: { name: string; timezone: string; address: string } & (
    | { payPeriodType: 'biweekly'; periodAnchorDate: string }
    | { payPeriodType: 'semimonthly' }
  );
  staff: Person[];
  rules: FeedRule[];
  /** Who is at work whenever the demo runs. */
  alwaysOnShift?: string;
}

/** The roles that guests tip. */
export const sellingRoles = ['Server', 'Bartender'];

function person(displayName: string, role: string, weekdays: string): Person {
  const name = displayName.toLowerCase().split(' ')[0];
  return {
    employeeRef: `e_${name}`,
    displayName,
    email: `${name}@example.com`,
    role,
    weekdays: weekdays.split('').map(Number),
  };
}

const rule = (
  id: string,
  name: string,
  priority: number,
  rest: Pick<FeedRule, 'type' | 'basis' | 'percent' | 'sourceRoles' | 'targetRoles'> & Partial<FeedRule>,
): FeedRule => ({
  id,
  name,
  priority,
  active: true,
  targetShares: null,
  ...rest,
});

export const people = { server: person('Ana Reyes', 'Server', '12560'), cook: person('Marcus Bell', 'Cook', '123456') };

const restaurant: Venue = {
  settings: {
    name: 'Harbor Grill',
    timezone: 'America/Chicago',
    address: '12 Pier Street, Galveston, TX 77550',
    payPeriodType: 'biweekly',
    periodAnchorDate: '2027-01-04',
  },
  alwaysOnShift: people.server.employeeRef,
  staff: [
    people.server,
    person('Theo Nakamura', 'Server', '23456'),
    person('Imani Walker', 'Server', '34560'),
    person('Jules Moreau', 'Server', '14560'),
    person('Priya Nair', 'Bartender', '23456'),
    person('Owen Gallagher', 'Bartender', '1560'),
    person('Diego Peña', 'Busser', '134560'),
    person('Sam Okafor', 'Runner', '24560'),
    person('Lena Fischer', 'Host', '23456'),
    people.cook,
    person('Rosa Jiménez', 'Cook', '34560'),
    person('Kofi Mensah', 'Dishwasher', '124560'),
    person('Dana Whitfield', 'Manager', ''),
  ],
  rules: [
    rule('r_bar', 'Bar tip-out', 1, {
      type: 'share',
      basis: 'percentOfSales',
      percent: 3,
      sourceRoles: ['Server'],
      targetRoles: ['Bartender'],
    }),
    rule('r_floor', 'Floor support pool', 2, {
      type: 'pool',
      basis: 'points',
      percent: 10,
      sourceRoles: sellingRoles,
      targetRoles: ['Busser', 'Runner', 'Host'],
      targetShares: { Busser: 3, Runner: 2, Host: 1 },
    }),
    rule('r_kitchen', 'Kitchen pool', 3, {
      type: 'pool',
      basis: 'hours',
      percent: 8,
      sourceRoles: sellingRoles,
      targetRoles: ['Cook', 'Dishwasher'],
    }),
    rule('r_barback', 'Bar restock share', 4, {
      type: 'share',
      basis: 'percentOfTips',
      percent: 5,
      sourceRoles: ['Bartender'],
      targetRoles: ['Busser', 'Dishwasher'],
      targetShares: { Busser: 60, Dishwasher: 40 },
    }),
    rule('r_patio', 'Summer patio pool', 5, {
      type: 'pool',
      basis: 'hours',
      percent: 15,
      sourceRoles: ['Server'],
      targetRoles: ['Runner'],
      active: false,
    }),
  ],
};

const hotelBar: Venue = {
  settings: {
    name: 'Juniper Hotel Bar',
    timezone: 'America/Denver',
    address: '400 Canyon Road, Santa Fe, NM 87501',
    payPeriodType: 'semimonthly',
  },
  staff: [
    { ...people.server, role: 'Bartender', weekdays: [4] },
    person('Noor Haddad', 'Bartender', '456'),
    person('Eli Brandt', 'Barback', '456'),
  ],
  rules: [
    rule('r_barback', 'Barback share', 1, {
      type: 'share',
      basis: 'percentOfTips',
      percent: 12,
      sourceRoles: ['Bartender'],
      targetRoles: ['Barback'],
    }),
  ],
};

export const venues = { restaurant, hotelBar };
