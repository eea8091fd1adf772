import { Command } from 'commander';

export const setFhirSourceCommand = new Command('set-fhir-source');
