import { clientRecordSchema, employeeRecordSchema } from '@hearthline/contracts/sync/records';
import { z } from 'zod';
import type { IncomingClient } from '../../directory/client-import';
import type { IncomingEmployee } from '../../directory/employee-import';
import type { Importer } from '../importer';
import { clientImporter, toIncomingClient } from '../importers/clients';
import { employeeImporter } from '../importers/employees';
import type { FhirResource } from './client';

// The schemas name the only elements that are read. All others are dropped. Identifiers, which can
// include an SSN, serve only to recognize a person whom a file has added under one of them.

const GEOLOCATION_URL = 'http://hl7.org/fhir/StructureDefinition/geolocation';
const FORMER_USES = ['old', 'maiden'];

const optionalTextSchema = z.string().optional();

function createListSchema<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodDefault<z.ZodArray<z.ZodObject<Shape>>> {
  return z.array(z.object(shape) as z.ZodObject<Shape>).default([]);
}

const identifierSchema = z.object({ system: optionalTextSchema, value: optionalTextSchema });
const conceptSchema = z.object({
  text: optionalTextSchema,
  coding: createListSchema({ code: optionalTextSchema, display: optionalTextSchema }),
});

const personSchema = z.object({
  id: z.string('Must not be empty'),
  identifier: z.array(identifierSchema).default([]),
  active: z.boolean().default(true),
  name: createListSchema({
    use: optionalTextSchema,
    text: optionalTextSchema,
    family: optionalTextSchema,
    given: z.array(z.string().nullable()).default([]),
  }),
});

const patientSchema = personSchema.extend({
  deceasedBoolean: z.boolean().optional(),
  deceasedDateTime: optionalTextSchema,
  address: createListSchema({
    use: optionalTextSchema,
    extension: createListSchema({
      url: z.string(),
      extension: createListSchema({ url: z.string(), valueDecimal: z.number().optional() }),
    }),
  }),
});

const practitionerSchema = personSchema.extend({
  telecom: createListSchema({ ...identifierSchema.shape, use: optionalTextSchema }),
  qualification: createListSchema({ code: conceptSchema }),
});
type Practitioner = z.infer<typeof practitionerSchema>;

const practitionerRoleSchema = z.object({
  active: z.boolean().default(true),
  practitioner: z.object({
    reference: optionalTextSchema,
    identifier: identifierSchema.optional(),
  }),
  code: z.array(conceptSchema),
});

/** The element with `preferredUse`, or else the first that is still in use. */
function findCurrentElement<Element extends { use?: string }>(
  elements: Element[],
  preferredUse: string,
): Element | undefined {
  return (
    elements.find(({ use }) => use === preferredUse) ??
    elements.find(({ use }) => !FORMER_USES.includes(use ?? ''))
  );
}

function formatName(person: z.infer<typeof personSchema>): string {
  const name = findCurrentElement(person.name, 'official');
  if (!name) return '';
  return [...name.given, name.family].filter(Boolean).join(' ') || (name.text ?? '');
}

function listOtherIds({ identifier }: z.infer<typeof personSchema>): string[] {
  return identifier.flatMap(({ value }) => value || []);
}

/** An abbreviation such as RN or HHA is preferred, as agencies name disciplines that way. */
function formatDiscipline(concept: z.infer<typeof conceptSchema> | undefined): string | undefined {
  const abbreviation = concept?.coding.find(({ code }) => /^[A-Z]{2,4}$/.test(code ?? ''))?.code;
  return abbreviation ?? concept?.text ?? concept?.coding[0]?.display;
}

function getIdentifierKey({ system, value }: z.infer<typeof identifierSchema>): string {
  return `${system}|${value}`;
}

/** Keyed by the practitioner's id, or by `getIdentifierKey` for a role that refers by identifier. */
function indexRoleDisciplines(roleResources: FhirResource[]): Map<string, string | undefined> {
  const disciplines = new Map<string, string | undefined>();
  for (const resource of roleResources) {
    const role = practitionerRoleSchema.safeParse(resource).data;
    if (!role?.active) continue;
    const { reference = '', identifier } = role.practitioner;
    const key =
      /Practitioner\/([^/]+)/.exec(reference)?.[1] ??
      (identifier?.value && getIdentifierKey(identifier));
    if (key && !disciplines.get(key)) disciplines.set(key, formatDiscipline(role.code[0]));
  }
  return disciplines;
}

function findContact(
  { telecom }: Practitioner,
  system: string,
  preferredUse: string,
): string | null {
  const contacts = telecom.filter((contact) => contact.system === system);
  return findCurrentElement(contacts, preferredUse)?.value ?? null;
}

const otherIdsShape = { otherIds: z.array(z.string()) };
const patientRecordSchema = clientRecordSchema.extend(otherIdsShape);

function toClientRecord(
  patient: z.infer<typeof patientSchema>,
): z.input<typeof patientRecordSchema> {
  const isDeceased = patient.deceasedBoolean === true || patient.deceasedDateTime !== undefined;
  const geolocation = findCurrentElement(patient.address, 'home')?.extension.find(
    ({ url }) => url === GEOLOCATION_URL,
  );
  const getCoordinate = (name: string): number | undefined =>
    geolocation?.extension.find(({ url }) => url === name)?.valueDecimal;
  return {
    externalId: patient.id,
    otherIds: listOtherIds(patient),
    name: formatName(patient),
    status: patient.active && !isDeceased ? 'active' : 'discharged',
    latitude: getCoordinate('latitude'),
    longitude: getCoordinate('longitude'),
  };
}

export const patientImporter: Importer<IncomingClient> = {
  ...clientImporter,
  syncRecordSchema: patientSchema
    .transform(toClientRecord)
    .pipe(patientRecordSchema)
    .transform(({ otherIds, ...record }) => ({ ...toIncomingClient(record), otherIds })),
};

const practitionerRecordSchema = employeeRecordSchema
  .partial({ discipline: true })
  .extend(otherIdsShape);

/** The discipline is the first qualification, or else the code of the first active role. */
export function createPractitionerImporter(
  roleResources: FhirResource[],
): Importer<IncomingEmployee> {
  const roleDisciplines = indexRoleDisciplines(roleResources);

  function toEmployeeRecord(practitioner: Practitioner): z.input<typeof practitionerRecordSchema> {
    const roleKeys = [practitioner.id, ...practitioner.identifier.map(getIdentifierKey)];
    return {
      externalId: practitioner.id,
      otherIds: listOtherIds(practitioner),
      name: formatName(practitioner),
      discipline:
        formatDiscipline(practitioner.qualification[0]?.code) ??
        roleKeys.map((key) => roleDisciplines.get(key)).find(Boolean),
      phone: findContact(practitioner, 'phone', 'mobile'),
      email: findContact(practitioner, 'email', 'work'),
      active: practitioner.active,
    };
  }
  return {
    ...employeeImporter,
    syncRecordSchema: practitionerSchema.transform(toEmployeeRecord).pipe(practitionerRecordSchema),
  };
}
