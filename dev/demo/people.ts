import type { ClientRecord, EmployeeRecord } from '@hearthline/contracts/sync/records';
import { getCyclicItem, getSeededFraction } from './random';

// Everyone here is invented.

function splitNames(text: string): string[] {
  return text.split(/,\s+/);
}

const NURSE_NAMES = splitNames(
  `Grace Kim, Luis Ortega, Hannah Schultz, Imani Carter, Noah Feldman, Carmen Salazar`,
);

const AIDE_NAMES = splitNames(`Tanya Brooks, Keisha Grant, Owen Pruitt, Nora Haddad, Araceli Muñoz,
  Chidi Eze, Renée Baptiste, Darnell Hayes, Zofia Nowak, Marisol Vega, Brianna Cole, Thuy Pham,
  Devon Marsh, Yolanda Ruiz, Amara Diallo, Caleb Stone, Lucía Herrera, Jasmine Pope, Peter Lund,
  Fatima Noor, Gloria Benavides, Trevor Banks, Mei Chen, Rosa Ibarra, Shawna Tate, Andre Mosley,
  Paige Keller, Esperanza Luna, Malik Turner, Dolores Garza, Kayla Dunn, Samir Patel, Bethany Ross,
  Ximena Flores, Latoya Simms, Evan Doyle, Nia Walker, Cristina Reyna, Hope Adeyemi, Jordan Blake,
  Alma Treviño, Wendy Foster, Isaac Romero, Tamika Lewis, Sofia Petrov, Maya Singh, Bridget O’Hara,
  Celia Navarro, Kendra Holt, Mateo Cruz, April Watts, Denise Fontenot, Leah Goldberg`);

const CLIENT_NAMES = splitNames(`Ruth Castillo, Harold Jennings, Walter Okafor, Mabel Thornton,
  Frank Delgado, Dorothy Nguyen, Samuel Reyes, Irene Kowalski, Eleanor Vance, Clarence Boyd,
  Josefina Robles, Arthur Lindgren, Beatrice Hall, Eugene Park, Mildred Ames, Ramón Quintero,
  Lorraine Fischer, Howard Tillman, Pearl Washington, Stanley Novak, Agnes Moreau, Vernon Pike,
  Consuelo Ortiz, Leonard Weiss, Thelma Rhodes, Gilbert Soto, Norma Beck, Chester Lamb, Opal Greer,
  Ernesto Villa, Wilma Dawson, Russell Ito, Geraldine Shaw, Floyd Mercer, Inez Cantú, Marvin Kaplan,
  Edith Sloan, Homer Briggs, Lucille Tran, Otis Freeman, Vivian Archer, Delbert Ross, Hazel Quinn,
  Alberto Lozano, Margaret Featherstone-Whitaker`);

function createEmployeeRecord(name: string, discipline: string, index: number): EmployeeRecord {
  return { externalId: `B-${101 + index}`, name, discipline, phone: `(512) 555-0${110 + index}` };
}

function createEmailAddress(name: string): string {
  const asciiFirstName = name.normalize('NFD').replace(/ .*|\P{ASCII}/gu, '');
  return `${asciiFirstName.toLowerCase()}@bluebonnet.example`;
}

export const DEMO_NURSES = NURSE_NAMES.map((name, index) =>
  createEmployeeRecord(name, getCyclicItem(['RN', 'LVN'], index), index),
);

export const DEMO_AIDES = AIDE_NAMES.map((name, index) => ({
  ...createEmployeeRecord(name, getCyclicItem(['CNA', 'HHA'], index), NURSE_NAMES.length + index),
  email: createEmailAddress(name),
}));

export const DEMO_EMPLOYEES = [
  ...DEMO_NURSES,
  ...DEMO_AIDES,
  createEmployeeRecord('Priya Raman', 'RN', NURSE_NAMES.length + AIDE_NAMES.length),
];

export type DemoClient = ClientRecord & { latitude: number; longitude: number };

export const DEMO_CLIENTS: DemoClient[] = CLIENT_NAMES.map((name, index) => ({
  externalId: `C-${401 + index}`,
  name,
  latitude: 30.2 + getSeededFraction(`${name} latitude`) / 5,
  longitude: -97.85 + getSeededFraction(`${name} longitude`) / 5,
}));
