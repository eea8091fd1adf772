import { OTHER_MEDICATIONS } from './other-medications';
import { splitWords } from './word-classes';

export interface Medication {
  name: string;
  /** The RxNorm code of the ingredient. Null for a word that names only a class. */
  rxcui: string | null;
  drugClass: 'anticoagulant' | 'insulin' | 'hypoglycemic' | 'opioid' | 'other';
}

/**
 * The ingredient's RXCUI, then its name, brands and shorthand. Codes are from RxNorm, by the
 * US National Library of Medicine. A combination product is listed under one of its ingredients.
 */
type MedicationRow = [rxcui: string | null, names: string];

const ANTICOAGULANTS: MedicationRow[] = [
  ['11289', 'warfarin coumadin jantoven'],
  ['1364430', 'apixaban eliquis'],
  ['1114195', 'rivaroxaban xarelto'],
  ['1037042', 'dabigatran pradaxa'],
  ['1599538', 'edoxaban savaysa'],
  ['67108', 'enoxaparin lovenox'],
  ['67109', 'dalteparin fragmin'],
  ['321208', 'fondaparinux arixtra'],
  ['5224', 'heparin'],
  [null, 'anticoagulant thinner thinners'],
];

const INSULINS: MedicationRow[] = [
  ['274783', 'glargine lantus basaglar toujeo semglee'],
  ['86009', 'lispro humalog admelog lyumjev'],
  ['51428', 'aspart novolog fiasp'],
  ['139825', 'detemir levemir'],
  ['1670007', 'degludec tresiba'],
  ['400008', 'glulisine apidra'],
  ['1605101', 'isophane nph'],
  [null, 'insulin humulin novolin'],
];

const OTHER_HYPOGLYCEMICS: MedicationRow[] = [
  ['6809', 'metformin glucophage glumetza'],
  ['4821', 'glipizide glucotrol'],
  ['4815', 'glyburide glynase'],
  ['25789', 'glimepiride amaryl'],
  ['593411', 'sitagliptin januvia janumet'],
  ['1100699', 'linagliptin tradjenta'],
  ['857974', 'saxagliptin onglyza'],
  ['1368001', 'alogliptin nesina'],
  ['33738', 'pioglitazone actos'],
  ['1545653', 'empagliflozin jardiance'],
  ['1488564', 'dapagliflozin farxiga'],
  ['1373458', 'canagliflozin invokana'],
  ['1991302', 'semaglutide ozempic rybelsus'],
  ['1551291', 'dulaglutide trulicity'],
  ['475968', 'liraglutide victoza'],
  ['60548', 'exenatide byetta bydureon'],
  ['2601723', 'tirzepatide mounjaro'],
  ['73044', 'repaglinide'],
  ['274332', 'nateglinide'],
  ['16681', 'acarbose'],
];

const OPIOIDS: MedicationRow[] = [
  ['7804', 'oxycodone oxycontin roxicodone percocet endocet oxy'],
  ['5489', 'hydrocodone norco vicodin lortab'],
  ['7052', 'morphine roxanol contin'],
  ['3423', 'hydromorphone dilaudid'],
  ['7814', 'oxymorphone'],
  ['4337', 'fentanyl duragesic'],
  ['10689', 'tramadol ultram'],
  ['6813', 'methadone'],
  ['2670', 'codeine'],
  ['1819', 'buprenorphine butrans suboxone belbuca'],
  ['787390', 'tapentadol nucynta'],
  [null, 'opioid opioids narcotic narcotics'],
];

function listEntries(
  rows: MedicationRow[],
  drugClass: Medication['drugClass'],
): [string, Medication][] {
  return rows.flatMap(([rxcui, names]) => {
    const words = splitWords(names);
    const medication = { name: words[0] ?? names, rxcui, drugClass };
    return words.map((word): [string, Medication] => [word, medication]);
  });
}

export const MEDICATIONS_BY_NAME = new Map([
  ...listEntries(ANTICOAGULANTS, 'anticoagulant'),
  ...listEntries(INSULINS, 'insulin'),
  ...listEntries(OTHER_HYPOGLYCEMICS, 'hypoglycemic'),
  ...listEntries(OPIOIDS, 'opioid'),
  ...listEntries(OTHER_MEDICATIONS, 'other'),
]);

/** A phrase slot for any medication, named or not. */
export const DRUG = [
  ...MEDICATIONS_BY_NAME.keys(),
  ...splitWords(`
    medication pill dose inhaler inhalers antibiotic antibiotics abx diuretic injection injections
    shot shots patch patches drops vial vials statin steroid antidepressant painkiller painkillers
    epi epipen glucagon nebs prescriptions`),
].join('|');
