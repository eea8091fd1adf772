import { randomUUID } from 'node:crypto';
import type { CategoryKind } from '@hearthline/contracts/finance/pnl-schemas';
import type { AgencyContext } from '../../../infrastructure/context';
import { inferCategoryKind } from '../category-kinds';
import { getCategoryKey, listCategories, type Category } from '../pnl-storage';
import type { StatementAccount } from './statement';

export interface CategoryRegistry {
  findCategory(account: StatementAccount): Category | undefined;
  /** The account's category as the import would store it. `totalCents` is its sum in the file. */
  resolveCategory(account: StatementAccount, totalCents: number): Category;
}

/** `chosenKinds` holds the owner's choices, by category name. */
export async function loadCategoryRegistry(
  context: AgencyContext,
  chosenKinds: Record<string, CategoryKind>,
): Promise<CategoryRegistry> {
  const categories = await listCategories(context);
  const categoryByKey = new Map(
    categories.map((category) => [getCategoryKey(category.name), category]),
  );
  const chosenKindByKey = new Map(
    Object.entries(chosenKinds).map(([name, kind]) => [getCategoryKey(name), kind]),
  );

  /** An income account and an expense account with one name stay two categories. */
  function getDistinctName({ name, sectionKind }: StatementAccount): string {
    const knownKind = categoryByKey.get(getCategoryKey(name))?.sectionKind;
    return sectionKind && knownKind && sectionKind !== knownKind
      ? `${name} (${sectionKind})`
      : name;
  }

  return {
    findCategory: (account) => categoryByKey.get(getCategoryKey(getDistinctName(account))),
    resolveCategory(account, totalCents): Category {
      const name = getDistinctName(account);
      const key = getCategoryKey(name);
      const category = categoryByKey.get(key) ?? {
        id: randomUUID(),
        name,
        kind: inferCategoryKind(name, totalCents),
        sectionKind: null,
      };
      // A section sets the kind only once, so the owner's later change survives the next import.
      if (account.sectionKind && category.sectionKind === null) {
        category.sectionKind = account.sectionKind;
        category.kind = account.sectionKind;
      }
      category.kind = chosenKindByKey.get(key) ?? category.kind;
      categoryByKey.set(key, category);
      return category;
    },
  };
}
