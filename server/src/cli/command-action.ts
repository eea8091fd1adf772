import type { Command } from 'commander';
import type { z } from 'zod';
import { closeDependencies, type Dependencies } from '../infrastructure/dependencies';
import { ValidationError } from '../infrastructure/errors';
import { createLogger } from '../infrastructure/logger';
import { openProductionDependencies } from '../production-dependencies';
import { readSettings } from '../settings';

function parseOptions<Options>(command: Command, optionsSchema: z.ZodType<Options>): Options {
  const result = optionsSchema.safeParse(command.opts());
  if (result.success) return result.data;

  const messages = result.error.issues.map(({ path, message }) => {
    const option = command.options.find((candidate) => candidate.attributeName() === path[0]);
    return option ? `${option.long}: ${message}` : message;
  });
  throw new ValidationError(messages.join('\n'));
}

/** A commander action that validates the options, runs `callback` and prints its result. */
export function createCommandAction<Options>(
  optionsSchema: z.ZodType<Options>,
  callback: (dependencies: Dependencies, options: Options) => Promise<string>,
): (rawOptions: unknown, command: Command) => Promise<void> {
  return async (_rawOptions, command) => {
    const options = parseOptions(command, optionsSchema);
    const dependencies = await openProductionDependencies(
      readSettings(process.env),
      createLogger('warn'),
    );
    try {
      console.log(await callback(dependencies, options));
    } finally {
      await closeDependencies(dependencies);
    }
  };
}
