import { words } from './words.js';

/** "Before" and its like join clauses unless a time follows. */
const NOT_A_TIME =
  '(?! (?:(?:about|around|roughly|just|at least|the|this|early|late|mid)[ -])*(?:\\{|morning|afternoon|evening|night|tonight|today|tomorrow|midday|lunch|dawn|dusk|dark|sunrise|sunset|sundown|daybreak|nightfall|then|that|later|dinner|breakfast|bedtime|teatime|end of))';

export const JOINERS = new RegExp(
  `([,;:()—–]|\\s-\\s|(?<![\\w-])(?:and|but|so|yet(?= \\w)|while(?! it lasts| you can)|whereas|though|although|however|despite|except|apart from|because|as(?! it)|with|when|once|which|leaving|bringing|(?<!(?:by|until|before|after|from) )then|(?:before|until|till|after|ahead of)${NOT_A_TIME})(?![\\w-]))`,
);

export const FILLERS = new RegExp(
  words(
    'an?|the|some|very|quite|fairly|rather|mostly|mainly|especially|particularly|largely|generally|again|also|too|even|possibly|perhaps|your|or|all|(?:lies?|is|are) (?:ahead|in store|on the way)',
  ).source,
  'g',
);

/** All that is left of a clause whose subject is the weather just spoken of. */
export const NO_SUBJECT = new RegExp(
  `^(?:\\s*(?:${words("it(?:'s|'ll)?|they(?:'ll)?|that|this|these|things|do|does|keeps?|falling|will|would|be|is|are|has|to|set|due|expected|forecast|going|looks?|off|out|away|up|down|on|over|through|just|well|\\w+ly").source}))*$`,
);

/** These only look like weather or like denials. */
export const IDLE_PHRASES = words(
  '(?:lovely|gorgeous|beautiful|glorious|nice|pleasant)(?= (?:sun|blue|clear|dry|warm|cool|breeze|snow))',
  "(?:don't|do not|never) (?:leave|go|head|set|step)(?: (?:home|out|off|outside|the house))? without",
  "(?:don't|do not|never) (?:forget|let(?! up)|skip|miss|underestimate|ignore|get caught|be (?:surprised|fooled|caught)|linger|overdo)",
  "(?:not|never) far (?:away|off|behind)|not (?:only|just)|no doubt|no shortage of|(?:won't|will not) (?:hurt|go amiss)|nothing but|if not",
  '(?<!(?:likely|set|expected|forecast|going|looks?|continues?|due) )to (?:stay|keep)(?: you)? (?:dry|warm|cool)|keeps? (?:you|yourself|pets|children|kids|drinks|your \\w+) (?:dry|warm|cool)',
  'have an? \\w+ (?:day|evening|morning|afternoon|night)|^good (?:morning|afternoon|evening)$|fresh air|(?:stay|keep|steer) (?:well )?clear of|^stay (?:safe|calm)|to stay safe',
  '(?:your|the) day(?= (?:around|accordingly))|enjoy (?:your|the) (?:day|evening)$',
);

export const NEVER_ENDS = words(
  '(?<=(?:rain|snow|fall|pour)\\w* )(?:nonstop|non stop|continuously|constantly)',
  '(?:no|little|without(?: a)?) (?:sign of )?(?:let up|letup|letting up|break|end|relief|respite|easing|stopping|clearing|escap(?:e|ing)|avoiding|dodging)(?: (?:in|from|to))?',
  "(?:won't|will not|doesn't|does not|isn't|is not|not) (?:\\w+ to )?(?:stop|let|ease|end|clear(?= up| until| before)|lift|going (?:anywhere|away))(?:ping|ting|ing)?(?: up)?",
);

export const NOT_RULED_OUT = words(
  '(?:may|might) (?:not|never)',
  "(?:can't|cannot|can not|not|don't) (?:be )?ruled? out|not (?:a given|impossible|out of the question|certain|guaranteed)",
);

export const ALREADY_OVER = words(
  '(?:is|are) (?:over|done|finished)(?= for| now)|(?:has|have) (?:now |already )?(?:ended|stopped|cleared|passed|moved on)',
);

