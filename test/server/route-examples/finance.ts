import { uploadImport } from '../../factories/imports';
import { createFileForm } from '../../support/api-client';

const FILE_CONTENTS = {
  pnl: 'month,category,amount\n2026-10,Rent,3200',
  budget: 'month,category,amount\n2026-10,Rent,3000',
  revenue: 'date,amount,source\n2026-10-05,1200,Private pay',
};

const createDateRangeInput = () => ({ query: { from: '2026-10-01', to: '2026-10-31' } });

export const examples = {
  'GET /revenue/breakdown': createDateRangeInput,
  'DELETE /revenue/entries': createDateRangeInput,
  'PUT /budgets': () => ({
    body: { category: 'Rent', months: [{ month: '2026-10', budgetCents: 300_000 }] },
  }),
  'POST /budgets/copy': async ({ ownerClient }) => {
    await uploadImport(ownerClient, 'pnl', FILE_CONTENTS.pnl);
    return { body: { from: '2027-10', to: '2027-10', changePercent: 5 } };
  },
};
export const unauditedRoutes = {};

for (const [kind, contents] of Object.entries(FILE_CONTENTS)) {
  const createUploadInput = () => ({ formData: createFileForm(contents, 'upload.csv') });
  examples[`POST /imports/${kind}`] = createUploadInput;
  examples[`POST /imports/${kind}/preview`] = createUploadInput;
  unauditedRoutes[`POST /imports/${kind}/preview`] = 'A preview stores nothing';
}
