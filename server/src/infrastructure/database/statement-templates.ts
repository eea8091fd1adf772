import { sql, type CompiledQuery, type RawBuilder } from 'kysely';
import { compileStatement } from './connection';
import { registerPreparedStatement } from './prepared-statements';

/** `Values` with a SQL parameter in place of each value. */
export type Placeholders<Values> = Record<keyof Values, RawBuilder<never>>;

export type PlaceholderGroups<Groups> = { [Name in keyof Groups]: Placeholders<Groups[Name]> };

type ValueGroups = Record<string, Record<string, unknown>>;

interface Template<Row> {
  statement: CompiledQuery<Row>;
  /** The group and key of `$1`, `$2` and so on. */
  parameterPaths: [groupName: string, key: string][];
}

function compileTemplate<Groups extends ValueGroups, Row>(
  groups: Groups,
  buildStatement: (placeholders: PlaceholderGroups<Groups>) => RawBuilder<Row>,
): Template<Row> {
  const parameterPaths: Template<Row>['parameterPaths'] = [];
  const placeholders: ValueGroups = {};
  for (const [groupName, values] of Object.entries(groups)) {
    placeholders[groupName] = {};
    for (const key of Object.keys(values)) {
      parameterPaths.push([groupName, key]);
      placeholders[groupName][key] = sql.raw(`$${parameterPaths.length}`);
    }
  }
  const statement = compileStatement(buildStatement(placeholders as PlaceholderGroups<Groups>));
  if (statement.parameters.length > 0) {
    throw new Error('buildStatement must use placeholders, not values, as its parameters');
  }
  registerPreparedStatement(statement.sql);
  return { statement, parameterPaths };
}

function listParameters({ parameterPaths }: Template<unknown>, groups: ValueGroups): unknown[] {
  const parameters = parameterPaths.map(([groupName, key]) => groups[groupName]?.[key]);
  const keyCount = Object.values(groups).flatMap(Object.keys).length;
  if (keyCount !== parameters.length || parameters.includes(undefined)) {
    throw new Error('groups must have the keys of the first call, and no undefined value');
  }
  return parameters;
}

/**
 * For a statement that runs so often that building its SQL matters: `buildStatement` runs at the
 * first call only, and must use every placeholder.
 */
export function createStatementTemplate<Groups extends ValueGroups, Row>(
  buildStatement: (placeholders: PlaceholderGroups<Groups>) => RawBuilder<Row>,
): (groups: Groups) => CompiledQuery<Row> {
  let template: Template<Row> | undefined;
  return (groups) => {
    template ??= compileTemplate(groups, buildStatement);
    return { ...template.statement, parameters: listParameters(template, groups) };
  };
}
