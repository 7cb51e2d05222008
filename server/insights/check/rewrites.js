const TIME = '\\{(?:\\w+(?:Start|End|Time)|sunrise|sunset)\\}';

const FAILS_TO =
  "\\b(?:no|not|never|barely|hardly|\\w+n't|unlikely to|struggl\\w+ to) (?:\\w+ ){0,2}?(?:much |any )?";

/** Brings the many ways of saying one thing to the form that the rest expects. @type {[RegExp, string][]} */
export const REWRITES = [
  [/\bbetween ((?:about |around )?\{\w+\}) and /g, 'from $1 to '],
  [new RegExp(`(?:from )?(${TIME}) ?[-–—] ?(${TIME})`, 'g'), 'from $1 to $2'],
  [/\bsun(?:shine)? and clouds?\b|\bclouds? and sun(?:shine)?\b/g, 'partly cloudy'],
  [/\b(?:sun(?:shine)?|sunny spells) and (?=showers)/g, 'sunny spells with '],
  [/\b(?:on and off|off and on|now and (?:then|again)|here and there)\b/g, 'at times'],
  [/\b(?:nice|lovely|good) and\b/g, 'quite'],
  [/\bout and about\b/g, 'out'],
  [/\b(?:anything but|far from)\b/g, 'not'],
  [/\b(?:rather than|instead of)\b/g, ', not'],
  [/\b(?:brief|short|short-lived) and (?=light|heavy)/g, ''],
  // In "it will be light", the pronoun stands for the weather last named.
  [
    /(?<=\b(rain|showers|snow|storms|thunderstorms|winds?|gusts)\b.*?)\b(?:it|they)(?:'s|'ll|'re)?(?= (?:(?:will|won't|should|shouldn't|could|may|not|be|is|are|isn't|aren't|stays?|remains?|turns?|only|very|too|quite|fairly|mostly) )*(?:light|heavy|strong|weak|gentle|severe|intense)(?= enough| at times|[,.;]|$| and| but))/g,
    '$1',
  ],
  [/(?<=\b(?:rain|snow|showers) (?:will )?)tak(?:es?|ing) a break\b/g, 'pauses'],
  [/\b(?:outside of|other than|aside from|apart from) that\b/g, 'otherwise'],
  [/\bbehind (?:the |thick )?clouds?\b/g, 'hidden'],
  [/\bsun(?:shine)? (?:will )?(?:fades?|fading|disappears?|vanish(?:es)?)\b/g, 'cloudier'],
  [/(?<=\b(?:cold|chill)) (?:will )?(?:eases?|relents?|lets? up|loosens? its grip)\b/g, ', milder'],
  [/\bdangerously so\b/g, 'dangerous'],
  [/\bthrough (?=(?:about |around )?\{(?:rain|dry)End\})/g, 'until '],
  [
    /(?<=\b(rain|showers|snow|storms|fog)\b.*?\b(?:brings?|with|expect) )more(?=[.,]| tomorrow| tonight| later| to (?:follow|come)| on the way)/g,
    'more $1',
  ],
  [/(?<=\b(?:rain|drizzle|snow) )falling (?=at \{temp)/g, ''],
  [/\ball but\b/g, 'almost'],
  [/\bfrom then(?: on)?\b/g, 'afterwards'],
  // Joined by "or", two times stay in the one clause whose subject they are.
  [
    /(?<=(?:^|[.,] |but |while )(?:the|this) (?:morning|afternoon|evening)) and (?=(?:the )?(?:early |late )?(?:afternoon|evening|night) (?:look|are|stay|remain|will|should|bring)\b)/g,
    ' or ',
  ],
  [/\bas (?:high|strong) as\b/g, 'up to'],
  [/\bas (?:low|cold|cool) as(?= \{)/g, 'down to'],
  [/(?<=\b(?:rain|snow|drizzle|showers|storms|it) (?:should|will|(?:is|are) \w+ to) )wrap up\b/g, 'end'],
  [/\bwrap(?:ping)? up (?=(?:outdoor|outside|your|any|errands|plans|chores|things)\b)/g, 'do '],
  [
    /(?<=\ban? (?:(?!the )\w+,? (?:and |but )?){1,3}(?:morning|afternoon|evening|start|day) )(?:will )?(?:turns?(?! (?:into|to|out))|becomes?|ends? (?:with|in)|leads? (?:in)?to)\b/g,
    'then',
  ],
  [
    /\bclouds? (?:will |should )?(?:break|thin|part)(?:s|n?ing)?(?: up| out)?(?! (?:of|for))\b/g,
    'sunny spells',
  ],
  [/\bbreaks? in the clouds?\b/g, 'sunny spells'],
  [/\bmay be freezing\b/g, 'may freeze'],
  [/\bas the (?:day|morning|afternoon) (?:goes on|wears on|progresses)\b/g, 'later'],
  [/\bas the (?:evening|night) (?:goes on|wears on|progresses)\b/g, 'tonight'],
  [/\bfrom (?:morning|dawn|start) (?:to|until|till) (?:night|dusk|evening|finish)\b/g, 'all day'],
  [/\b(?:than|to|as|from|with|unlike|like) today(?:'s)?(?=[.,;]|$| and| but| with)/g, ''],
  [/\b(?:as well as|along with|plus)\b/g, 'and'],
  [
    /(?<=\bdry\b[^.]*)\b(?:not for long|(?:it |that )?(?:won't|will not) last|don't expect (?:it|that) to last)\b/g,
    'then wet',
  ],
  [
    /(?<=\b(?:sunny|sunshine|bright|clear)\b[^.]*)\b(?:not for long|(?:it|that) (?:won't|will not) last|don't expect (?:it|that) to last)\b/g,
    'then clouds',
  ],
  [/\bturn(s?|ing) (?:in)?to ice\b/g, 'freeze'],
  [
    /(?<=\b(?:it|rain|snow|fog|drizzle|wind) )then (?=will\b|(?:continue|last|end|stop|taper|fall|linger|arrive|move|start|clear|ease|set|return|develop|turn|stay)s\b)/g,
    '',
  ],
  [
    new RegExp(
      `${FAILS_TO}(?:(?:higher|warmer|hotter|more) than|above|past|beyond|exceed(?:s|ing)?) (?=\\{)`,
      'g',
    ),
    'up to ',
  ],
  [new RegExp(`${FAILS_TO}(?:(?:lower|colder|cooler) than|below) (?=\\{)`, 'g'), 'down to '],
  [/\b(?:just )?in time for\b/g, 'by'],
  [/(?<=\b(?:rain|showers|snow|fog|wet weather) )(?:won't|will not) last(?: long)?(?=[,.;])/g, 'ends'],
  [/\bno (?:\w+ )?weather (?:concerns|worries|issues|problems)\b/g, 'no hazards'],
  [/\b(?:the )?heat (?:will |should |finally )?breaks?\b/g, 'cooler'],
  [/\b(early|late) (this|tomorrow|in the) (morning|afternoon|evening)\b/g, '$2 $1 $3'],
  [/\btoo (stable|dry|warm|mild|cold|cool) for\b/g, '$1 with no'],
  [/\bto (?:avoid|beat|dodge|escape|miss|stay ahead of) (?=the |any )/g, 'because '],
  [/\bas soon as\b/g, 'once'],
  [/\b(?:to leave|to reveal|(?:making|makes|to make) way for)\b/g, 'leaving'],
  [
    /\b(?:(?:will )?(?:gives?|giving) way to|followed by|(?:turns?|turning|changes?|changing) (?:over )?(?:in)?to)\b/g,
    'then',
  ],
  [/\b(the sun|sun) (?:sets|goes down|setting)\b/g, 'sunset'],
  [/\b(the sun|sun) (?:rises|comes up|rising)\b/g, 'sunrise'],
  [
    /\b(?:starts?|begins?) (?=(?:dry|wet|cold|cool|chilly|mild|warm|sunny|clear|cloudy|gr[ae]y|foggy|frosty|bright|calm)\b)/g,
    'at first ',
  ],
];
