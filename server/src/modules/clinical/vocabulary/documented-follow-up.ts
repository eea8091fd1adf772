import type { Concept } from './concept';
import { CLINICIAN, COUNT, createSlot, WEEKDAY } from './word-classes';

const NOTIFIED = createSlot(`
  called call calling phoned paged texted messaged faxed notified informed contacted reached
  alerted updated told tell reported reporting spoke talked consulted sent activated verified
  confirmed clarified discussed emailed let rang escalated intimated`);

export const ESCALATION: Concept = {
  phrases: [
    `${NOTIFIED} ... ${CLINICIAN}`,
    `${CLINICIAN} ... ${NOTIFIED}|aware|came|arrived|ordered|orders|order|said|says|wants|advised|transported|took|filed`,
    'new|verbal|telephone order|orders',
    'order|orders received|obtained',
    'tc|pc|report|message|discussed to|with|for .. dr|md|np|pcp|rn|nurse|aps|supervisor',
    'per dr|md|np|pcp',
    'dr|md|np|pcp .. #number|#time',
    `${CLINICIAN}|onc|cards|endo|pulm|psych line? at|@? #number|#time`,
    'with dr|md|np|pcp .. #number|#time',
    'sent|taken|transported to the? er|ed|hospital|emergency',
    `${CLINICIAN} by|via|on phone|fax|text|portal|video|speaker`,
    `left a? message|msg|voicemail|vm ... ${CLINICIAN}`,
    'told|called|phoned|texted|informed you',
  ],
  exceptions: [
    'to|will|should|can call|tell',
    'call button|light|bell',
    `not|never|no|nobody|without been|need|reason|yet? to? ${NOTIFIED}`,
    'surgery|clinic|office|hospice #number days|weeks|wks|months|years|x|/',
    'pharmacy sent',
  ],
};

const FUTURE_TIME = `tomorrow|tonight|${WEEKDAY}|sat|sun|morning|am|daily|weekly|week|wk|wks|weeks|days|hrs|hours|month|#number|#time`;
const NEXT_CONTACT =
  'next|return|returning|revisit|recheck|reassess|repeat|remeasure|rewrap|redraw|resume|rtc';

/** A plan that says when. */
export const DATED_PLAN: Concept = {
  phrases: [
    `${NEXT_CONTACT} ... ${FUTURE_TIME}`,
    `follow up ... ${FUTURE_TIME}`,
    `back|come|coming|see|visit|visits|sn|snv|due|again .. tomorrow|tonight|${WEEKDAY}`,
    `back|see|visit|sn|snv|due .. in ${COUNT} day|days|week|weeks|wk|wks`,
    `will|plan|p ... tomorrow|tonight|${WEEKDAY}`,
    'daily|weekly sn|snv|visits',
    'sn|snv|visits .. daily|weekly|x',
    `phone|call|check|change|changes|labs|clinic|appointment|appt|rn|nurse|scheduled|starts .. tomorrow|tonight|${WEEKDAY}`,
    `check|change|phone|call|again|labs .. in ${COUNT}|a day|days|week|weeks|wk|wks|hrs|hours`,
    'back|visit|see|again|revisit .. in the? morning|am',
    'come|coming again|back at #number|#time',
    'tomorrow .. same|#number|#time|morning|am|for|i',
    `${WEEKDAY} :`,
    `in ${COUNT}|a day|days|week|weeks|wk|wks|month $`,
    `sn|snv|rn|lpn|visit|back|check|count|labs|call|clinic at|@? am|pm|#time|#number|${WEEKDAY}|sat|sun am|pm? $`,
    'call|phone|check .. #number|#time $',
  ],
};

/** In a note's last sentence, a day alone is the plan: "Tuesday next". */
export const CLOSING_DAY: Concept = {
  phrases: [`tomorrow|${WEEKDAY}`, 'mwf|m/w'],
  exceptions: [`last|since|from ${WEEKDAY}`],
};

export const UNDATED_PLAN: Concept = {
  phrases: [
    'next visit|shift|sn|snv',
    'will return|recheck|reassess|follow|call|phone|check|resume|bring',
    'on hold',
    'discharge|discharged|dc .. planned|goals|today',
    `tomorrow`,
  ],
};
