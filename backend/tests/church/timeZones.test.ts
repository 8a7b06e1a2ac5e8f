import { timeZoneField } from '@church-directory/core';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const zonesIn = async (language) =>
  (await server.anonymous.get('/time-zones', undefined, { 'accept-language': language })).body
    .timeZones;

test('anyone can list the time zones, and a church may have each of them', async () => {
  const zones = await zonesIn('en');
  expect(zones.length).toBeGreaterThan(300);
  expect(zones.filter(({ id }) => !timeZoneField.safeParse(id).success)).toEqual([]);
});

test('a zone is described by today’s name of its city, its country and its everyday name', async () => {
  const [english, spanish] = [await zonesIn('en'), await zonesIn('es')];
  expect(english).toContainEqual({
    id: 'America/Chicago',
    city: 'Chicago',
    countries: ['United States'],
    name: 'Central Time',
  });
  expect(english.find(({ city }) => city === 'Kolkata').countries).toEqual(['India']);
  expect(spanish.find(({ city }) => city === 'Berlin').countries).toEqual(['Alemania']);
});
