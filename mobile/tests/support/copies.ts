/** A member's local copy with this many people. The first is Ana Ruiz. */
export function copyOf(size) {
  const people = Array.from({ length: size }, (_, at) => ({
    id: `person-${at}`,
    firstName: at === 0 ? 'Ana' : `First${at}`,
    lastName: at === 0 ? 'Ruiz' : `Last${at}`,
    email: `person${at}@example.org`,
    phone: '5550100',
    photoUrl: null,
    familyId: null,
    status: 'active',
    updatedAt: '2027-01-06T15:00:00.000Z',
    version: 1,
  }));
  return {
    stamp: '2027-01-06T15:00:00.000Z',
    viewer: {
      userId: 'user-1',
      personId: null,
      role: 'member',
      hiddenFields: ['address'],
      preferences: {
        language: 'en',
        birthdayAlerts: true,
        announcementAlerts: true,
        announcementEmails: true,
      },
      church: {
        id: 'church-1',
        name: 'Grace Church',
        timeZone: 'America/Chicago',
        utcOffsetMinutes: -360,
      },
    },
    people,
    families: [],
    relations: [],
    milestones: [],
    groups: [],
    groupMembers: [],
    follows: [],
    notices: [],
  };
}
