import { MEDICATIONS_BY_NAME } from './medications';
import {
  COUNT,
  createSlot,
  OTHER_PERSON_POSSESSIVE,
  POSSESSIVE,
  type Concept,
} from './word-classes';

const DRUG = [
  ...MEDICATIONS_BY_NAME.keys(),
  createSlot(
    'medication pill dose inhaler inhalers antibiotic antibiotics abx diuretic injection injections shot shots patch patches drops vial',
  ),
].join('|');

const TAKE =
  'take|takes|taking|taken|took|give|gives|giving|given|gave|inject*|use|using|used|got|gotten|had|received|wearing';
const TOOK = 'took|taken|taking|takes|take|gave|given|giving|injected|got|received';

export const MEDICATION_ISSUE: Concept = {
  phrases: [
    // Missed
    `missed|misses|missing|miss|skipped|skips|skipping|skip|forgot|forgets|forget|forgetting|forgotten|omitted .. ${DRUG}`,
    `forgot|forgets|forget|forgetting|refus*|failed to take|give|use|inject .. ${DRUG}`,
    `refus*|rationing|spit|spits .. ${DRUG}`,
    `missed|skipped ${COUNT} of|/ the? last? ${COUNT} .. ${DRUG}`,
    `count .. ${COUNT} extra|short|missing|over`,
    `${DRUG} .. missed|skipped|omitted|forgotten|untouched|refused`,
    `not|never been? take|taking|taken|took|using|had|gotten|getting|started .. ${DRUG}`,
    `no take .. ${DRUG}`,
    `${DRUG} .. not|never been? taken|started|filled|refilled|delivered|picked`,
    `stopped|quit taking|using .. ${DRUG}`,
    `she|he|pt|self stopped|quit|discontinued .. ${DRUG}`,
    `${DRUG} ... still in .. box|planner|organizer|slot|slots|cup|pack`,
    'box|planner|organizer|slot|slots|compartments ... still full',
    `noncomplian*|nonadheren* .. ${DRUG}`,
    `non|not complian*|adheren* .. ${DRUG}`,
    'medication error|discrepancy|noncomplian*|nonadheren*|mixup',
    // Doubled or wrong
    `double|doubled|doubling|tripled|duplicate|duplicated|duplication|wrong .. ${DRUG}`,
    `${TOOK} .. extra .. ${DRUG}`,
    `${TOOK} too many|much .. ${DRUG}`,
    `${TOOK} .. ${DRUG} .. twice`,
    `${TOOK} .. ${DRUG} two|2 times`,
    `${DRUG} ... by mistake|accident`,
    `${DRUG} ... in error`,
    `accidental*|accidently|mistakenly ${TOOK} ... ${DRUG}`,
    `${TOOK} .. ${DRUG} ... instead of`,
    `${DRUG} ... than prescribed|ordered|directed`,
    `${TOOK} both ${DRUG} .. and|&|+ ${DRUG}`,
    `${DRUG} ... same drug|ingredient`,
    `${TAKE} ${POSSESSIVE} ${OTHER_PERSON_POSSESSIVE} .. ${DRUG}`,
    `wearing|found two|2|three|3 .. patches`,
    'overdosed',
    // Out of supply
    `ran|run|is|was|been|are|pt|completely|also|and|, out of .. ${DRUG}`,
    `out of ${DRUG}`,
    `${DRUG} .. ran|run out`,
    `${DRUG} bottle|pen? is|was|are|were? empty`,
    `no more? ${DRUG} .. left|remaining`,
    `no ${DRUG} in the? home|house`,
    `no|without ${POSSESSIVE}? ${DRUG} for|x ${COUNT}|a days|day|week|weeks|d`,
    `been|gone|went without .. ${DRUG}`,
    `not|never|unable|nobody .. afford|fill|filled|refill|refilled|pick|picked .. ${DRUG}`,
    // Expired
    `expired|outdated .. ${DRUG}`,
    `${DRUG} ... expired|outdated`,
    `${DRUG} .. out of date`,
    `${DRUG} ... past .. expiration|expiry`,
  ],
  exceptions: [
    'twice|times a|per|each|every? day|daily|week|weekly',
    'twice|times .. as ordered|prescribed|directed',
    'double check*|lumen',
    'extra strength',
    'tylenol|acetaminophen|nitro|nitroglycerin|ntg|albuterol|prn .. twice|times',
    'twice ... with good? relief',
    'not taking any blood|other|otc|anticoagulant*|opioid*',
    'extra ... per|as .. order|orders|ordered|md|dr|protocol',
    'missed|skipped|refused|refuses|forgot a|the|her|his? visit|appointment|appt|call|breakfast|lunch|dinner|shower|bath|walk',
    'flu|covid|pneumonia shot|shots',
    'out of the|her|his? bed|town|room|house|chair|breath|reach|range',
    'out of the|her|his? pill|medication box|planner|organizer|bottle|cup',
    'not .. any? prn|needed',
    'not had|taken|using .. nitro|nitroglycerin|ntg|tylenol|rescue|pain|new|to',
    'refus* .. prn|pain',
    `not ... ${DRUG} yet`,
    `${DRUG} change|changes|list|teaching|education|review`,
    '0 missed',
    `${POSSESSIVE} own ${DRUG}`,
    'stopped ... per|as .. order|orders|ordered|instructed|directed|md|dr',
    'expired milk|food',
    'milk|food|license|card|authorization .. expired',
  ],
};

/** These are medication issues only near the name of a medication: "Eliquis is costly so she quit it". */
export const UNNAMED_MEDICATION_ISSUE: Concept = {
  phrases: [
    'ran|run out',
    'been out for|since|x',
    'none left',
    'not|never been? take|taking|taken|started|filled|picked it|them',
    'stopped|quit|skips|skipped|skipping|doubled taking? it|them',
    `${TOOK} it|them twice|again`,
    `${TOOK} both`,
    'duplicate|duplication',
    'bottle|vial|pen is|was? empty',
  ],
  exceptions: [
    'ran|run out of|to',
    'twice a|per? day|daily',
    'dr|md|np|pcp .. stopped',
    'both as ordered|prescribed|directed',
  ],
};
