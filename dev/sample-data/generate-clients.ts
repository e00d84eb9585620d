import type { Random } from './random';
import type { SampleClient } from './sample-job';

const GIVEN_NAMES = (
  'Aisha Ben Carys Dev Eleanor Femi Grace Hamza Imogen José Kasia Liam Mei Niamh Owen Priya ' +
  'Rhys Siobhán Tom Uma Victor Wendy Yusuf Zoë Alan Bridget Callum Dina Ewan Farah'
).split(' ');
const FAMILY_NAMES = (
  "Ahmed Barker Chen Dawson Ellis Fraser Gill Holt Iqbal Jones Kowalski Lister Müller O'Neill " +
  'Patel Quinn Rhodes Singh Thackray Underwood Vickers Whitaker Yates Adeyemi Booth Clegg ' +
  'Dyson Firth García Hirst Illingworth Jagger Khan Lumb Naylor Ogden Pickles Ramsden Sykes Wood'
).split(' ');
const PLACE_NAMES =
  'Ashgrove Beckside Cragg Daleview Eastgate Foxhill Greenbank Highfield Kirkgate Moorside'.split(
    ' ',
  );
const BUSINESS_TYPES = ['Lettings', 'Nursery', 'Surgery', 'Garage', 'Hotel', 'Gym', 'Builders'];
const STREET_TYPES = ['Road', 'Lane', 'Avenue', 'Terrace'];
const TOWNS = ['Leeds', 'Otley', 'Pudsey', 'Horsforth', 'Wetherby'];

/** Returns `clientCount` clients with distinct names. */
export function generateClients(random: Random, clientCount: number): SampleClient[] {
  const names = new Set<string>();
  while (names.size < clientCount) {
    const name = generateName(random);
    names.add(names.has(name) ? `${name} (${generateStreetAddress(random)})` : name);
  }

  return [...names].map((name, index) => {
    // 07700 900xxx is reserved for fiction.
    const phoneNumber = `07700 900${random.getInteger(100, 999)}`;
    const contact = `${generateStreetAddress(random)}, ${random.pickItem(TOWNS)}\n${phoneNumber}`;
    return { id: `client-${index + 1}`, name, contact: random.getBoolean(0.9) ? contact : '' };
  });
}

function generateName(random: Random): string {
  return random.getBoolean(0.2)
    ? `${random.pickItem(PLACE_NAMES)} ${random.pickItem(BUSINESS_TYPES)}`
    : `${random.pickItem(GIVEN_NAMES)} ${random.pickItem(FAMILY_NAMES)}`;
}

function generateStreetAddress(random: Random): string {
  const houseNumber = random.getInteger(1, 120);
  return `${houseNumber} ${random.pickItem(PLACE_NAMES)} ${random.pickItem(STREET_TYPES)}`;
}
