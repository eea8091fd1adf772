import {
  availabilityBodySchema,
  availabilityRoutes,
  describeWeeklyHours,
  MAX_BLOCK_COUNT,
  MINUTES_PER_DAY,
  type AvailabilityBlock,
  type EmployeeAvailability,
} from '@hearthline/contracts/scheduling/availability';
import { WEEKDAYS_FROM_MONDAY } from '@hearthline/contracts/scheduling/labels';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FormLayout } from '../../../components/form/FormLayout';
import { goBack } from '../../../components/navigation/actions';
import { RowGroup } from '../../../components/shared/ContentCard';
import { ScreenLoader } from '../../../components/shared/ScreenLoader';
import { SkeletonRows } from '../../../components/shared/Skeleton';
import { useFeedback } from '../../../context/feedback';
import { useApiMutation, useApiQuery } from '../../../hooks/api';
import { BlockFields } from './BlockFields';
import { WeekdayEditor } from './WeekdayEditor';

const DEFAULT_HOURS = { startMin: 9 * 60, endMin: 17 * 60 };

/** A day's first block repeats the latest hours entered; another starts an hour after its last. */
function suggestBlock(blocks: AvailabilityBlock[], weekday: number): AvailabilityBlock {
  const endMinutes = blocks
    .filter((block) => block.weekday === weekday)
    .map(({ endMin }) => endMin);
  if (endMinutes.length === 0) return { ...(blocks.at(-1) ?? DEFAULT_HOURS), weekday };
  const startMin = (Math.max(...endMinutes) + 60) % MINUTES_PER_DAY;
  return { weekday, startMin, endMin: Math.min(startMin + 3 * 60, MINUTES_PER_DAY) };
}

function AvailabilityForm({ employee }: { employee: EmployeeAvailability }): ReactNode {
  const { showError } = useFeedback();
  // Undefined until the first edit, so that the form follows a refetch until then.
  const [editedBlocks, setEditedBlocks] = useState<AvailabilityBlock[]>();
  const blocks = editedBlocks ?? employee.blocks;
  const issues = availabilityBodySchema.safeParse({ blocks }).error?.issues ?? [];
  const save = useApiMutation(availabilityRoutes.setAvailability, {
    successMessage: 'Availability saved',
    onSuccess: goBack,
  });

  function submitBlocks(): void {
    if (issues.length > 0) showError('Fix the highlighted hours first');
    else save.submit({ params: { id: employee.id }, body: { blocks } });
  }

  function renderBlock(block: AvailabilityBlock): ReactNode {
    const index = blocks.indexOf(block);
    return (
      <BlockFields
        key={index}
        block={block}
        error={issues.find(({ path }) => path[1] === index)?.message}
        onChange={(newBlock) =>
          setEditedBlocks(blocks.map((other) => (other === block ? newBlock : other)))
        }
        onRemove={() => setEditedBlocks(blocks.filter((other) => other !== block))}
      />
    );
  }

  return (
    <FormLayout
      title={employee.name}
      subtitle={
        issues.length > 0 ? 'Availability' : `Availability · ${describeWeeklyHours(blocks)}`
      }
      isDirty={editedBlocks !== undefined}
      isPending={save.isPending}
      onSubmit={submitBlocks}
    >
      <RowGroup>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <WeekdayEditor
            key={weekday}
            weekday={weekday}
            canAdd={blocks.length < MAX_BLOCK_COUNT}
            onAdd={() => setEditedBlocks([...blocks, suggestBlock(blocks, weekday)])}
          >
            {blocks.filter((block) => block.weekday === weekday).map(renderBlock)}
          </WeekdayEditor>
        ))}
      </RowGroup>
    </FormLayout>
  );
}

export function AvailabilityEditorScreen(): ReactNode {
  const { employeeId } = useLocalSearchParams<{ employeeId: string }>();
  const query = useApiQuery(availabilityRoutes.getAvailability, { params: { id: employeeId } });
  return (
    <ScreenLoader
      title="Availability"
      permission="shifts.manage"
      query={query}
      skeleton={<SkeletonRows />}
    >
      {(employee) => <AvailabilityForm employee={employee} />}
    </ScreenLoader>
  );
}
