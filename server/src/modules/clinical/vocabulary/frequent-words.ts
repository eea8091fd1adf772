import { splitWords } from './word-classes';

/** The most frequent tokens in notes, in descending order. They affect speed only. */
export const FREQUENT_WORDS = splitWords(`
  #number , #past and the pt to she i her / #author no he in a was on with at is not it of his
  pain for % him up back said has did mr bp #time dr out visit tomorrow me had after called or
  all that so t next skin hr will : says rr mrs when from today x call about wife left r daughter
  clear taught ate am got notified good last alert we chest there took since as told by pill this
  do rn son night my l cm been came bed red water new down nurse one medication p care over sat
  shower oz time days min bath friday ms off if get like went but per - now ok monday be fine
  week gave recheck put home ml lungs #name check day done can plan signs intact dose could
  repeated say change again see sn then would return felt more before who changed given hospital
  lunch reviewed come dressing wound thursday rest oriented clean going some follow nothing dry
  wt morning phone made because denies they site seen same + take temp fall mg hot bg breath
  showed better know ordered applied fell`);