/** Denials that follow what they deny. */
export const DENIALS_AFTER = words(
  '(?:hold(?:s|ing)?|stay(?:s|ing)?|keep(?:s|ing)?) (?:well )?(?:off|away(?! from))|at bay|(?<=(?:leave|leaving|stay|left|keep)\\b.*)(?:at home|behind)|unnecessary|ruled out|absent|nowhere|off the (?:cards|table)',
  'miss(?:es)? (?:you|us|the area)|pass(?:es)? (?:you|us) by|(?:stays?|remains?) elsewhere|out of the question|wait(?:s|ing)|(?<=(?:will|should|to) )wait|(?:only )?an? (?:remote|distant) (?:possibility|prospect)|a long shot|a non issue|hidden|hid(?:es?|ing)|out of sight|doubtful|improbable|in short supply|scarce|fails? to \\w+',
  '(?<=\\w-)free|(?<=(?:chances?|risk|odds) of (?:snow|ice|frost|fog)\\s+(?:is|are|stays?|remains?|looks?) (?:very )?)(?:low|slim|minimal|negligible)',
  '(?<=snow (?:chances?|risk)\\s+(?:is|are|stays?|remains?|looks?) (?:very )?)(?:low|slim|minimal|negligible)',
);

export const DENIALS = words(
  "no|not|never|none|nothing|neither|without|cannot|\\w+n't|unlikely|free (?:of|from)|safe from|skip|forget|ditch|lack of|absence of|put away|spared",
  '(?<!\\ba )little|(?:hardly|barely|scarcely)(?! (?:a|any) (?:breeze|wind|breath))|(?:low|minimal|negligible) (?:chance|risk) of(?! (?:an? )?(?:light )?(?:thunder|storm|rain|shower|drizzle))',
);

export const MODAL_HEDGES = words('could|may|might|can|possibly|perhaps|maybe|potentially');

export const HEDGES = words(
  'possible|possibility|chances?|risk|threat(?:s|ens?|ening)?|potential|if|in case|any|odds|capable|favou?rs?|favou?rable|ripe|primed|supports?|fuel|ingredients|set ?up|energy|recipe',
  'watch(?:ing)? (?:out )?for|look out|an eye|beware|alert|(?:ready|prepared?) for|signs? of',
);

export const LIKELY = words('likely|probabl[ey]|should');

export const SURELY = words(
  'definitely|certain(?:ly)?|guaranteed|sure(?:ly)? to|for sure|bound to|inevitable|no doubt|count on',
);

export const ENDS = words(
  '(?<!sk(?:y|ies) (?:will )?)(?:clears|clearing(?! sk)|cleared|(?<=(?:should|will|to|could|may|showers|storms|clouds|flurries|thunderstorms)\\s+)clear(?! sk))(?: (?:up|away|out|off))?|clear (?:up|away|out|off)',
  '(?<!(?:\\ba|dry|wet|the) )ends?|ending|ended|stop(?:s|ping|ped)?|eas(?:es?|ing|ed)|taper(?:s|ing)?|fad(?:es?|ing)|finish(?:es|ing)|paus(?:es?|ing)|subsid(?:es?|ing)|abat(?:es?|ing)',
  'lift(?:s|ing)?|(?:burn|trail|tail)(?:s|ing)? (?:off|away)|(?:die|dies|dying|winds?|winding|calms?|calming|settles?) (?:down|out|away)|let(?:s|ting)? up|(?:mov(?:es?|ing)|peters?|fizzles?) (?:out|on|away|off)',
  'dr(?:y|ies|ying) (?:out|up)|passes|passed|(?:is|be|are) (?:over|done|gone|finished)(?!\\s+\\w)|closes|wraps up|wrapping up(?! w)|(?:is|be|are) out of (?:here|the way)|(?:comes?|coming|draws?) to an? (?:end|close)|depart(?:s|ing)?|exit(?:s|ing)?|relent(?:s|ing)?|disappear(?:s|ing)?|dwindl(?:es?|ing)|wan(?:es?|ing)|diminish(?:es|ing)?|dissipat(?:es?|ing)',
);

export const STARTS = words(
  "(?:is|it's|are|be|comes?) back|resum(?:es?|ing)|spread(?:s|ing)? in|(?:turns?|shows?) up",
  'arriv(?:es?|ing|al)|start(?:s|ing)?|begin(?:s|ning)?|develop(?:s|ing)?|return(?:s|ing)?|(?:mov(?:es?|ing)|roll(?:s|ing)?|set(?:s|ting)?|sweep(?:s|ing)?|blow(?:s|ing)?|push(?:es|ing)?|kick(?:s|ing)?|com(?:es?|ing)) in|break(?:s|ing)? out',
);

export const LASTS = words(
  'keeps? (?:falling|going|coming)|last(?:s|ing)?|continu(?:es?|ing)|linger(?:s|ing)?|persist(?:s|ing)?|carr(?:y|ies|ying) on|(?:stick|hang)(?:s|ing)? around',
);
